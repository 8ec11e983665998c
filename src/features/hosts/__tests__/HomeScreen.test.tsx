import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createSampleHosts } from '@dev/sample-hosts';
import { PLUGIN_TOKEN } from '@test/fakes/fake-plugin';
import { createStorage, renderApp } from '@test/support/render-app';
import {
  advanceTimeMs,
  getListedHostNames,
  pressControl,
  typeText,
} from '@test/support/user-actions';

const WIFI_BANNER = 'Connect to the same Wi-Fi as your computer.';

let app;
let hosts;

async function openMenu() {
  fireEvent(screen.getByLabelText(/^Studio Mac/), 'longPress', { nativeEvent: { pageY: 300 } });
  await advanceTimeMs(300);
}

async function chooseFromMenu(itemName) {
  await openMenu();
  // Paper's menu ignores touches until it has been measured, which needs a native view.
  act(() => screen.getByRole('menuitem', { name: itemName }).props.onClick({}));
  await advanceTimeMs(300);
}

async function renameHost(nameText) {
  await chooseFromMenu('Rename');
  typeText('Name (optional)', nameText);
  await pressControl('Save');
}

beforeEach(async () => {
  hosts = createSampleHosts(2).map((host) => ({ ...host, sessionToken: PLUGIN_TOKEN }));
  app = await renderApp(createStorage({ hosts }));
});

test('the relative time stays current', async () => {
  await advanceTimeMs(60_000);

  expect(screen.getByText('13 min ago')).toBeOnTheScreen();
});

describe('the Wi-Fi banner', () => {
  beforeEach(() => act(async () => app.wifi.setIsOnWifi(false)));

  test('appears off Wi-Fi', () => {
    expect(screen.getByText(WIFI_BANNER)).toBeOnTheScreen();
  });

  test('disappears when Wi-Fi returns', () => {
    act(() => app.wifi.setIsOnWifi(true));

    expect(screen.queryByText(WIFI_BANNER)).toBeNull();
  });
});

test("tapping the connected host's row opens Player on the same stream", async () => {
  await pressControl(/^Studio Mac,/);
  await pressControl('Back');

  await pressControl(/^Studio Mac,.*Connected$/);

  expect(screen.getByText('Press play in your DAW')).toBeOnTheScreen();
  expect(app.sockets.getRequests('/stream')).toHaveLength(1);
});

test('Forget in the long-press menu removes the host', async () => {
  await chooseFromMenu('Forget');

  expect(getListedHostNames()).toEqual(['MacBook Pro']);
});

if (Platform.OS === 'android') {
  test('the back button closes the long-press menu', async () => {
    await openMenu();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Rename')).toBeNull();
  });
}

test('Forget is an accessibility action', () => {
  fireEvent(screen.getByLabelText(/^Studio Mac/), 'accessibilityAction', {
    nativeEvent: { actionName: 'forget' },
  });

  expect(getListedHostNames()).toEqual(['MacBook Pro']);
});

describe('Rename', () => {
  test('shows the address read-only', async () => {
    await chooseFromMenu('Rename');

    expect(screen.getByLabelText('IP address')).toHaveProp('readOnly', true);
  });

  test('changes only the name of the stored host', async () => {
    await renameHost('Mix room');

    expect(JSON.parse(app.storage.text).hosts).toEqual([
      { ...hosts[0], name: 'Mix room' },
      hosts[1],
    ]);
  });

  test('to an empty name restores the address', async () => {
    await renameHost(' ');

    expect(getListedHostNames()[0]).toBe('192.168.1.20:47810');
  });

  test('is restored after a relaunch', async () => {
    await renameHost('Mix room');
    screen.unmount();

    await renderApp(app.storage);

    expect(getListedHostNames()).toEqual(['Mix room', 'MacBook Pro']);
  });

  test('of the connected host updates the lock screen', async () => {
    await pressControl(/^Studio Mac,/);
    await pressControl('Back');

    await renameHost('Mix room');

    expect(app.sink.lockScreenTitle).toBe('Mix room');
  });

  test('of the connected host updates the session bar', async () => {
    await pressControl(/^Studio Mac,/);
    await pressControl('Back');

    await renameHost('Mix room');

    expect(screen.getByLabelText(/^Open player: Mix room/)).toBeOnTheScreen();
  });
});
