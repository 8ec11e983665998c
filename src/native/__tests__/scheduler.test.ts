import '@test/fakes/native/install-native-fakes';

import { phone } from '@test/fakes/native/simulated-phone';

import { createScheduler } from '../scheduler';

let callback;
let scheduler;

beforeEach(() => {
  callback = jest.fn();
  scheduler = createScheduler();
});

test('a JavaScript timer runs the callback in the foreground', () => {
  scheduler.startTimer(100, callback);

  jest.advanceTimersByTime(100);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('runDueTimers runs only the due timers, earliest first', () => {
  for (const delayMs of [200, 100, 201]) scheduler.startTimer(delayMs, () => callback(delayMs));
  phone.clock.advanceTimeMsSync(200);

  scheduler.runDueTimers();

  expect(callback.mock.calls).toEqual([[100], [200]]);
});

test('a timer that has run does not run again when JavaScript timers resume', () => {
  scheduler.startTimer(0, callback);
  scheduler.runDueTimers();

  jest.advanceTimersByTime(100);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a due timer that an earlier one cancels does not run', () => {
  const cancelTimer = scheduler.startTimer(200, callback);
  scheduler.startTimer(100, cancelTimer);
  phone.clock.advanceTimeMsSync(200);

  scheduler.runDueTimers();

  expect(callback).not.toHaveBeenCalled();
});
