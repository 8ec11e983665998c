import type { StereoFrames } from '@/services/audio-sink';

import { sliceFrames } from './frames';

/** A linear gain ramp of `frameCount` frames that can span packets. It starts at unity gain. */
export class Fade {
  /** The gain is `position / frameCount`. */
  private position: number;

  constructor(private readonly frameCount: number) {
    this.position = frameCount;
  }

  get isSilent(): boolean {
    return this.position === 0;
  }

  setSilent(): void {
    this.position = 0;
  }

  /** Raises the gain over `frames`, in place. At unity gain no sample changes. */
  applyFadeIn(frames: StereoFrames): void {
    this.applyRamp(frames, Math.min(frames.left.length, this.frameCount - this.position), 1);
  }

  /** Lowers the gain over `frames`, in place. Returns the frames that precede zero gain. */
  applyFadeOut(frames: StereoFrames): StereoFrames {
    const rampFrameCount = Math.min(frames.left.length, this.position);
    this.applyRamp(frames, rampFrameCount, -1);
    return sliceFrames(frames, 0, rampFrameCount);
  }

  private applyRamp({ left, right }: StereoFrames, rampFrameCount: number, step: 1 | -1): void {
    for (let index = 0; index < rampFrameCount; index++) {
      const gain = this.position / this.frameCount;
      left[index] *= gain;
      right[index] *= gain;
      this.position += step;
    }
  }
}
