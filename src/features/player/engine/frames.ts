import type { StereoFrames } from '@/services/audio-sink';

/** The length of every fade in and out: long enough not to click, too short to hear as a fade. */
export const FADE_MS = 5;

export function convertMsToFrames(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

export function convertFramesToMs(frameCount: number, sampleRate: number): number {
  return (frameCount * 1000) / sampleRate;
}

export function createSilence(frameCount: number): StereoFrames {
  return { left: new Float32Array(frameCount), right: new Float32Array(frameCount) };
}

/** Returns a view of `frames`, not a copy. */
export function sliceFrames(
  frames: StereoFrames,
  startIndex: number,
  endIndex?: number,
): StereoFrames {
  return {
    left: frames.left.subarray(startIndex, endIndex),
    right: frames.right.subarray(startIndex, endIndex),
  };
}

/** Replaces NaN with 0 and clamps to ±1, in place. The output crackles on samples beyond ±1. */
export function clampSamples(samples: Float32Array): void {
  const { length } = samples;
  for (let index = 0; index < length; index++) {
    const sample = samples[index];
    if (sample >= -1 && sample <= 1) continue;
    samples[index] = Number.isNaN(sample) ? 0 : Math.sign(sample);
  }
}
