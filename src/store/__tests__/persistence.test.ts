import { sessionActions } from '@/features/player/session-slice';
import { keepAwakeChanged } from '@/features/settings/preferences-slice';
import { FakeAppState } from '@test/fakes/fake-app-state';
import { FakeStorage } from '@test/fakes/fake-storage';

import { createPersistentStore } from '../persistence';

let services;

beforeEach(() => {
  services = { appState: new FakeAppState(), storage: new FakeStorage() };
});

test('a new store loads what the previous one saved', () => {
  createPersistentStore(services).dispatch(keepAwakeChanged(true));

  expect(createPersistentStore(services).getState().preferences.keepAwake).toBe(true);
});

test.each([
  ['a session change', sessionActions.muteChanged(true)],
  ['a preference set to its current value', keepAwakeChanged(false)],
])('%s does not write the file', (_description, action) => {
  createPersistentStore(services).dispatch(action);

  expect(services.storage.writeCount).toBe(0);
});

describe('after a failed save', () => {
  let store;

  beforeEach(() => {
    store = createPersistentStore(services);
    services.storage.isFailing = true;
    store.dispatch(keepAwakeChanged(true));
    services.storage.isFailing = false;
  });

  test('the store reports the failure', () => {
    expect(store.getState().storage.error).toBe('save_failed');
  });

  test('leaving the app saves the change', () => {
    services.appState.setState('background');

    expect(createPersistentStore(services).getState().preferences.keepAwake).toBe(true);
  });

  test('a successful save clears the error', () => {
    services.appState.setState('active');

    expect(store.getState().storage.error).toBeNull();
  });
});

describe('after a failed load', () => {
  let store;

  beforeEach(() => {
    services.storage.isFailing = true;
    store = createPersistentStore(services);
    services.storage.isFailing = false;
  });

  test('the store reports the failure', () => {
    expect(store.getState().storage.error).toBe('load_failed');
  });

  test('a change does not overwrite the unread file', () => {
    store.dispatch(keepAwakeChanged(true));

    expect(services.storage.writeCount).toBe(0);
  });
});
