import { act, screen } from '@testing-library/react-native';

import { createSampleHosts } from '@dev/sample-hosts';

import { PLUGIN_ADDRESS, PLUGIN_TOKEN } from '../fakes/fake-plugin';
import { createStorage, renderApp } from '../support/render-app';
import { advanceTimeMs, PAIRING_CODE, scanCode, startPlaying } from '../support/user-actions';

function scanAlteredCode(overrides) {
  return scanCode(JSON.stringify({ ...JSON.parse(PAIRING_CODE), ...overrides }));
}

test('a session with a reconnect dials only the paired computer', async () => {
  const { plugin, sockets } = await renderApp(createStorage({ hosts: createSampleHosts(3) }));

  await startPlaying(plugin);
  act(() => plugin.kill());
  await advanceTimeMs(4000);

  expect(new Set(sockets.history.map(({ address }) => `${address.ip}:${address.port}`))).toEqual(
    new Set([`${PLUGIN_ADDRESS.ip}:${PLUGIN_ADDRESS.port}`]),
  );
});

test.each([
  ['a public address', { host: '203.0.113.7' }],
  ['a host name', { host: 'example.com' }],
  ['a header in its token', { token: 'abc\r\nX-Injected: 1' }],
  ['a header in its address', { host: '192.168.1.20\r\nX-Injected: 1' }],
])('a code with %s dials nothing', async (_description, overrides) => {
  const { sockets } = await renderApp();

  await scanAlteredCode(overrides);

  expect(sockets.history).toEqual([]);
});

test("a code's name never reaches the socket", async () => {
  const { sockets } = await renderApp();

  await scanAlteredCode({ name: 'Mac\r\nX-Injected: 1' });

  const cleanRequest = expect.not.stringContaining('X-Injected');
  expect(sockets.history.flatMap((socket) => socket.writtenTexts)).toEqual([
    cleanRequest,
    cleanRequest,
  ]);
});

test('a refused token is not displayed', async () => {
  const { plugin } = await renderApp();
  plugin.settings.token = 'new-token';

  await scanCode();

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(
    screen.queryByText(PLUGIN_TOKEN, { exact: false, includeHiddenElements: true }),
  ).toBeNull();
});
