import type { StereoFrames } from '@/services/audio-sink';

import { convertMsToFrames, createSilence } from './frames';

/** Long enough to contain a packet that Wi-Fi did not delay. */
const WINDOW_MS = 5000;
/** A smaller depth error is left alone, so that the audio stays bit-exact. */
const TOLERANCE_MS = 20;
/** One frame in 2,400 is 417 ppm: above the worst clock error of 300 ppm, and under one cent. */
const SPLICE_INTERVAL_FRAME_COUNT = 2400;
const CROSSFADE_FRAME_COUNT = 64;

/**
 * Returns `samples` with one sample removed (`shift` 1) or inserted (`shift` −1), by crossfading
 * from `startIndex` to the same signal shifted by one sample.
 */
function spliceSamples(samples: Float32Array, startIndex: number, shift: number): Float32Array {
  const output = new Float32Array(samples.length - shift);
  const endIndex = startIndex + CROSSFADE_FRAME_COUNT - 1;
  output.set(samples.subarray(0, startIndex + 1));
  for (let index = startIndex + 1; index < endIndex; index++) {
    const weight = (index - startIndex) / (endIndex - startIndex);
    output[index] = samples[index] * (1 - weight) + samples[index + shift] * weight;
  }
  output.set(samples.subarray(endIndex + shift), endIndex);
  return output;
}

/**
 * Compensates for the difference between the sender's and the phone's sample clocks.
 *
 * A delayed packet finds a lower queue depth, so the maximum depth over a window follows the clocks
 * alone. The mean would mistake jitter for drift.
 */
export class DriftCorrector {
  /** The maximum of depth minus target over the last complete window. */
  depthErrorFrameCount = 0;

  private windowFrameCount = 0;
  private windowMaxErrorFrameCount = -Infinity;
  /**
   * An excess in the first window is not drift: the first packet was delayed, and its backlog added
   * to the depth. It is kept until the next silence, so that the audio stays bit-exact.
   */
  private startExcessFrameCount: number | null = null;
  /** Frames still to remove, or to insert if negative. */
  private excessFrameCount = 0;
  /** The earliest index in the next packet at which a splice may start. */
  private nextSpliceIndex = 0;

  constructor(private readonly sampleRate: number) {}

  /** Records depth minus target at the arrival of a packet of `packetFrameCount` frames. */
  recordDepthError(errorFrameCount: number, packetFrameCount: number): void {
    this.windowMaxErrorFrameCount = Math.max(this.windowMaxErrorFrameCount, errorFrameCount);
    this.windowFrameCount += packetFrameCount;
    if (this.windowFrameCount < convertMsToFrames(WINDOW_MS, this.sampleRate)) return;

    this.depthErrorFrameCount = this.windowMaxErrorFrameCount;
    this.windowFrameCount = 0;
    this.windowMaxErrorFrameCount = -Infinity;

    const toleranceFrameCount = convertMsToFrames(TOLERANCE_MS, this.sampleRate);
    const hasExcess = this.depthErrorFrameCount >= toleranceFrameCount;
    this.startExcessFrameCount ??= hasExcess ? this.depthErrorFrameCount : 0;

    const driftFrameCount = this.depthErrorFrameCount - this.startExcessFrameCount;
    const isCorrecting = this.excessFrameCount !== 0;
    if (isCorrecting || Math.abs(driftFrameCount) >= toleranceFrameCount) {
      this.excessFrameCount = driftFrameCount;
    }
  }

  /** Returns `frames` itself unless a correction is due. */
  correctFrames(frames: StereoFrames, isSilent: boolean): StereoFrames {
    if (isSilent && this.startExcessFrameCount) {
      this.excessFrameCount += this.startExcessFrameCount;
      this.startExcessFrameCount = 0;
    }
    if (this.excessFrameCount === 0) return frames;
    return isSilent ? this.resizeSilence(frames.left.length) : this.spliceFrames(frames);
  }

  private resizeSilence(frameCount: number): StereoFrames {
    const removedFrameCount = Math.min(this.excessFrameCount, frameCount);
    this.recordRemoval(removedFrameCount);
    return createSilence(frameCount - removedFrameCount);
  }

  private spliceFrames(frames: StereoFrames): StereoFrames {
    let { left, right } = frames;
    while (
      this.excessFrameCount !== 0 &&
      this.nextSpliceIndex + CROSSFADE_FRAME_COUNT <= left.length
    ) {
      const shift = Math.sign(this.excessFrameCount);
      left = spliceSamples(left, this.nextSpliceIndex, shift);
      right = spliceSamples(right, this.nextSpliceIndex, shift);
      this.recordRemoval(shift);
      this.nextSpliceIndex += SPLICE_INTERVAL_FRAME_COUNT;
    }
    this.nextSpliceIndex = Math.max(0, this.nextSpliceIndex - left.length);
    return { left, right };
  }

  /** Also adjusts the current window, which would otherwise report the corrected error again. */
  private recordRemoval(frameCount: number): void {
    this.excessFrameCount -= frameCount;
    this.windowMaxErrorFrameCount -= frameCount;
  }
}
