import * as fc from 'fast-check';

import { PLUGIN_TOKEN } from '@test/fakes/fake-plugin';
import { createEngineFixture, PLUGIN_TARGET } from '@test/support/engine-fixture';

const EVENTS = {
  connect: ({ controller }) => controller.connect(PLUGIN_TARGET),
  disconnect: ({ controller }) => controller.disconnect(),
  retry: ({ controller }) => controller.retry(),
  resume: ({ controller }) => void controller.resume(),
  changeBuffer: ({ controller }) => controller.setBufferMs(150),
  dropWifi: ({ wifi }) => wifi.setIsOnWifi(false),
  restoreWifi: ({ wifi }) => wifi.setIsOnWifi(true),
  beginInterruption: ({ sink }) => sink.emit('interruption_began'),
  endInterruption: ({ sink }) => sink.emit('interruption_ended'),
  toggleOutputRefusal: ({ sink }) => void (sink.canStart = !sink.canStart),
  showPrompt: ({ appState }) => appState.setState('inactive'),
  activateApp: ({ appState }) => appState.setState('active'),
  killPlugin: ({ plugin }) => plugin.kill(),
  denyPermission: ({ plugin }) => void (plugin.connectError = 'no_route'),
  changeToken: ({ plugin }) => void (plugin.settings.token = 'new-token'),
  restorePlugin: ({ plugin }) => {
    plugin.settings.token = PLUGIN_TOKEN;
    plugin.listen();
  },
  sendAudio: ({ plugin }) => {
    plugin.transport.play();
    plugin.transport.stop();
  },
  runOneMicrotask: () => Promise.resolve(),
  advance5Ms: (engine) => engine.advanceTimeMs(5),
  advance50Ms: (engine) => engine.advanceTimeMs(50),
  advance2500Ms: (engine) => engine.advanceTimeMs(2500),
};

/** Besides these, Connect leads to `connecting` and Disconnect to `idle` from every state. */
const NEXT_STATES = {
  idle: [],
  connecting: ['waiting', 'reconnecting', 'failed'],
  waiting: ['playing', 'reconnecting', 'failed'],
  playing: ['waiting', 'reconnecting', 'failed'],
  reconnecting: ['waiting', 'failed'],
  failed: [],
};

/** Calls `assertOutcome` with the engine and its session history after each random event order. */
function checkEventOrders(assertOutcome) {
  const eventNames = fc.array(fc.constantFrom(...Object.keys(EVENTS)), {
    maxLength: 40,
    size: 'max',
  });
  const property = fc.asyncProperty(eventNames, async (names) => {
    const engine = createEngineFixture();
    const sessions = [engine.getSession()];
    engine.store.subscribe(() => sessions.push(engine.getSession()));
    await engine.connectToPlugin();
    for (const name of names) {
      // Awaiting a synchronous event would let pending promises settle between every two events.
      const promise = EVENTS[name](engine);
      if (promise) await promise;
    }
    await assertOutcome(engine, sessions);
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
}

test('any event order makes only transitions of the state diagram', () =>
  checkEventOrders((_engine, sessions) => {
    sessions.slice(1).forEach(({ state }, index) => {
      const previousState = sessions[index].state;
      expect([previousState, 'connecting', 'idle', ...NEXT_STATES[previousState]]).toContain(state);
    });
  }));

test('under any event order an error is set exactly in the failed state', () =>
  checkEventOrders((_engine, sessions) => {
    expect(
      sessions.filter(({ state, error }) => (state === 'failed') !== (error !== null)),
    ).toEqual([]);
  }));

test('under any event order retries stays within 5', () =>
  checkEventOrders((_engine, sessions) => {
    expect(Math.max(...sessions.map(({ retries }) => retries))).toBeLessThanOrEqual(5);
  }));

test('after any event order a session settles, with a stream only if it is connected', () =>
  checkEventOrders(async (engine) => {
    engine.appState.setState('active');
    await engine.advanceTimeMs(45_000);

    const { state, isInterrupted } = engine.getSession();
    const streams = engine.sockets
      .getOpenSockets()
      .filter(({ writtenTexts }) => writtenTexts[0]?.includes('/stream'));
    const expectedStreamCounts = { waiting: 1, idle: 0, failed: 0, interrupted: 0 };
    expect(streams).toHaveLength(expectedStreamCounts[isInterrupted ? 'interrupted' : state]);
  }));

test('after any event order only a connected session holds sockets, and at most two', () =>
  checkEventOrders(async (engine) => {
    engine.appState.setState('active');
    await engine.advanceTimeMs(45_000);

    const maxSocketCount = engine.getSession().state === 'waiting' ? 2 : 0;
    expect(engine.countResources().socketCount).toBeLessThanOrEqual(maxSocketCount);
  }));

test('after any event order Disconnect releases everything', () =>
  checkEventOrders(async (engine) => {
    engine.controller.disconnect();
    await engine.advanceTimeMs(50);

    expect(engine.countResources()).toEqual(createEngineFixture().countResources());
    expect(engine.sink.lockScreenTitle).toBeNull();
  }));
