/** The controller and the protocol against the stand-in plugin, over TCP on loopback. */
import { setTimeout as sleep } from 'node:timers/promises';

import { SessionController } from '@/features/player/engine/session-controller';
import { createAppStore } from '@/store/store';
import { COMMANDS } from '@dev/plugin/commands';
import { LOOPBACK_IP } from '@dev/plugin/pairing';
import { StandInPlugin } from '@dev/plugin/stand-in-plugin';
import { timerScheduler } from '@dev/timer-scheduler';

import { createLoopbackSockets } from './loopback-sockets';
import { FakeAppState } from '../fakes/fake-app-state';
import { CONSTANT_LOOP, PLUGIN_TOKEN } from '../fakes/fake-plugin';
import { FakeSink } from '../fakes/fake-sink';
import { FakeWifi } from '../fakes/fake-wifi';
import { PLUGIN_TARGET } from '../support/engine-fixture';
import { createWav, loadWavBytes } from '../support/wav-files';

const WAIT_TIMEOUT_MS = 20_000;

let controller;
let plugin;
let sink;
let store;

async function connectToPlugin({ sessionToken = PLUGIN_TOKEN, ...pluginOptions } = {}) {
  plugin = new StandInPlugin({
    bindAddress: LOOPBACK_IP,
    port: 0,
    token: PLUGIN_TOKEN,
    isTokenRequired: false,
    isTransportStopped: false,
    loop: CONSTANT_LOOP,
    ...pluginOptions,
  });
  await plugin.listen();
  sink = new FakeSink(timerScheduler);
  store = createAppStore();
  const sockets = createLoopbackSockets(plugin.port);
  controller = new SessionController(
    {
      appState: new FakeAppState(),
      scheduler: timerScheduler,
      sink,
      sockets,
      wifi: new FakeWifi(),
    },
    store,
  );
  controller.connect({ ...PLUGIN_TARGET, port: plugin.port, sessionToken });
}

async function waitUntil(isSatisfied) {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  while (!isSatisfied()) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Condition not met after ${WAIT_TIMEOUT_MS} ms: ${isSatisfied}`);
    }
    await sleep(5);
  }
}

async function expectState(expectedState) {
  await waitUntil(() => store.getState().session.state === expectedState);
  expect(store.getState().session.state).toBe(expectedState);
}

afterEach(() => {
  controller.disconnect();
  plugin.close();
});

test.each([44100, 48000])('a %d Hz WAV file reaches the sink bit-exact', async (sampleRate) => {
  const frameCount = sampleRate / 2;
  const channels = [7919, 104729].map((step) =>
    Array.from({ length: frameCount }, (_, index) => ((index * step) % 2 ** 24) - 2 ** 23),
  );
  const loop = loadWavBytes(createWav({ channels, sampleRate, bitDepth: '24' }).toBuffer());
  await connectToPlugin({ loop, isTransportStopped: true });
  controller.setBufferMs(600);
  await waitUntil(() => plugin.streams.size === 1);

  plugin.transport.play();
  await waitUntil(() => sink.writes.length > 50);

  const silentFrameCount = sampleRate * 0.6;
  const receivedChannels = ['left', 'right'].map((channel) =>
    sink
      .getWrittenSamples(channel)
      .slice(silentFrameCount, silentFrameCount + frameCount)
      .map((sample) => sample * 2 ** 23),
  );
  expect(receivedChannels).toEqual(channels);
});

test('a typed address is issued the token', async () => {
  await connectToPlugin({ sessionToken: null });
  await expectState('playing');

  expect(store.getState().hosts[0].sessionToken).toBe(PLUGIN_TOKEN);
});

test('a typed address is refused when the token is required', async () => {
  await connectToPlugin({ sessionToken: null, isTokenRequired: true });
  await expectState('failed');

  expect(store.getState().session.error).toBe('refused');
});

describe('while playing', () => {
  beforeEach(async () => {
    await connectToPlugin();
    await expectState('playing');
  });

  test('stopping the transport leads to waiting', async () => {
    COMMANDS.stop(plugin);

    await expectState('waiting');
  });

  test('the session recovers when a killed plugin restarts', async () => {
    COMMANDS.kill(plugin);
    await expectState('reconnecting');

    await COMMANDS.restart(plugin);

    await expectState('playing');
  });

  test('a restart with a new token is refused', async () => {
    await COMMANDS['new-token'](plugin);
    await expectState('failed');

    expect(store.getState().session.error).toBe('refused');
  });
});
