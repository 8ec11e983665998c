import {
  type AudioSink,
  type AudioSinkEvent,
  DEFAULT_SAMPLE_RATE,
  type SampleRate,
  type StereoFrames,
} from '@/services/audio-sink';
import type { CancelTimer } from '@/services/scheduler';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

import { AudioOutput } from './audio-output';
import { AudioSession } from './audio-session';
import { LockScreen } from './lock-screen';
import type { NativeScheduler } from './scheduler';

/** The output can stop without an event after a route change. Its clock then stops too. */
const CLOCK_STALL_TIMEOUT_MS = 1000;

function logNativeError(error: unknown): void {
  console.warn('AudioSink continued after a failed native call:', error);
}

export class NativeAudioSink implements AudioSink {
  private readonly events = createEmitter<AudioSinkEvent>();
  private readonly session = new AudioSession((event) => this.handleEvent(event));
  private readonly lockScreen = new LockScreen(() => this.handleEvent('stop_requested'));
  private output: AudioOutput | null = null;
  /** Operations are chained to this promise, so that their native calls never interleave. */
  private lastOperation: Promise<unknown> = Promise.resolve();
  private cancelClockCheck: CancelTimer | null = null;
  private isRunning = false;
  private isMuted = false;

  constructor(private readonly scheduler: NativeScheduler) {}

  start(title: string): Promise<boolean> {
    const result = this.lastOperation.then(() => this.acquireResources(title));
    this.lastOperation = result;
    return result;
  }

  setTitle(title: string): void {
    this.lastOperation = this.lastOperation.then(() =>
      this.lockScreen.setTitle(title).catch(logNativeError),
    );
  }

  stop(): void {
    this.lastOperation = this.lastOperation.then(() => this.releaseResources());
  }

  async setSampleRate(sampleRate: SampleRate): Promise<void> {
    if (this.output && this.output.sampleRate !== sampleRate) {
      await this.replaceOutput(this.output, sampleRate);
    }
  }

  write(frames: StereoFrames): void {
    this.output?.queue.write(frames);
  }

  getDepthFrameCount(): number {
    return this.output?.queue.getDepthFrameCount() ?? 0;
  }

  mute(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.output?.queue.setMuted(isMuted);
  }

  subscribe(listener: (event: AudioSinkEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  private async acquireResources(title: string): Promise<boolean> {
    if (this.isRunning) return true;
    // An interruption that begins during one of the following calls resets this flag.
    this.isRunning = true;
    try {
      await this.session.activate();
      this.output ??= this.createOutput(DEFAULT_SAMPLE_RATE);
      await this.output.resume();
      await this.lockScreen.show(title).catch(logNativeError);
      this.scheduleClockCheck();
    } catch {
      this.isRunning = false;
    }
    return this.isRunning;
  }

  private async releaseResources(): Promise<void> {
    const { output } = this;
    this.output = null;
    this.isRunning = false;
    this.cancelClockCheck?.();
    await output?.close().catch(logNativeError);
    await this.lockScreen.hide().catch(logNativeError);
    await this.session.deactivate().catch(logNativeError);
  }

  private handleEvent(event: AudioSinkEvent): void {
    if (event === 'interruption_began') {
      this.isRunning = false;
      this.cancelClockCheck?.();
      // Android does not stop the output. The context stays open for its clock tick.
      this.output?.clearQueue();
    }
    this.events.emit(event);
  }

  private createOutput(sampleRate: SampleRate): AudioOutput {
    return new AudioOutput({
      sampleRate,
      isMuted: this.isMuted,
      onTick: this.scheduler.runDueTimers,
    });
  }

  /** Resumes the new output before closing the old one, so that iOS never suspends the app. */
  private async replaceOutput(oldOutput: AudioOutput, sampleRate: SampleRate): Promise<void> {
    this.cancelClockCheck?.();
    const newOutput = this.createOutput(sampleRate);
    this.output = newOutput;
    try {
      await newOutput.resume();
      this.scheduleClockCheck();
    } catch {
      if (this.output === newOutput) this.handleEvent('interruption_began');
    }
    await oldOutput.close().catch(logNativeError);
  }

  private scheduleClockCheck(): void {
    const { output } = this;
    this.cancelClockCheck?.();
    if (!output || !this.isRunning) return;
    const previousTimeSec = output.getClockTimeSec();
    this.cancelClockCheck = this.scheduler.startTimer(CLOCK_STALL_TIMEOUT_MS, () => {
      if (output.getClockTimeSec() > previousTimeSec) this.scheduleClockCheck();
      else void this.replaceOutput(output, output.sampleRate);
    });
  }
}
