import { screen } from '@testing-library/react-native';

import { FakeStorage } from '@test/fakes/fake-storage';
import { renderApp } from '@test/support/render-app';
import { pressControl } from '@test/support/user-actions';

jest.mock('expo-constants', () => ({ expoConfig: { version: '7.8.9' } }));

async function openFromSettings(rowName) {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl(rowName);
}

test('a completed guide is skipped after a relaunch', async () => {
  const { storage } = await renderApp(new FakeStorage());
  await pressControl('Done');
  screen.unmount();

  await renderApp(storage);

  expect(screen.getByText('No computers yet.')).toBeOnTheScreen();
});

test('Done leads to Home when the guide was opened from Settings', async () => {
  await openFromSettings('Setup guide');

  await pressControl('Done');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test.each(['Setup guide', 'About'])('%s links to Compatibility', async (rowName) => {
  await openFromSettings(rowName);

  await pressControl('Needs a macOS VST3 host');

  expect(screen.getByText('Hosts that load VST3')).toBeOnTheScreen();
});

test('Compatibility names what is not supported', async () => {
  await openFromSettings('Compatibility');

  for (const name of ['Logic Pro, GarageBand', 'Pro Tools', 'Windows computers']) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
});

test("About shows the version from the app's config", async () => {
  await openFromSettings('About');

  expect(screen.getByText('Version 7.8.9')).toBeOnTheScreen();
});
