import type { StereoFrames } from '@/services/audio-sink';

import { convertMsToFrames, FADE_MS } from './frames';

/** The length of the staging block. Audio reaches the output in whole blocks. */
export const BLOCK_MS = 5;
const MUTE_RAMP_SEC = 0.03;

/** The part of Web Audio's `AudioParam` that the queue uses. */
export interface GainParam {
  readonly value: number;
  cancelScheduledValues(timeSec: number): void;
  setValueAtTime(value: number, timeSec: number): void;
  linearRampToValueAtTime(value: number, timeSec: number): void;
}

/** An audio graph: a queue of blocks → `fadeGain` → `muteGain` → the output. */
interface OutputGraph {
  context: { readonly sampleRate: number; readonly currentTime: number };
  stagingBlock: StereoFrames;
  /** Queues a copy of `stagingBlock`, which will play at `startFrame` of the context's clock. */
  enqueueStagingBlock(startFrame: number): void;
  fadeGain: GainParam;
  muteGain: GainParam;
}

/**
 * The part of an `AudioSink` that is independent of the audio library. The library's queue reports
 * no depth and cuts to zeros on an underrun, so this class tracks where the queue ends and keeps a
 * fade-out scheduled there.
 */
export class OutputQueue {
  private readonly sampleRate: number;
  private readonly fadeFrameCount: number;
  private stagedFrameCount = 0;
  private endFrame = 0;
  private isFadeOutPending = false;
  /** Where the last underrun's fade-out ends. Cancelling it midway would click. */
  private underrunEndFrame = -1;

  constructor(private readonly graph: OutputGraph) {
    this.sampleRate = graph.context.sampleRate;
    this.fadeFrameCount = convertMsToFrames(FADE_MS, this.sampleRate);
  }

  getDepthFrameCount(): number {
    return this.endFrame - this.getCurrentFrame();
  }

  write({ left, right }: StereoFrames): void {
    const currentFrame = this.getCurrentFrame();
    if (this.isFadeOutPending && this.endFrame - currentFrame < this.fadeFrameCount) {
      this.handleUnderrun();
    }

    const { stagingBlock } = this.graph;
    const blockFrameCount = stagingBlock.left.length;
    const previousEndFrame = this.endFrame;
    let index = 0;
    while (index < left.length) {
      const endIndex = Math.min(left.length, index + blockFrameCount - this.stagedFrameCount);
      stagingBlock.left.set(left.subarray(index, endIndex), this.stagedFrameCount);
      stagingBlock.right.set(right.subarray(index, endIndex), this.stagedFrameCount);
      this.stagedFrameCount += endIndex - index;
      index = endIndex;
      if (this.stagedFrameCount === blockFrameCount) {
        const startFrame = Math.max(this.endFrame, currentFrame);
        this.graph.enqueueStagingBlock(startFrame);
        this.endFrame = startFrame + blockFrameCount;
        this.stagedFrameCount = 0;
      }
    }
    if (this.endFrame !== previousEndFrame) this.rescheduleFadeOut(currentFrame);
  }

  /** Records that the graph's queue has been emptied. */
  resetDepth(): void {
    this.endFrame = this.getCurrentFrame();
    this.stagedFrameCount = 0;
  }

  setMuted(isMuted: boolean): void {
    const { context, muteGain } = this.graph;
    const { currentTime } = context;
    const currentGain = muteGain.value;
    muteGain.cancelScheduledValues(currentTime);
    muteGain.setValueAtTime(currentGain, currentTime);
    muteGain.linearRampToValueAtTime(isMuted ? 0 : 1, currentTime + MUTE_RAMP_SEC);
  }

  /** The staged frames continue audio that has faded out, so they would click if played. */
  private handleUnderrun(): void {
    this.graph.stagingBlock.left.fill(0);
    this.graph.stagingBlock.right.fill(0);
    this.underrunEndFrame = this.endFrame;
    this.isFadeOutPending = false;
  }

  private rescheduleFadeOut(currentFrame: number): void {
    const { fadeGain } = this.graph;
    const unityFrame = Math.max(currentFrame, this.underrunEndFrame + 1);
    const fadeStartFrame = Math.max(unityFrame, this.endFrame - this.fadeFrameCount);
    fadeGain.cancelScheduledValues(unityFrame / this.sampleRate);
    fadeGain.setValueAtTime(1, unityFrame / this.sampleRate);
    fadeGain.setValueAtTime(1, fadeStartFrame / this.sampleRate);
    fadeGain.linearRampToValueAtTime(0, this.endFrame / this.sampleRate);
    this.isFadeOutPending = true;
  }

  private getCurrentFrame(): number {
    return Math.round(this.graph.context.currentTime * this.sampleRate);
  }
}
