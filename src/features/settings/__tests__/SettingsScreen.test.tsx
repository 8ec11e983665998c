import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleHosts } from '@dev/sample-hosts';
import { activeKeepAwakeTags } from '@test/fakes/fake-keep-awake';
import { createStorage, renderApp } from '@test/support/render-app';
import { getListedHostNames, pressControl, startPlaying } from '@test/support/user-actions';

jest.mock('expo-keep-awake', () => jest.requireActual('@test/fakes/fake-keep-awake'));

let app;

async function relaunchApp() {
  screen.unmount();
  app = await renderApp(app.storage);
}

beforeEach(async () => {
  app = await renderApp(createStorage({ hosts: createSampleHosts(2) }));
  await pressControl('Settings', 'tab');
});

test('after a relaunch the next stream uses the saved default buffer', async () => {
  await pressControl('Safe, 600 ms', 'radio');
  await relaunchApp();

  await startPlaying(app.plugin);

  expect(app.sink.getWrittenSamples('left').findIndex((sample) => sample !== 0)).toBe(
    0.6 * app.sink.sampleRate,
  );
});

test('by default the screen is not kept awake', async () => {
  await pressControl('Home', 'tab');

  await startPlaying(app.plugin);

  expect([...activeKeepAwakeTags]).toEqual([]);
});

describe('after a relaunch with keep-awake on', () => {
  beforeEach(async () => {
    fireEvent(screen.getByLabelText('Keep screen awake while playing'), 'valueChange', true);
    await relaunchApp();
    await startPlaying(app.plugin);
  });

  test('playing keeps the screen awake', () => {
    expect([...activeKeepAwakeTags]).toEqual(['foldback-playback']);
  });

  test('Disconnect lets the screen sleep', async () => {
    await pressControl('Disconnect');

    expect([...activeKeepAwakeTags]).toEqual([]);
  });
});

test.each([
  ['Clear', []],
  ['Cancel', ['Studio Mac', 'MacBook Pro']],
])('%s in the confirmation leaves the hosts %j', async (buttonName, expectedNames) => {
  await pressControl('Clear recent hosts');

  await pressControl(buttonName);
  await pressControl('Home', 'tab');

  expect(getListedHostNames()).toEqual(expectedNames);
});

test('Clear recent hosts is disabled without hosts', async () => {
  await pressControl('Clear recent hosts');
  await pressControl('Clear');

  expect(screen.getByRole('button', { name: 'Clear recent hosts' })).toBeDisabled();
});

test('a failed save is shown', async () => {
  app.storage.isFailing = true;

  await pressControl('Low, 150 ms', 'radio');

  expect(screen.getByText(/^Couldn't save your changes/)).toBeOnTheScreen();
});
