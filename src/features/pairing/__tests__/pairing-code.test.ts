import * as fc from 'fast-check';

import { parsePairingCode } from '../pairing-code';

const PAYLOAD = { v: 1, host: '192.168.1.20', port: 47810, name: 'Studio Mac', token: 'abc' };

function parsePayload(overrides) {
  return parsePairingCode(JSON.stringify({ ...PAYLOAD, ...overrides }));
}

test('returns the payload without unknown keys', () => {
  expect(parsePayload({ extra: true })).toEqual({ ok: true, payload: PAYLOAD });
});

test.each(['10.0.0.1', '172.16.0.1', '172.31.255.254'])(
  'accepts the private address %s',
  (host) => {
    expect(parsePayload({ host }).ok).toBe(true);
  },
);

test('removes leading zeros that a socket would read as a public octal address', () => {
  expect(parsePayload({ host: '010.8.8.8' }).payload.host).toBe('10.8.8.8');
});

test('reports another numeric version whatever else the code holds', () => {
  expect(parsePairingCode('{"v":2}')).toEqual({ ok: false, error: 'bad_version' });
});

test.each([
  { v: '1' },
  { host: '8.8.8.8' },
  { host: '127.0.0.1' },
  { host: '172.15.0.1' },
  { host: '172.32.0.1' },
  { host: '10.0.0.1.example.com' },
  { host: 7 },
  { port: 80 },
  { port: 47810.5 },
  { port: '47810' },
  { token: '' },
  { token: 'two words' },
  { token: 'abc\n' },
  { token: null },
])('rejects a code with %j', (overrides) => {
  expect(parsePayload(overrides)).toEqual({ ok: false, error: 'invalid_code' });
});

test('rejects a token of more than 256 characters', () => {
  expect(parsePayload({ token: 'a'.repeat(257) }).ok).toBe(false);
});

test.each([
  ['is trimmed to one line', '  Studio\nMac ', 'Studio Mac'],
  ['defaults to the address', ' ', '192.168.1.20:47810'],
  ['is truncated to 40 characters', 'a'.repeat(50), 'a'.repeat(40)],
  ['keeps a final emoji whole', `${'a'.repeat(39)}🎹b`, `${'a'.repeat(39)}🎹`],
  ['drops a joined emoji that does not fit', `${'a'.repeat(38)}👩‍🎤`, 'a'.repeat(38)],
])('the name %s', (_description, name, expectedName) => {
  expect(parsePayload({ name }).payload.name).toBe(expectedName);
});

test('rejects arbitrary text and JSON without throwing', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (text) => !parsePairingCode(text).ok),
    { seed: 1 },
  );
});
