import type { AudioPacket } from '../protocol/packet-format';

/** −100 dBFS. A lower peak counts as a zero level, which covers 24-bit dither. */
const SILENCE_THRESHOLD_LINEAR = 1e-5;

/** Sample peaks in dBFS. A zero level is `-Infinity`. */
export interface Levels {
  peakL: number;
  peakR: number;
  heldPeakL: number;
  heldPeakR: number;
}

export const SILENT_LEVELS: Levels = {
  peakL: -Infinity,
  peakR: -Infinity,
  heldPeakL: -Infinity,
  heldPeakR: -Infinity,
};

export function convertToDbfs(peakLinear: number): number {
  return peakLinear < SILENCE_THRESHOLD_LINEAR ? -Infinity : 20 * Math.log10(peakLinear);
}

export function isSilentPacket({ left, peakLeftLinear, peakRightLinear }: AudioPacket): boolean {
  return left.length === 0 || Math.max(peakLeftLinear, peakRightLinear) < SILENCE_THRESHOLD_LINEAR;
}
