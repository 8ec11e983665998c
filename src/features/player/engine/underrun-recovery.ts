import { convertMsToFrames } from './frames';

/** The sender has no backlog if the lead has not grown over this much received audio. */
const PROGRESS_TIMEOUT_MS = 100;
/**
 * A larger drop of the lead is a second stall, from which progress is measured again. A link of
 * twice real time makes up for a smaller drop within the progress timeout.
 */
const SECOND_STALL_MS = 30;
/** Bounds the silence when a coarse output clock keeps resembling a second stall. */
const MAX_DISCARDED_MS = 5000;

/**
 * Tracks the late audio that is discarded after an underrun.
 *
 * The lead is the time until the next received frame is due, and is negative while frames are late.
 * After a network stall the backlog arrives faster than real time, so the lead grows. If it does
 * not, the sender itself fell behind and discarding cannot catch up.
 */
export class UnderrunRecovery {
  private discardedFrameCount = 0;
  private maxLeadFrameCount = -Infinity;
  private frameCountSinceProgress = 0;

  constructor(private readonly sampleRate: number) {}

  get isSenderBehind(): boolean {
    return (
      this.frameCountSinceProgress >= convertMsToFrames(PROGRESS_TIMEOUT_MS, this.sampleRate) ||
      this.discardedFrameCount >= convertMsToFrames(MAX_DISCARDED_MS, this.sampleRate)
    );
  }

  getLeadFrameCount(depthFrameCount: number): number {
    return depthFrameCount + this.discardedFrameCount;
  }

  recordLatePacket(leadFrameCount: number, packetFrameCount: number): void {
    const growthFrameCount = leadFrameCount - this.maxLeadFrameCount;
    const isSecondStall = growthFrameCount < -convertMsToFrames(SECOND_STALL_MS, this.sampleRate);
    if (growthFrameCount > 0 || isSecondStall) {
      this.maxLeadFrameCount = leadFrameCount;
      this.frameCountSinceProgress = 0;
    } else {
      this.frameCountSinceProgress += packetFrameCount;
    }
    this.discardedFrameCount += packetFrameCount;
  }
}
