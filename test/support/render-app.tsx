import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { DEFAULT_PREFERENCES } from '@/features/settings/preferences-slice';
import { serializeStoredData } from '@/store/stored-data';
import { timerScheduler } from '@dev/timer-scheduler';

import { FakeAppState } from '../fakes/fake-app-state';
import { FakeCamera } from '../fakes/fake-camera';
import { FakePlugin } from '../fakes/fake-plugin';
import { FakeSink } from '../fakes/fake-sink';
import { FakeSockets } from '../fakes/fake-sockets';
import { FakeStorage } from '../fakes/fake-storage';
import { FakeWifi } from '../fakes/fake-wifi';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Returns the storage of a user who has completed the setup guide. */
export function createStorage({ hosts = [], preferences = {} } = {}) {
  return new FakeStorage(
    serializeStoredData({
      hosts,
      preferences: { ...DEFAULT_PREFERENCES, onboardingSeen: true, ...preferences },
    }),
  );
}

export async function renderWithServices(services) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await act(async () => {});
}

/** Renders the whole app on fake services that run on Jest's fake timers. It opens on Home. */
export async function renderApp(storage = createStorage()) {
  const services = {
    appState: new FakeAppState(),
    camera: new FakeCamera(),
    scheduler: timerScheduler,
    sink: new FakeSink(timerScheduler),
    sockets: new FakeSockets(timerScheduler),
    storage,
    wifi: new FakeWifi(),
    openSystemSettings: jest.fn(),
  };
  await renderWithServices(services);
  return { ...services, plugin: new FakePlugin(timerScheduler, services.sockets) };
}
