import { CHANNEL_COUNT, isSampleRate, type SampleRate } from '@/services/audio-sink';

import {
  type AudioPacket,
  BYTES_PER_FRAME,
  DISCONTINUITY_FLAG,
  HEADER_BYTE_COUNT,
  HEADER_OFFSETS,
  MAX_PACKET_FRAME_COUNT,
  measurePeak,
  PACKET_MAGIC,
} from './packet-format';

const MAX_PACKET_BYTE_COUNT = HEADER_BYTE_COUNT + MAX_PACKET_FRAME_COUNT * BYTES_PER_FRAME;

interface PacketHeader {
  sampleRate: SampleRate;
  frameCount: number;
}

/**
 * Reassembles packets from arbitrarily split chunks in one fixed buffer. A packet's samples are
 * views of that buffer, valid until `onPacket` returns.
 */
export class PacketDecoder {
  private readonly bytes = new Uint8Array(MAX_PACKET_BYTE_COUNT);
  private readonly view = new DataView(this.bytes.buffer);
  private byteCount = 0;
  private header: PacketHeader | null = null;

  constructor(private readonly onPacket: (packet: AudioPacket) => void) {}

  /** Returns false at a malformed header, after which the stream cannot be decoded. */
  decodeChunk(chunk: Uint8Array): boolean {
    let offset = 0;
    while (offset < chunk.length) {
      const part = chunk.subarray(offset, offset + this.getMissingByteCount());
      this.bytes.set(part, this.byteCount);
      this.byteCount += part.length;
      offset += part.length;
      if (this.byteCount < HEADER_BYTE_COUNT) break;

      this.header ??= this.readHeader();
      if (!this.header) return false;
      if (this.getMissingByteCount() === 0) this.emitPacket(this.header);
    }
    return true;
  }

  private getMissingByteCount(): number {
    return HEADER_BYTE_COUNT + (this.header?.frameCount ?? 0) * BYTES_PER_FRAME - this.byteCount;
  }

  private readHeader(): PacketHeader | null {
    const sampleRate = this.view.getUint32(HEADER_OFFSETS.sampleRate, true);
    const frameCount = this.view.getUint16(HEADER_OFFSETS.frameCount, true);
    const isValid =
      this.view.getUint32(HEADER_OFFSETS.magic, true) === PACKET_MAGIC &&
      this.view.getUint8(HEADER_OFFSETS.channelCount) === CHANNEL_COUNT &&
      frameCount <= MAX_PACKET_FRAME_COUNT &&
      isSampleRate(sampleRate);
    return isValid ? { sampleRate, frameCount } : null;
  }

  private emitPacket({ sampleRate, frameCount }: PacketHeader): void {
    this.header = null;
    this.byteCount = 0;
    // Typed arrays use the platform's byte order, which is little-endian on iOS and Android.
    const { buffer } = this.bytes;
    const left = new Float32Array(buffer, HEADER_BYTE_COUNT, frameCount);
    const right = new Float32Array(buffer, HEADER_BYTE_COUNT + left.byteLength, frameCount);
    this.onPacket({
      sampleRate,
      isDiscontinuity: (this.view.getUint8(HEADER_OFFSETS.flags) & DISCONTINUITY_FLAG) !== 0,
      peakLeftLinear: this.readPeak(HEADER_OFFSETS.peakLeftLinear, left),
      peakRightLinear: this.readPeak(HEADER_OFFSETS.peakRightLinear, right),
      left,
      right,
    });
  }

  /** A NaN, infinite or negative peak is replaced by the peak of `samples`. */
  private readPeak(byteOffset: number, samples: Float32Array): number {
    const peak = this.view.getFloat32(byteOffset, true);
    return Number.isFinite(peak) && peak >= 0 ? peak : measurePeak(samples);
  }
}
