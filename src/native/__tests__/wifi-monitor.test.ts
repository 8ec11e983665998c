import '@test/fakes/native/install-native-fakes';

import { netInfoModule } from '@test/fakes/native/fake-netinfo-module';
import { phone } from '@test/fakes/native/simulated-phone';

import { appStateMonitor } from '../app-state-monitor';
import { createWifiMonitor } from '../wifi-monitor';

const CELLULAR_ONLY = { defaultRoute: 'cellular', wifiIp: '0.0.0.0' };

let listener;
let wifi;

beforeEach(async () => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  listener = jest.fn();
  wifi = createWifiMonitor(appStateMonitor);
  wifi.subscribe(listener);
  await phone.clock.advanceTimeMs(0);
});

test("the library's reachability probe never runs", async () => {
  await wifi.checkIsOnWifi();
  netInfoModule.emitChange();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(globalThis.fetch).not.toHaveBeenCalled();
});

test.each([
  [{ defaultRoute: 'wifi', wifiIp: '192.168.1.50' }, true],
  [{ defaultRoute: 'ethernet' }, true],
  [{ defaultRoute: 'unknown' }, true],
  [{ defaultRoute: 'cellular', wifiIp: '192.168.1.50' }, true],
  [CELLULAR_ONLY, false],
  [{ defaultRoute: 'none' }, false],
])('with %j and no event, checkIsOnWifi is %s', async (network, isExpectedOnWifi) => {
  netInfoModule.setNetwork(network);

  expect(await wifi.checkIsOnWifi()).toBe(isExpectedOnWifi);
});

test('repeated events for one change are reported once', async () => {
  netInfoModule.setNetwork(CELLULAR_ONLY);

  netInfoModule.emitChange();
  await phone.clock.advanceTimeMs(0);
  netInfoModule.emitChange();
  await phone.clock.advanceTimeMs(0);

  expect(listener.mock.calls).toEqual([[false]]);
});

test('a change that sent no event is reported on returning to the foreground', async () => {
  netInfoModule.setNetwork(CELLULAR_ONLY);

  phone.setAppState('active');
  await phone.clock.advanceTimeMs(0);

  expect(listener.mock.calls).toEqual([[false]]);
});

test('a lookup that a newer event has outdated is not reported', async () => {
  netInfoModule.setNetwork(CELLULAR_ONLY);
  netInfoModule.emitChange();

  netInfoModule.reset();
  netInfoModule.emitChange();
  await phone.clock.advanceTimeMs(0);

  expect(listener).not.toHaveBeenCalled();
});
