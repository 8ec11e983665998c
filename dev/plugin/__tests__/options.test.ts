import { parsePluginOptions } from '../options';

test('by default the transport runs', () => {
  expect(parsePluginOptions([]).isTransportStopped).toBe(false);
});

test('by default typed pairing is admitted', () => {
  expect(parsePluginOptions([]).isTokenRequired).toBe(false);
});

test('names a --wav-file that does not exist', () => {
  expect(() => parsePluginOptions(['--wav-file', 'missing.wav'])).toThrow('missing.wav');
});

test('reads the network and transport options', () => {
  const args =
    '--bind-address 127.0.0.1 --port 5000 --token abc --require-token --transport-stopped';

  expect(parsePluginOptions(args.split(' '))).toMatchObject({
    bindAddress: '127.0.0.1',
    port: 5000,
    token: 'abc',
    isTokenRequired: true,
    isTransportStopped: true,
  });
});

test.each([
  ['--port', '80'],
  ['--bind-address', 'studio.local'],
  ['--token', 'two words'],
])('names %s when its value is %j', (option, value) => {
  expect(() => parsePluginOptions([option, value])).toThrow(option);
});
