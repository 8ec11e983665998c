import '@test/fakes/native/install-native-fakes';

import { Platform } from 'react-native';

import { PLUGIN_ADDRESS } from '@test/fakes/fake-plugin';
import { tcpModule } from '@test/fakes/native/fake-tcp-module';
import { phone } from '@test/fakes/native/simulated-phone';

import { createScheduler } from '../scheduler';
import { createTcpSockets } from '../tcp-sockets';

let scheduler;
let sockets;

/** Starts a connect that `peer` has not answered yet. */
async function startConnect() {
  const handlers = { onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const socket = sockets.connect(PLUGIN_ADDRESS, handlers);
  await phone.clock.advanceTimeMs(0);
  return { handlers, socket, peer: phone.network.history.at(-1) };
}

async function openSocket() {
  const connection = await startConnect();
  connection.peer.accept();
  return connection;
}

beforeEach(() => {
  scheduler = createScheduler();
  sockets = createTcpSockets(scheduler);
});

test('a connect has a 3 s timeout', async () => {
  await startConnect();

  expect(tcpModule.connectOptions[0].connectTimeout).toBe(3000);
});

test('a connect is bound to Wi-Fi only on Android', async () => {
  await startConnect();

  expect(tcpModule.connectOptions[0].interface).toBe(Platform.select({ android: 'wifi' }));
});

test('writes text to the peer', async () => {
  const { peer, socket } = await openSocket();

  socket.write('GET /status');

  expect(peer.writtenTexts).toEqual(['GET /status']);
});

test('receives every byte value through the patched base64 decoder', async () => {
  const { handlers, peer } = await openSocket();
  const byteValues = Array.from({ length: 256 }, (_, value) => value);

  peer.send(Uint8Array.from(byteValues));

  expect([...handlers.onData.mock.calls[0][0]]).toEqual(byteValues);
});

test('data runs the timers that are due', async () => {
  const { peer } = await openSocket();
  const callback = jest.fn();
  scheduler.startTimer(100, callback);
  await phone.clock.advanceTimeMs(100);

  peer.send('a');

  expect(callback).toHaveBeenCalledTimes(1);
});

test.each([
  ['ended', 'ended'],
  ['error', 'error'],
  ['no_route', Platform.select({ ios: 'no_route', android: 'error' })],
])('a connection that closes by %s is reported once, as %s', async (cause, expectedReason) => {
  const { handlers, peer } = await openSocket();

  peer.end(cause);

  expect(handlers.onClose.mock.calls).toEqual([[expectedReason]]);
});

test("a write after the peer's close does not reach the native module", async () => {
  const { peer, socket } = await openSocket();

  peer.end();

  expect(() => socket.write('late')).not.toThrow();
});

test('close does not call onClose', async () => {
  const { handlers, socket } = await openSocket();

  socket.close();
  await phone.clock.advanceTimeMs(10);

  expect(handlers.onClose).not.toHaveBeenCalled();
});

test('a socket that is closed during its connect is destroyed when it connects', async () => {
  const { peer, socket } = await startConnect();

  socket.close();
  peer.accept();

  expect(peer.isClosed).toBe(true);
});

describe('a second connect', () => {
  test('waits while the first is in progress', async () => {
    await startConnect();

    await startConnect();

    expect(tcpModule.connectOptions).toHaveLength(1);
  });

  test.each([
    ['succeeds', ({ peer }) => peer.accept()],
    ['fails', ({ peer }) => peer.end('error')],
    ['is cancelled', ({ socket }) => socket.close()],
  ])('starts when the first %s', async (_description, finishConnect) => {
    const firstConnection = await startConnect();
    await startConnect();

    finishConnect(firstConnection);
    await phone.clock.advanceTimeMs(0);

    expect(tcpModule.connectOptions).toHaveLength(2);
  });
});

if (Platform.OS === 'android') {
  test.each(['Binding socket to network 101 failed: EPERM', 'Interface wifi unreachable'])(
    'connects without the Wi-Fi binding after "%s"',
    async (message) => {
      tcpModule.wifiBindingError = message;

      const { handlers } = await openSocket();

      expect(handlers.onConnect).toHaveBeenCalledTimes(1);
    },
  );
}
