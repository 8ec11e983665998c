export type CancelTimer = () => void;

/** A time source whose timers also fire while the phone is locked. */
export interface Scheduler {
  /** Returns monotonic time with an arbitrary origin. */
  getTimeMs(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}
