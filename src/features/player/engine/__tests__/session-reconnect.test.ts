import { createEngineFixture } from '@test/support/engine-fixture';

let engine;

async function restartPlugin() {
  engine.plugin.kill();
  engine.plugin.listen();
  await engine.advanceTimeMs(1100);
}

beforeEach(async () => {
  engine = createEngineFixture();
  await engine.startPlaying();
});

describe('after stream loss', () => {
  test('attempts back off by 1, 2, 4, 8 and 8 s', async () => {
    const lossTimeMs = engine.scheduler.getTimeMs();
    const attemptTimesMs = [];
    engine.sockets.onConnection = (socket) => {
      attemptTimesMs.push(engine.scheduler.getTimeMs() - lossTimeMs);
      socket.end('error');
    };

    engine.plugin.kill();
    await engine.advanceTimeMs(60_000);

    expect(attemptTimesMs).toEqual([1000, 3000, 7000, 15_000, 23_000]);
  });

  test("the session fails with the last attempt's error", async () => {
    engine.plugin.kill();
    await engine.advanceTimeMs(20_000);

    engine.sockets.onConnection = null;
    await engine.advanceTimeMs(6000);

    expect(engine.getSession()).toMatchObject({ state: 'failed', error: 'timeout', retries: 5 });
  });

  test.each(['active', 'inactive'])(
    'routing errors while %s count as ordinary failures',
    async (state) => {
      engine.appState.setState(state);

      engine.plugin.kill();
      engine.plugin.connectError = 'no_route';
      await engine.advanceTimeMs(23_000);

      expect(engine.getSession()).toMatchObject({ state: 'failed', error: 'unreachable' });
    },
  );

  test('the audio output keeps running', async () => {
    engine.plugin.kill();
    await engine.advanceTimeMs(500);

    expect(engine.sink.lockScreenTitle).toBe('Studio Mac');
  });

  test.each([
    ['refused', { token: 'new-token' }],
    ['bad_version', { protocolVersion: 2 }],
  ])('%s fails on the first attempt', async (expectedError, pluginSettings) => {
    Object.assign(engine.plugin.settings, pluginSettings);

    await restartPlugin();

    expect(engine.getSession()).toMatchObject({ state: 'failed', error: expectedError });
  });
});

describe('a successful reconnect', () => {
  test('keeps the output muted', async () => {
    engine.controller.setMuted(true);

    await restartPlugin();

    expect(engine.sink.isMuted).toBe(true);
  });

  test('fills the chosen buffer', async () => {
    engine.controller.setBufferMs(150);

    await restartPlugin();

    expect(engine.sink.getDepthMs()).toBe(160);
  });

  test('does not change the saved host', async () => {
    const { hosts } = engine.store.getState();

    await restartPlugin();

    expect(engine.store.getState().hosts).toBe(hosts);
  });

  test('uses the token that was issued to a typed address', async () => {
    await engine.connectToPlugin({ sessionToken: null });
    engine.plugin.settings.isTokenRequired = true;

    await restartPlugin();

    expect(engine.getSession().state).toBe('playing');
  });

  test.each([
    [4800, 1],
    [5000, 0],
  ])('after %d ms has retries at %d', async (durationMs, expectedRetries) => {
    await restartPlugin();

    await engine.advanceTimeMs(durationMs);

    expect(engine.getSession().retries).toBe(expectedRetries);
  });
});

test('Retry keeps the output muted', async () => {
  engine.controller.setMuted(true);
  engine.plugin.kill();
  await engine.advanceTimeMs(24_000);

  engine.controller.retry();

  expect(engine.sink.isMuted).toBe(true);
});

describe('when Wi-Fi drops', () => {
  beforeEach(() => engine.wifi.setIsOnWifi(false));

  test('the session is reconnecting', () => {
    expect(engine.getSession().state).toBe('reconnecting');
  });

  test('its return triggers an attempt without waiting for the backoff', async () => {
    await engine.advanceTimeMs(8000);

    engine.wifi.setIsOnWifi(true);
    await engine.advanceTimeMs(50);

    expect(engine.getSession().state).toBe('playing');
  });

  test('a return that sends no event is found by the next attempt', async () => {
    engine.wifi.isOnWifi = true;

    await engine.advanceTimeMs(1100);

    expect(engine.getSession().state).toBe('playing');
  });

  test('the session fails with no_wifi after five attempts', async () => {
    await engine.advanceTimeMs(23_000);

    expect(engine.getSession()).toMatchObject({ state: 'failed', error: 'no_wifi' });
  });
});

describe('during an interruption', () => {
  beforeEach(() => engine.sink.emit('interruption_began'));

  test('the session is reconnecting and interrupted', () => {
    expect(engine.getSession()).toMatchObject({ state: 'reconnecting', isInterrupted: true });
  });

  test('no socket is open, even after Wi-Fi returns', async () => {
    engine.wifi.setIsOnWifi(false);
    engine.wifi.setIsOnWifi(true);
    await engine.advanceTimeMs(30_000);

    expect(engine.sockets.getOpenSockets()).toEqual([]);
  });

  test.each([
    ['its end', () => engine.sink.emit('interruption_ended')],
    ['Resume', () => engine.controller.resume()],
  ])('%s reconnects immediately', async (_description, endInterruption) => {
    endInterruption();
    await engine.advanceTimeMs(50);

    expect(engine.getSession()).toMatchObject({ state: 'playing', isInterrupted: false });
  });

  test('Resume changes nothing while the output refuses to start', async () => {
    engine.sink.canStart = false;

    await engine.controller.resume();

    expect(engine.getSession().isInterrupted).toBe(true);
  });
});

test('the end of an interruption that never began is ignored', async () => {
  engine.sink.emit('interruption_ended');
  await engine.advanceTimeMs(50);

  expect(engine.sockets.getRequests('/stream')).toHaveLength(1);
});
