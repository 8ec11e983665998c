import type { SampleRate, StereoFrames } from '@/services/audio-sink';

/** ASCII `FBK1`, read as a little-endian u32. */
export const PACKET_MAGIC = 0x314b4246;
export const HEADER_BYTE_COUNT = 20;
export const BYTES_PER_FRAME = 8;
export const MAX_PACKET_FRAME_COUNT = 8192;
export const DISCONTINUITY_FLAG = 0b1;

export const HEADER_OFFSETS = {
  magic: 0,
  sampleRate: 4,
  frameCount: 8,
  channelCount: 10,
  flags: 11,
  peakLeftLinear: 12,
  peakRightLinear: 16,
};

/** A packet without frames is a heartbeat. */
export interface AudioPacket extends StereoFrames {
  sampleRate: SampleRate;
  /** This is the first audio after the sender paused. */
  isDiscontinuity: boolean;
  peakLeftLinear: number;
  peakRightLinear: number;
}

/** Returns the largest finite magnitude in `samples`. */
export function measurePeak(samples: Float32Array): number {
  return samples.reduce(
    (peak, sample) => (Number.isFinite(sample) ? Math.max(peak, Math.abs(sample)) : peak),
    0,
  );
}
