/** Check 7 needs the native adapters, and is in lock-screen.test.tsx. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSampleHosts } from '@dev/sample-hosts';

import { PLUGIN_TOKEN } from '../fakes/fake-plugin';
import { FakeStorage } from '../fakes/fake-storage';
import { createStorage, renderApp } from '../support/render-app';
import {
  advanceTimeMs,
  getListedHostNames,
  pressControl,
  scanCode,
  startPlaying,
  typeText,
} from '../support/user-actions';

function expectEmptyHome() {
  expect(screen.getByText('No computers yet.')).toBeOnTheScreen();
  expect(screen.getByText('Open the plugin window and scan its code.')).toBeOnTheScreen();
  expect(getListedHostNames()).toEqual([]);
}

test('1. First launch: completing the guide shows Home without hosts', async () => {
  await renderApp(new FakeStorage());
  expect(screen.getByText('Install the desktop plugin')).toBeOnTheScreen();

  await pressControl('Done');

  expectEmptyHome();
});

test('2. QR pairing: Player shows Waiting, then Playing, and Home lists the host', async () => {
  const { plugin } = await renderApp();

  await scanCode();
  expect(screen.getByText('Waiting for audio')).toBeOnTheScreen();

  act(() => plugin.transport.play());
  expect(screen.getByText('Playing')).toBeOnTheScreen();

  await pressControl('Back');
  expect(getListedHostNames()).toEqual(['Studio Mac']);
});

test('3. Invalid QR: ordinary text shows the toast, and the scanner stays open', async () => {
  await renderApp();

  await scanCode('Table 12');

  expect(screen.getByText('Not a pairing code')).toBeOnTheScreen();
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test('4. Manual entry validation: 192.168.1.300 shows Invalid IP and disables Connect', async () => {
  await renderApp();
  await pressControl('Enter manually');
  typeText('Port', '47810');

  typeText('IP address', '192.168.1.300');

  expect(screen.getByText('Invalid IP')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeDisabled();
});

test('5. Camera denied: Scanner explains, with Open Settings and Enter manually', async () => {
  const { camera } = await renderApp();
  camera.isGranted = false;

  await pressControl('Scan QR');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter manually' })).toBeOnTheScreen();
});

test('6. Local network denied: Player shows Failed and the reason', async () => {
  const { plugin } = await renderApp();
  plugin.connectError = 'no_route';

  await scanCode();
  await advanceTimeMs(2000);

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('Local network access is off')).toBeOnTheScreen();
});

test('8. Transport stop: Player shows Waiting within 3 s', async () => {
  const { plugin } = await renderApp();
  await startPlaying(plugin);
  expect(screen.getByText('Playing')).toBeOnTheScreen();

  plugin.transport.stop();
  await advanceTimeMs(3000);

  expect(screen.getByText('Waiting for audio')).toBeOnTheScreen();
});

test('9. Reconnect limit: Player shows Reconnecting, then Failed after 5 attempts', async () => {
  const { plugin, sockets } = await renderApp();
  await startPlaying(plugin);

  act(() => plugin.kill());
  sockets.clearHistory();
  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();

  await advanceTimeMs(24_000);
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(sockets.history).toHaveLength(5);
});

test('10. Wrong token: a saved host fails after the plugin changed its token', async () => {
  const hosts = [{ ...createSampleHosts()[0], sessionToken: PLUGIN_TOKEN }];
  const { plugin } = await renderApp(createStorage({ hosts }));
  plugin.settings.token = 'new-token';

  await pressControl(/^Studio Mac/);

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('Scan the current code again.')).toBeOnTheScreen();
});

test('11. Host cap: pairing an 11th host removes the oldest', async () => {
  const hosts = createSampleHosts(10).map((host) => ({ ...host, name: host.id, port: 5000 }));
  await renderApp(createStorage({ hosts }));

  await scanCode();
  await pressControl('Back');

  expect(getListedHostNames()).toEqual([
    'Studio Mac',
    ...hosts.slice(0, 9).map(({ name }) => name),
  ]);
});

test('12. Forget a host: a swipe and Forget return Home to the empty state', async () => {
  await renderApp(createStorage({ hosts: createSampleHosts(1) }));

  fireEvent(screen.getByText('Studio Mac'), 'swipeableOpenStartDrag');
  await pressControl('Forget');

  expectEmptyHome();
});
