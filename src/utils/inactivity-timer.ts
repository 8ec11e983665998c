import type { CancelTimer, Scheduler } from '@/services/scheduler';

/**
 * Calls `onTimeout` once `timeoutMs` have passed since the last `recordActivity`. Recording only
 * stores a time, so it is cheap enough for every packet.
 */
export class InactivityTimer {
  private deadlineMs = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {}

  get isRunning(): boolean {
    return this.cancelTimer !== null;
  }

  /** Starts the timer, or extends it if it is running. */
  recordActivity(): void {
    this.deadlineMs = this.scheduler.getTimeMs() + this.timeoutMs;
    if (!this.isRunning) this.checkDeadline();
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  private checkDeadline(): void {
    const remainingMs = Math.round(this.deadlineMs - this.scheduler.getTimeMs());
    if (remainingMs > 0) {
      this.cancelTimer = this.scheduler.startTimer(remainingMs, () => this.checkDeadline());
    } else {
      this.cancelTimer = null;
      this.onTimeout();
    }
  }
}
