import type { Scheduler } from '@/services/scheduler';

/** A `Scheduler` for Node and the browser, where timers keep running. */
export const timerScheduler: Scheduler = {
  getTimeMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
