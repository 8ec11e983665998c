import { convertFramesToMs, convertMsToFrames } from '@/features/player/engine/frames';
import {
  type AudioSink,
  type AudioSinkEvent,
  DEFAULT_SAMPLE_RATE,
  type SampleRate,
  type StereoFrames,
} from '@/services/audio-sink';
import type { Scheduler } from '@/services/scheduler';

import { FakeEventSource } from './fake-event-source';

/** Records the frames written. Its queue drains by the scheduler's time. */
export class FakeSink extends FakeEventSource<AudioSinkEvent> implements AudioSink {
  /** Null while the sink is stopped. */
  lockScreenTitle: string | null = null;
  sampleRate = DEFAULT_SAMPLE_RATE;
  isMuted = false;
  canStart = true;
  readonly writes: StereoFrames[] = [];
  private endFrame = 0;

  constructor(private readonly scheduler: Scheduler) {
    super();
  }

  async start(title: string): Promise<boolean> {
    if (this.canStart) this.lockScreenTitle ??= title;
    return this.canStart;
  }

  setTitle(title: string): void {
    this.lockScreenTitle &&= title;
  }

  async setSampleRate(sampleRate: SampleRate): Promise<void> {
    if (sampleRate !== this.sampleRate) this.endFrame = 0;
    this.sampleRate = sampleRate;
  }

  write({ left, right }: StereoFrames): void {
    this.writes.push({ left: left.slice(), right: right.slice() });
    this.endFrame = Math.max(this.endFrame, this.getCurrentFrame()) + left.length;
  }

  getDepthFrameCount(): number {
    return this.endFrame - this.getCurrentFrame();
  }

  mute(isMuted: boolean): void {
    this.isMuted = isMuted;
  }

  stop(): void {
    this.lockScreenTitle = null;
    this.endFrame = 0;
  }

  getDepthMs(): number {
    return convertFramesToMs(this.getDepthFrameCount(), this.sampleRate);
  }

  getWrittenSamples(channel: keyof StereoFrames): number[] {
    return this.writes.flatMap((frames) => Array.from(frames[channel]));
  }

  private getCurrentFrame(): number {
    return convertMsToFrames(this.scheduler.getTimeMs(), this.sampleRate);
  }
}
