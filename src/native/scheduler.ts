import type { Scheduler } from '@/services/scheduler';

export interface NativeScheduler extends Scheduler {
  /** Runs every timer whose deadline has passed, earliest first. */
  runDueTimers(): void;
}

interface Timer {
  deadlineMs: number;
  callback: () => void;
  timeoutId: ReturnType<typeof setTimeout>;
}

/**
 * React Native's timers stop while an Android activity is paused, even with a foreground service.
 * Native events still arrive, so the audio clock and the sockets also call `runDueTimers`.
 */
export function createScheduler(): NativeScheduler {
  const timers = new Set<Timer>();

  function removeTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    timers.delete(timer);
  }

  function runTimer(timer: Timer): void {
    if (!timers.has(timer)) return;
    removeTimer(timer);
    timer.callback();
  }

  return {
    getTimeMs: () => performance.now(),
    startTimer(delayMs, callback) {
      const timer: Timer = {
        deadlineMs: performance.now() + delayMs,
        callback,
        timeoutId: setTimeout(() => runTimer(timer), delayMs),
      };
      timers.add(timer);
      return () => removeTimer(timer);
    },
    runDueTimers() {
      const timeMs = performance.now();
      Array.from(timers)
        .filter((timer) => timer.deadlineMs <= timeMs)
        .sort((first, second) => first.deadlineMs - second.deadlineMs)
        .forEach(runTimer);
    },
  };
}
