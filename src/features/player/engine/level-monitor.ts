import type { CancelTimer, Scheduler } from '@/services/scheduler';

import { convertFramesToMs } from './frames';
import { convertToDbfs, type Levels } from './levels';
import type { AudioPacket } from '../protocol/packet-format';

/** The meter interpolates its release between updates on the UI thread. */
const UPDATE_INTERVAL_MS = 40;
const PEAK_HOLD_MS = 1500;

interface QueuedPeak {
  startTimeMs: number;
  endTimeMs: number;
  leftLinear: number;
  rightLinear: number;
}

class PeakHold {
  private heldDbfs = -Infinity;
  private expiryTimeMs = 0;

  /** Returns the held peak after taking `peakDbfs` into account. */
  updatePeak(peakDbfs: number, timeMs: number): number {
    if (peakDbfs >= this.heldDbfs || timeMs >= this.expiryTimeMs) {
      this.heldDbfs = peakDbfs;
      this.expiryTimeMs = timeMs + PEAK_HOLD_MS;
    }
    return this.heldDbfs;
  }
}

/** Reports each packet's peaks at the time that the packet is heard. */
export class LevelMonitor {
  private readonly queuedPeaks: QueuedPeak[] = [];
  private readonly leftHold = new PeakHold();
  private readonly rightHold = new PeakHold();
  private cancelUpdate: CancelTimer | null = null;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly onLevels: (levels: Levels) => void,
  ) {}

  /** `depthFrameCount` is the sink's depth just after `packet` was written. */
  addPacket(packet: AudioPacket, depthFrameCount: number): void {
    const endTimeMs =
      this.scheduler.getTimeMs() + convertFramesToMs(depthFrameCount, packet.sampleRate);
    this.queuedPeaks.push({
      startTimeMs: endTimeMs - convertFramesToMs(packet.left.length, packet.sampleRate),
      endTimeMs,
      leftLinear: packet.peakLeftLinear,
      rightLinear: packet.peakRightLinear,
    });
    if (!this.cancelUpdate) this.scheduleUpdate();
  }

  close(): void {
    this.cancelUpdate?.();
  }

  private scheduleUpdate(): void {
    this.cancelUpdate = this.scheduler.startTimer(UPDATE_INTERVAL_MS, () => this.reportLevels());
  }

  private reportLevels(): void {
    const timeMs = this.scheduler.getTimeMs();
    let leftLinear = 0;
    let rightLinear = 0;
    for (const peak of this.queuedPeaks) {
      if (peak.startTimeMs > timeMs) break;
      leftLinear = Math.max(leftLinear, peak.leftLinear);
      rightLinear = Math.max(rightLinear, peak.rightLinear);
    }
    while (this.queuedPeaks.length > 0 && this.queuedPeaks[0].endTimeMs <= timeMs) {
      this.queuedPeaks.shift();
    }

    const peakL = convertToDbfs(leftLinear);
    const peakR = convertToDbfs(rightLinear);
    const heldPeakL = this.leftHold.updatePeak(peakL, timeMs);
    const heldPeakR = this.rightHold.updatePeak(peakR, timeMs);

    const isIdle = this.queuedPeaks.length === 0 && Math.max(heldPeakL, heldPeakR) === -Infinity;
    if (isIdle) this.cancelUpdate = null;
    else this.scheduleUpdate();
    this.onLevels({ peakL, peakR, heldPeakL, heldPeakR });
  }
}
