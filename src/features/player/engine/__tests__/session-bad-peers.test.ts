import { formatReply, PLUGIN_ADDRESS, STREAM_HEAD } from '@test/fakes/fake-plugin';
import { createEngineFixture } from '@test/support/engine-fixture';
import { encodeConstantPacket } from '@test/support/packets';

const REDIRECT = 'HTTP/1.1 302 Found\r\nLocation: http://192.168.1.99:47810/status\r\n\r\n';
const INCOMPLETE_HEAD = 'HTTP/1.1 200 OK\r\nX-Padding: ';

let engine;

/** Sends `prefix`, then `chunk` every `intervalMs` until the app closes `socket`. */
function sendRepeatedly(socket, prefix, chunk, intervalMs) {
  socket.send(prefix);
  if (socket.isClosed) return;
  engine.scheduler.startTimer(intervalMs, () => sendRepeatedly(socket, chunk, chunk, intervalMs));
}

beforeEach(() => {
  engine = createEngineFixture();
});

describe.each(['/status', '/stream'])('on %s', (path) => {
  test.each([
    [
      'a web page',
      'unreachable',
      (socket) => socket.send(formatReply(200, '<html><body>Router login</body></html>')),
    ],
    ['a redirect', 'unreachable', (socket) => socket.send(REDIRECT)],
    ['an immediate close', 'unreachable', (socket) => socket.end()],
    [
      'a head that never ends',
      'unreachable',
      (socket) => sendRepeatedly(socket, INCOMPLETE_HEAD, 'a'.repeat(1000), 1),
    ],
    [
      'a body that never ends',
      'unreachable',
      (socket) => sendRepeatedly(socket, STREAM_HEAD, 'a'.repeat(1000), 1),
    ],
    [
      'a head at one byte per 100 ms',
      'timeout',
      (socket) => sendRepeatedly(socket, INCOMPLETE_HEAD, 'a', 100),
    ],
    ['a half-open socket', 'timeout', (socket) => socket.send(STREAM_HEAD)],
    ['status 403', 'refused', (socket) => socket.send(formatReply(403))],
  ])('%s fails the session with %s', async (_description, expectedError, sendReply) => {
    engine.plugin.replyOverrides[path] = sendReply;

    await engine.connectToPlugin();
    await engine.advanceTimeMs(45_000);

    expect(engine.getSession()).toMatchObject({ state: 'failed', error: expectedError });
  });
});

test('a redirect is not followed', async () => {
  engine.plugin.replyOverrides['/status'] = (socket) => socket.send(REDIRECT);

  await engine.connectToPlugin();

  expect(engine.sockets.history.map((socket) => socket.address)).toEqual([PLUGIN_ADDRESS]);
});

test('an oversized packet is stream loss', async () => {
  await engine.startPlaying();

  engine.plugin.sendToStreams(encodeConstantPacket({ frameCount: 8193 }));

  expect(engine.getSession().state).toBe('reconnecting');
});

test('a truncated packet is stream loss after 3 s', async () => {
  await engine.startPlaying();
  engine.plugin.transport.close();

  engine.plugin.sendToStreams(encodeConstantPacket().subarray(0, 100));
  await engine.advanceTimeMs(3000);

  expect(engine.getSession().state).toBe('reconnecting');
});

test.each([NaN, Infinity])('samples of %d never reach the sink', async (sample) => {
  await engine.startPlaying();

  engine.plugin.sendToStreams(encodeConstantPacket({ sample }));

  expect(engine.sink.getWrittenSamples('right').every(Number.isFinite)).toBe(true);
});

test.each([
  ['continuous audio', false],
  ['audio that flags every packet as a discontinuity', true],
])(
  '%s at ten times real time keeps the queue within 120 ms of the target',
  async (_description, isDiscontinuity) => {
    engine.plugin.replyOverrides['/stream'] = (socket) =>
      sendRepeatedly(socket, STREAM_HEAD, encodeConstantPacket({ isDiscontinuity }), 1);

    await engine.connectToPlugin();
    await engine.advanceTimeMs(5000);

    expect(engine.sink.getDepthMs()).toBeLessThanOrEqual(420);
  },
);
