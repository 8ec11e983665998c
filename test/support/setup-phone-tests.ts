import { format } from 'node:util';

import { cleanup } from '@testing-library/react-native';

// The preset's `randomUUID` returns undefined.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

let loggedMessages;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  loggedMessages = [];
  for (const method of ['debug', 'log', 'info', 'warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => loggedMessages.push(format(...args)));
  }
});

// Any log output fails the test. That covers warnings, and keeps tokens out of the logs.
afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  expect(loggedMessages).toEqual([]);
});
