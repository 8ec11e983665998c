import type { CancelTimer, Scheduler } from '@/services/scheduler';

/** Wraps a scheduler that fakes also use, to count the timers of the code under test alone. */
export class CountingScheduler implements Scheduler {
  readonly pendingTimers = new Set<CancelTimer>();

  constructor(private readonly scheduler: Scheduler) {}

  getTimeMs(): number {
    return this.scheduler.getTimeMs();
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const cancelTimer = this.scheduler.startTimer(delayMs, () => {
      this.pendingTimers.delete(cancelTimer);
      callback();
    });
    this.pendingTimers.add(cancelTimer);
    return () => {
      this.pendingTimers.delete(cancelTimer);
      cancelTimer();
    };
  }
}
