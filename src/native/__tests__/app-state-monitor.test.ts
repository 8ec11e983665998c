import '@test/fakes/native/install-native-fakes';

import { phone } from '@test/fakes/native/simulated-phone';

import { appStateMonitor } from '../app-state-monitor';

test.each([
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
])('the status %s is the state %s', (status, expectedState) => {
  phone.setAppState(status);

  expect(appStateMonitor.getState()).toBe(expectedState);
});

test('a listener receives changes until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = appStateMonitor.subscribe(listener);

  phone.setAppState('background');
  unsubscribe();
  phone.setAppState('active');

  expect(listener.mock.calls).toEqual([['background']]);
});
