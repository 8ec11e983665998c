import type { ConnectionTarget } from '@/features/hosts/hosts-slice';
import { SessionController } from '@/features/player/engine/session-controller';
import type { Scheduler } from '@/services/scheduler';
import { createAppStore } from '@/store/store';

import { CountingScheduler } from '../fakes/counting-scheduler';
import { FakeAppState } from '../fakes/fake-app-state';
import { FakePlugin, PLUGIN_ADDRESS, PLUGIN_TOKEN } from '../fakes/fake-plugin';
import { FakeScheduler } from '../fakes/fake-scheduler';
import { FakeSink } from '../fakes/fake-sink';
import { FakeSockets } from '../fakes/fake-sockets';
import { FakeWifi } from '../fakes/fake-wifi';

export const PLUGIN_TARGET: ConnectionTarget = {
  ...PLUGIN_ADDRESS,
  id: 'studio',
  name: 'Studio Mac',
  sessionToken: PLUGIN_TOKEN,
};

/** A controller and store on fake services, and a plugin with its transport stopped. */
export function createEngineFixture(
  createSink = (scheduler: Scheduler) => new FakeSink(scheduler),
) {
  const scheduler = new FakeScheduler();
  const engineScheduler = new CountingScheduler(scheduler);
  const appState = new FakeAppState();
  const sink = createSink(scheduler);
  const sockets = new FakeSockets(scheduler);
  const wifi = new FakeWifi();
  const plugin = new FakePlugin(scheduler, sockets);
  const store = createAppStore();
  const controller = new SessionController(
    { appState, scheduler: engineScheduler, sink, sockets, wifi },
    store,
  );
  const unsubscribeFromDevice = controller.subscribeToDevice();

  async function connectToPlugin(overrides: Partial<ConnectionTarget> = {}) {
    controller.connect({ ...PLUGIN_TARGET, ...overrides });
    await scheduler.advanceTimeMs(50);
  }

  async function startPlaying() {
    await connectToPlugin();
    plugin.transport.play();
    await scheduler.advanceTimeMs(500);
  }

  return {
    appState,
    controller,
    plugin,
    scheduler,
    sink,
    sockets,
    store,
    wifi,
    connectToPlugin,
    startPlaying,
    unsubscribeFromDevice,
    advanceTimeMs: (durationMs: number) => scheduler.advanceTimeMs(durationMs),
    getSession: () => store.getState().session,
    countResources: () => ({
      socketCount: sockets.getOpenSockets().length,
      timerCount: engineScheduler.pendingTimers.size,
      listenerCount: appState.listeners.size + sink.listeners.size + wifi.listeners.size,
    }),
  };
}
