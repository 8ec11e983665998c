import type { Unsubscribe } from '@/utils/emitter';

export const SAMPLE_RATES = [44100, 48000] as const;
export type SampleRate = (typeof SAMPLE_RATES)[number];
export const DEFAULT_SAMPLE_RATE: SampleRate = 48000;
export const CHANNEL_COUNT = 2;

export function isSampleRate(value: number): value is SampleRate {
  return SAMPLE_RATES.some((sampleRate) => sampleRate === value);
}

/** Planar audio. Both channels have the same length. */
export interface StereoFrames {
  left: Float32Array;
  right: Float32Array;
}

export type AudioSinkEvent =
  'interruption_began' | 'interruption_ended' | 'headphones_unplugged' | 'stop_requested';

/** The audio output, with its audio session and lock-screen controls. */
export interface AudioSink {
  /**
   * Starts the output and shows `title` on the lock screen, or restarts the output after an
   * interruption. Does nothing while running. Resolves to false if the system refuses.
   */
  start(title: string): Promise<boolean>;
  /** Changes the title on the lock screen. Does nothing while stopped. */
  setTitle(title: string): void;
  /**
   * A different `sampleRate` replaces the queue with an empty one that accepts writes immediately.
   * Resolves once the output runs at that rate. A refusal is reported as `interruption_began`.
   */
  setSampleRate(sampleRate: SampleRate): Promise<void>;
  /** Copies `frames` to the end of the queue. The output fades out if the queue underruns. */
  write(frames: StereoFrames): void;
  /** Returns the queue length. After an underrun it is negative by the silence played. */
  getDepthFrameCount(): number;
  mute(isMuted: boolean): void;
  stop(): void;
  subscribe(listener: (event: AudioSinkEvent) => void): Unsubscribe;
}
