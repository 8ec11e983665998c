import { formatReply, PLUGIN_ADDRESS } from '@test/fakes/fake-plugin';
import { FakeScheduler } from '@test/fakes/fake-scheduler';
import { FakeSockets } from '@test/fakes/fake-sockets';

import { StatusClient } from '../status-client';

function formatBody(overrides = {}) {
  return JSON.stringify({ v: 1, sampleRate: 44100, channels: 2, ...overrides });
}

const VALID_REPLY = formatReply(200, formatBody());

/** Returns a client whose first request has been sent, after a TCP handshake of 100 ms. */
function sendRequest(sessionToken = 'abc') {
  const scheduler = new FakeScheduler();
  const sockets = new FakeSockets(scheduler);
  const client = new StatusClient({ scheduler, sockets }, { ...PLUGIN_ADDRESS, sessionToken });
  const handlers = { onSuccess: jest.fn(), onFailure: jest.fn() };
  client.requestStatus(handlers);
  scheduler.advanceTimeMsSync(100);
  const [socket] = sockets.history;
  socket.accept();
  return { client, handlers, scheduler, socket, sockets };
}

describe('the request', () => {
  test('carries the token', () => {
    expect(sendRequest('abc').socket.writtenTexts).toEqual([
      'GET /status HTTP/1.1\r\nHost: 192.168.1.20:47810\r\nAuthorization: Bearer abc\r\n\r\n',
    ]);
  });

  test('has no Authorization header without a token', () => {
    expect(sendRequest(null).socket.writtenTexts[0]).not.toContain('Authorization');
  });

  test('carries the token that an earlier reply issued', () => {
    const { client, handlers, socket } = sendRequest(null);
    socket.send(formatReply(200, formatBody({ token: 'issued' })));

    client.requestStatus(handlers);

    expect(socket.writtenTexts[1]).toContain('Authorization: Bearer issued\r\n');
  });

  test('is not sent while another is in flight', () => {
    const { client, handlers, sockets } = sendRequest();

    client.requestStatus(handlers);

    expect(sockets.getRequests('/status')).toHaveLength(1);
  });
});

describe('a valid reply', () => {
  test.each([
    ['in one chunk', [VALID_REPLY]],
    ['a byte at a time', [...VALID_REPLY]],
    [
      'with chunked encoding',
      [
        'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n',
        `27\r\n${formatBody()}\r\n0\r\n\r\n`,
      ],
    ],
    ['delimited by the end of the connection', [`HTTP/1.0 200 OK\r\n\r\n${formatBody()}`]],
  ])('is read %s', (_description, chunks) => {
    const { handlers, socket } = sendRequest();

    chunks.forEach((chunk) => socket.send(chunk));
    socket.end();

    expect(handlers.onSuccess.mock.calls).toEqual([
      [{ sampleRate: 44100, sessionToken: 'abc', roundTripMs: 0 }],
    ]);
  });

  test('gives a round trip that excludes the handshake', () => {
    const { handlers, scheduler, socket } = sendRequest();

    scheduler.advanceTimeMsSync(12);
    socket.send(VALID_REPLY);

    expect(handlers.onSuccess).toHaveBeenCalledWith(expect.objectContaining({ roundTripMs: 12 }));
  });
});

describe('a failure', () => {
  test.each([
    ['status 401', 'refused', formatReply(401)],
    ['status 403', 'refused', formatReply(403)],
    ['another version', 'bad_version', formatReply(200, '{"v":2}')],
    ['96 kHz', 'bad_version', formatReply(200, formatBody({ sampleRate: 96000 }))],
    ['six channels', 'bad_version', formatReply(200, formatBody({ channels: 6 }))],
    ['status 500', 'unreachable', formatReply(500)],
    ['a web page', 'unreachable', formatReply(200, '<html></html>')],
    ['another protocol', 'unreachable', 'SSH-2.0-OpenSSH\r\n'],
    ['a token with a line break', 'unreachable', formatReply(200, formatBody({ token: 'a\r\nb' }))],
    [
      'a reply over 16 KiB',
      'unreachable',
      formatReply(200, formatBody({ padding: 'a'.repeat(16384) })),
    ],
  ])('by %s is %s', (_description, expectedError, reply) => {
    const { handlers, socket } = sendRequest();

    socket.send(reply);

    expect(handlers.onFailure.mock.calls).toEqual([[expectedError]]);
  });

  test('by an incomplete reply after 3 s is timeout', () => {
    const { handlers, scheduler, socket } = sendRequest();

    socket.send(VALID_REPLY.slice(0, -1));
    scheduler.advanceTimeMsSync(2900);

    expect(handlers.onFailure.mock.calls).toEqual([['timeout']]);
  });
});

test.each([
  ['a success', 1, [VALID_REPLY]],
  ['a failure', 2, [formatReply(500)]],
  ['unrequested bytes', 2, [VALID_REPLY, 'extra']],
])('after %s, two requests use %d sockets', (_description, expectedSocketCount, chunks) => {
  const { client, handlers, socket, sockets } = sendRequest();
  chunks.forEach((chunk) => socket.send(chunk));

  client.requestStatus(handlers);

  expect(sockets.history).toHaveLength(expectedSocketCount);
});
