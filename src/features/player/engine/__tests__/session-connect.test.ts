import { PLUGIN_TOKEN } from '@test/fakes/fake-plugin';
import { createEngineFixture, PLUGIN_TARGET } from '@test/support/engine-fixture';

let engine;

beforeEach(() => {
  engine = createEngineFixture();
});

test('a session starts in connecting', () => {
  engine.controller.connect(PLUGIN_TARGET);

  expect(engine.getSession().state).toBe('connecting');
});

test('a successful status check leads to waiting', async () => {
  await engine.connectToPlugin();

  expect(engine.getSession().state).toBe('waiting');
});

test('the stream is not requested until the output runs at the status sample rate', async () => {
  engine.sink.setSampleRate = () => new Promise(() => {});

  await engine.connectToPlugin();

  expect(engine.sockets.getRequests('/stream')).toEqual([]);
});

test('nothing is dialed off Wi-Fi', async () => {
  engine.wifi.isOnWifi = false;

  await engine.connectToPlugin();

  expect(engine.sockets.history).toEqual([]);
});

describe.each([
  ['no_wifi', () => engine.wifi.setIsOnWifi(false)],
  ['perm_denied', () => (engine.plugin.connectError = 'no_route')],
  ['unreachable', () => engine.plugin.kill()],
  ['timeout', () => (engine.sockets.onConnection = null)],
  ['refused', () => (engine.plugin.settings.token = 'new-token')],
  ['bad_version', () => (engine.plugin.settings.protocolVersion = 2)],
])('a first attempt that ends in %s', (expectedError, arrangeFailure) => {
  let idleResources;

  beforeEach(async () => {
    idleResources = engine.countResources();
    arrangeFailure();
    engine.controller.connect(PLUGIN_TARGET);
    await engine.advanceTimeMs(3000);
  });

  test('fails the session within 3 s', () => {
    expect(engine.getSession()).toMatchObject({ state: 'failed', error: expectedError });
  });

  test('releases every socket, timer and listener', () => {
    expect(engine.countResources()).toEqual(idleResources);
  });

  test('stops the audio output', () => {
    expect(engine.sink.lockScreenTitle).toBeNull();
  });

  test('saves no host', () => {
    expect(engine.store.getState().hosts).toEqual([]);
  });
});

describe('saving the host', () => {
  test('a typed address is saved with the token that the plugin issued', async () => {
    await engine.connectToPlugin({ sessionToken: null });

    expect(engine.store.getState().hosts).toMatchObject([
      { ...PLUGIN_TARGET, sessionToken: PLUGIN_TOKEN },
    ]);
  });

  test('a second session updates the record of the same address', async () => {
    await engine.connectToPlugin();
    const [{ createdAt }] = engine.store.getState().hosts;

    await engine.connectToPlugin({ name: 'Renamed' });

    expect(engine.store.getState().hosts).toMatchObject([{ name: 'Renamed', createdAt }]);
  });

  test('a connection marks the setup guide as seen', async () => {
    await engine.connectToPlugin();

    expect(engine.store.getState().preferences.onboardingSeen).toBe(true);
  });
});

describe('the local network permission', () => {
  beforeEach(() => {
    engine.plugin.connectError = 'no_route';
  });

  test.each([
    ['fail', () => {}],
    ['are not answered', () => (engine.sockets.onConnection = null)],
  ])(
    'the session stays in connecting behind the prompt while connects %s',
    async (_description, arrangeNetwork) => {
      arrangeNetwork();
      await engine.connectToPlugin();

      engine.appState.setState('inactive');
      await engine.advanceTimeMs(20_000);

      expect(engine.getSession().state).toBe('connecting');
    },
  );

  test('allowing access at the prompt completes the connection', async () => {
    await engine.connectToPlugin();
    engine.appState.setState('inactive');
    await engine.advanceTimeMs(5000);

    engine.plugin.listen();
    engine.appState.setState('active');
    await engine.advanceTimeMs(600);

    expect(engine.getSession().state).toBe('waiting');
  });

  test('one routing error from a computer that is off is not a denial', async () => {
    await engine.connectToPlugin();

    engine.sockets.onConnection = null;
    await engine.advanceTimeMs(4000);

    expect(engine.getSession().error).toBe('timeout');
  });

  test('a slow routing error is not a denial', async () => {
    engine.sockets.onConnection = (socket) =>
      engine.scheduler.startTimer(2000, () => socket.end('no_route'));

    await engine.connectToPlugin();
    await engine.advanceTimeMs(3000);

    expect(engine.getSession().error).toBe('unreachable');
  });

  test('returning from the system settings retries a denied session', async () => {
    await engine.connectToPlugin();
    await engine.advanceTimeMs(3000);

    engine.appState.setState('background');
    engine.plugin.listen();
    engine.appState.setState('active');
    await engine.advanceTimeMs(50);

    expect(engine.getSession().state).toBe('waiting');
  });
});

describe('overlapping commands', () => {
  test('Disconnect immediately after Connect dials nothing', async () => {
    engine.controller.connect(PLUGIN_TARGET);

    engine.controller.disconnect();
    await engine.advanceTimeMs(5000);

    expect(engine.sockets.history).toEqual([]);
  });

  test('a status reply after Disconnect is ignored', async () => {
    engine.plugin.roundTripMs = 1000;
    await engine.connectToPlugin();

    engine.controller.disconnect();
    await engine.advanceTimeMs(5000);

    expect(engine.store.getState()).toMatchObject({ session: { state: 'idle' }, hosts: [] });
  });

  test('a double-tapped Retry makes one attempt', async () => {
    engine.plugin.kill();
    await engine.connectToPlugin();
    engine.plugin.listen();

    engine.controller.retry();
    await engine.advanceTimeMs(1);
    engine.controller.retry();
    await engine.advanceTimeMs(50);

    expect(engine.sockets.getRequests('/status')).toHaveLength(1);
  });

  test("switching hosts mid-connect discards the first host's timeout", async () => {
    const { onConnection } = engine.sockets;
    engine.sockets.onConnection = null;
    await engine.connectToPlugin({ id: 'other', ip: '192.168.1.99' });

    engine.sockets.onConnection = onConnection;
    await engine.connectToPlugin();
    await engine.advanceTimeMs(3500);

    expect(engine.getSession()).toMatchObject({ state: 'waiting', hostId: PLUGIN_TARGET.id });
  });
});
