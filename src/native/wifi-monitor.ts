import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { AppStateMonitor } from '@/services/app-state-monitor';
import type { WifiMonitor } from '@/services/wifi-monitor';
import { createEmitter } from '@/utils/emitter';

/** `unknown` is included so that a missing answer never blocks a connection. */
const ALLOWED_NETWORK_TYPES = ['wifi', 'ethernet', 'unknown'];

/** NetInfo describes the default route, which is cellular when Wi-Fi has no internet access. */
async function resolveIsOnWifi(defaultRoute: NetInfoState): Promise<boolean> {
  if (ALLOWED_NETWORK_TYPES.includes(defaultRoute.type)) return true;
  const { details } = await NetInfo.fetch('wifi');
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : null;
  return Boolean(ipAddress) && ipAddress !== '0.0.0.0';
}

/** Call once: a second `NetInfo.configure` drops the listeners of the first. */
export function createWifiMonitor(appState: AppStateMonitor): WifiMonitor {
  // By default NetInfo polls a Google URL. This call must precede every other use.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const changes = createEmitter<boolean>();
  let wasOnWifi = true;
  let latestRoute: NetInfoState | null = null;

  NetInfo.addEventListener(async (defaultRoute) => {
    latestRoute = defaultRoute;
    const isOnWifi = await resolveIsOnWifi(defaultRoute);
    if (defaultRoute !== latestRoute || isOnWifi === wasOnWifi) return;
    wasOnWifi = isOnWifi;
    changes.emit(isOnWifi);
  });

  // iOS sends no network events in the background. A refresh calls the listener above.
  appState.subscribe((state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return {
    // Like `unknown`, a failed query does not block a connection.
    checkIsOnWifi: () =>
      NetInfo.refresh()
        .then(resolveIsOnWifi)
        .catch(() => true),
    subscribe: changes.subscribe,
  };
}
