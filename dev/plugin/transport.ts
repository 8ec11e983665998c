import { convertMsToFrames, createSilence } from '@/features/player/engine/frames';
import type { StereoFrames } from '@/services/audio-sink';
import type { CancelTimer, Scheduler } from '@/services/scheduler';

import { type AudioLoop, readLoopFrames } from './audio-loop';
import { encodePacket } from './packet-encoder';

const PACKET_MS = 10;
const HEARTBEAT_INTERVAL_MS = 500;
/** After a longer pause, such as system sleep, the backlog is skipped instead of sent. */
const MAX_BACKLOG_MS = 3000;

/** The DAW's transport. It emits audio packets while playing, and heartbeats while stopped. */
export class Transport {
  gainLinear = 1;
  private positionFrame = 0;
  private nextPacketTimeMs = 0;
  private isDiscontinuity = false;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly loop: AudioLoop,
    private readonly onPacket: (bytes: Uint8Array) => void,
  ) {}

  play(): void {
    this.close();
    this.isDiscontinuity = true;
    this.nextPacketTimeMs = this.scheduler.getTimeMs();
    this.sendDueAudio();
  }

  stop(): void {
    this.close();
    this.sendHeartbeat();
  }

  /** Stops emitting packets of either kind. */
  close(): void {
    this.cancelTimer?.();
  }

  /** Packets are due at absolute times, so late timers do not accumulate into drift. */
  private sendDueAudio(): void {
    const timeMs = this.scheduler.getTimeMs();
    if (timeMs - this.nextPacketTimeMs > MAX_BACKLOG_MS) return this.play();

    const frameCount = convertMsToFrames(PACKET_MS, this.loop.sampleRate);
    const applyGain = (sample: number): number => sample * this.gainLinear;
    while (this.nextPacketTimeMs <= timeMs) {
      const { left, right } = readLoopFrames(this.loop, this.positionFrame, frameCount);
      this.sendPacket({ left: left.map(applyGain), right: right.map(applyGain) });
      this.positionFrame += frameCount;
      this.nextPacketTimeMs += PACKET_MS;
    }
    this.cancelTimer = this.scheduler.startTimer(this.nextPacketTimeMs - timeMs, () =>
      this.sendDueAudio(),
    );
  }

  private sendHeartbeat(): void {
    this.sendPacket(createSilence(0));
    this.cancelTimer = this.scheduler.startTimer(HEARTBEAT_INTERVAL_MS, () => this.sendHeartbeat());
  }

  private sendPacket(frames: StereoFrames): void {
    const { isDiscontinuity } = this;
    this.isDiscontinuity = false;
    this.onPacket(encodePacket({ ...frames, sampleRate: this.loop.sampleRate, isDiscontinuity }));
  }
}
