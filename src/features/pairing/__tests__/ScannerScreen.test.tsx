import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { createSampleHosts } from '@dev/sample-hosts';
import { createStorage, renderApp } from '@test/support/render-app';
import {
  advanceTimeMs,
  PAIRING_CODE,
  pressControl,
  scanCode,
  showCode,
} from '@test/support/user-actions';

jest.mock('expo-haptics');

const TOAST_EXIT_MS = 500;

describe('a valid code that the camera reports repeatedly', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await pressControl('Scan QR');
    const { onScan } = screen.getByTestId('viewfinder').props;
    for (let reportCount = 0; reportCount < 3; reportCount++) {
      act(() => onScan(PAIRING_CODE));
      await advanceTimeMs(50);
    }
  });

  test('vibrates once', () => {
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('connects once', () => {
    expect(app.sockets.getRequests('/status')).toHaveLength(1);
  });
});

test('a code of another version asks for an update', async () => {
  await renderApp();

  await scanCode('{"v":2}');

  expect(screen.getByText('Update the app or the plugin.')).toBeOnTheScreen();
});

test('the toast stays while an invalid code is in view', async () => {
  await renderApp();
  await scanCode('Table 12');

  await advanceTimeMs(2000);
  await showCode('Table 12');
  await advanceTimeMs(1000);
  await advanceTimeMs(TOAST_EXIT_MS);

  expect(screen.getByText('Not a pairing code')).toBeOnTheScreen();
});

test('the toast hides after the invalid code has left the view', async () => {
  await renderApp();
  await scanCode('Table 12');

  await advanceTimeMs(2500);
  await advanceTimeMs(TOAST_EXIT_MS);

  expect(screen.queryByText('Not a pairing code')).toBeNull();
});

test('granting camera access in the system settings starts the scanner', async () => {
  const { appState, camera } = await renderApp();
  camera.isGranted = false;
  await pressControl('Scan QR');

  camera.isGranted = true;
  await act(async () => appState.setState('active'));

  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test('a camera that fails to start is explained', async () => {
  await renderApp();
  await pressControl('Scan QR');

  fireEvent(screen.getByTestId('viewfinder'), 'error');

  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
});

test('the camera is unmounted behind Manual Entry', async () => {
  await renderApp();
  await pressControl('Scan QR');

  await pressControl('Enter manually');

  expect(screen.queryByTestId('viewfinder', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['Mix room', 'Mix room'],
  ['192.168.1.20:47810', 'Studio Mac'],
])('rescanning a host saved as %j names it %j', async (name, expectedName) => {
  await renderApp(createStorage({ hosts: [{ ...createSampleHosts()[0], name }] }));

  await scanCode();

  expect(screen.getByRole('heading', { name: expectedName })).toBeOnTheScreen();
});
