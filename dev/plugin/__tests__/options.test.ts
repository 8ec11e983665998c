import { parsePluginOptions } from '../options';

test('by default the transport runs and typed pairing is admitted', () => {
  expect(parsePluginOptions([])).toMatchObject({
    isTransportStopped: false,
    isTokenRequired: false,
  });
});

test('reads every option', () => {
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
