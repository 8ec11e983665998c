import { setImmediate as flushPromises } from 'node:timers/promises';

import type { CancelTimer, Scheduler } from '@/services/scheduler';

interface Timer {
  deadlineMs: number;
  callback: () => void;
}

/** Simulated time that passes only when advanced. */
export class FakeScheduler implements Scheduler {
  private timeMs = 0;
  /** Ordered by deadline, then by start. */
  private timers: Timer[] = [];

  getTimeMs(): number {
    return this.timeMs;
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer = { deadlineMs: this.timeMs + delayMs, callback };
    const previousIndex = this.timers.findLastIndex(
      ({ deadlineMs }) => deadlineMs <= timer.deadlineMs,
    );
    this.timers.splice(previousIndex + 1, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  /** Lets promises settle before and after each timer. */
  async advanceTimeMs(durationMs: number): Promise<void> {
    const endTimeMs = this.timeMs + durationMs;
    do await flushPromises();
    while (this.runNextTimer(endTimeMs));
  }

  advanceTimeMsSync(durationMs: number): void {
    const endTimeMs = this.timeMs + durationMs;
    while (this.runNextTimer(endTimeMs));
  }

  /** Returns false, with the time set to `endTimeMs`, if no timer is due by then. */
  private runNextTimer(endTimeMs: number): boolean {
    const isDue = this.timers.length > 0 && this.timers[0].deadlineMs <= endTimeMs;
    this.timeMs = isDue ? this.timers[0].deadlineMs : endTimeMs;
    if (isDue) this.timers.shift()?.callback();
    return isDue;
  }
}
