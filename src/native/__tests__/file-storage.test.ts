import '@test/fakes/native/install-native-fakes';

import { fileSystem } from '@test/fakes/native/fake-file-system';

import { fileStorage } from '../file-storage';

function interruptSave(text, failingOperation) {
  fileSystem.failingOperation = failingOperation;
  expect(() => fileStorage.writeText(text)).toThrow('Simulated');
  fileSystem.failingOperation = null;
}

test('a fresh install has no text', () => {
  expect(fileStorage.readText()).toBeNull();
});

test('saves leave one file in the documents directory', () => {
  fileStorage.writeText('first');
  fileStorage.writeText('second');

  expect([...fileSystem.files]).toEqual([['file:///documents/foldback.json', 'second']]);
});

test.each([
  ['write', 'old'],
  ['move', 'new'],
])('a save interrupted in its %s leaves the %s text', (operation, expectedText) => {
  fileStorage.writeText('old');

  interruptSave('new', operation);

  expect(fileStorage.readText()).toBe(expectedText);
});

test('an interrupted write after an interrupted move keeps the moved text', () => {
  fileStorage.writeText('first');
  interruptSave('second', 'move');

  interruptSave('third', 'write');

  expect(fileStorage.readText()).toBe('second');
});
