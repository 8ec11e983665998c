import { createSilence, sliceFrames } from '@/features/player/engine/frames';
import { DEFAULT_SAMPLE_RATE, type SampleRate, type StereoFrames } from '@/services/audio-sink';

/** Audio that the stand-in plays repeatedly. */
export interface AudioLoop extends StereoFrames {
  sampleRate: SampleRate;
}

/** Holds a whole number of periods of both tones and both pulses, so the loop is continuous. */
const TONE_DURATION_SEC = 6;

export function readLoopFrames(
  loop: AudioLoop,
  startFrame: number,
  frameCount: number,
): StereoFrames {
  const frames = createSilence(frameCount);
  let index = 0;
  while (index < frameCount) {
    const loopIndex = (startFrame + index) % loop.left.length;
    const { left, right } = sliceFrames(loop, loopIndex, loopIndex + frameCount - index);
    frames.left.set(left, index);
    frames.right.set(right, index);
    index += left.length;
  }
  return frames;
}

/** Returns a sine whose level pulses between −24 and −4 dBFS. */
function createPulsingSine(frequencyHz: number, pulsePeriodSec: number): Float32Array {
  return new Float32Array(TONE_DURATION_SEC * DEFAULT_SAMPLE_RATE).map((_, index) => {
    const timeSec = index / DEFAULT_SAMPLE_RATE;
    const levelDbfs = -14 + 10 * Math.sin((2 * Math.PI * timeSec) / pulsePeriodSec);
    return 10 ** (levelDbfs / 20) * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  });
}

export function createToneLoop(): AudioLoop {
  return {
    sampleRate: DEFAULT_SAMPLE_RATE,
    left: createPulsingSine(440, 2),
    right: createPulsingSine(440, 3),
  };
}
