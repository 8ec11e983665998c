import {
  BYTES_PER_FRAME,
  DISCONTINUITY_FLAG,
  HEADER_BYTE_COUNT,
  HEADER_OFFSETS,
  measurePeak,
  PACKET_MAGIC,
} from '@/features/player/protocol/packet-format';
import { CHANNEL_COUNT, type StereoFrames } from '@/services/audio-sink';

interface PacketContent extends StereoFrames {
  sampleRate: number;
  isDiscontinuity: boolean;
}

export function encodePacket({
  left,
  right,
  sampleRate,
  isDiscontinuity,
}: PacketContent): Uint8Array {
  const buffer = new ArrayBuffer(HEADER_BYTE_COUNT + left.length * BYTES_PER_FRAME);
  const header = new DataView(buffer);
  header.setUint32(HEADER_OFFSETS.magic, PACKET_MAGIC, true);
  header.setUint32(HEADER_OFFSETS.sampleRate, sampleRate, true);
  header.setUint16(HEADER_OFFSETS.frameCount, left.length, true);
  header.setUint8(HEADER_OFFSETS.channelCount, CHANNEL_COUNT);
  header.setUint8(HEADER_OFFSETS.flags, isDiscontinuity ? DISCONTINUITY_FLAG : 0);
  header.setFloat32(HEADER_OFFSETS.peakLeftLinear, measurePeak(left), true);
  header.setFloat32(HEADER_OFFSETS.peakRightLinear, measurePeak(right), true);

  const samples = new Float32Array(buffer, HEADER_BYTE_COUNT);
  samples.set(left);
  samples.set(right, left.length);
  return new Uint8Array(buffer);
}
