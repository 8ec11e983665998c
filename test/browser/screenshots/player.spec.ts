import { test } from '../preview-page';

/** Saves Player, then Home with the session bar in the same state. */
async function saveSessionScreenshots(preview, stateName) {
  await preview.saveScreenshot(`player-${stateName}`);
  await preview.pressControl('Back');
  await preview.saveScreenshot(`home-session-${stateName}`);
}

test.beforeEach(({ preview }) => preview.seedHosts(4));

test('connecting', async ({ preview }) => {
  await preview.setDeviceSetting('Link', 'unresponsive');
  await preview.scanCode();
  await preview.expectText('Connecting');
  await saveSessionScreenshots(preview, 'connecting');
});

test('waiting', async ({ preview }) => {
  await preview.scanCode();
  await preview.expectText('Waiting for audio');
  await saveSessionScreenshots(preview, 'waiting');
});

test('playing', async ({ preview }) => {
  await preview.startPlaying();
  await preview.expectText('−4.0');
  await saveSessionScreenshots(preview, 'playing');
});

test('muted', async ({ preview }) => {
  await preview.startPlaying();
  await preview.pressControl('Mute');
  await preview.expectText('Muted');
  await saveSessionScreenshots(preview, 'muted');
});

test('above 0 dBFS', async ({ preview }) => {
  await preview.sendPluginCommand('clip');
  await preview.startPlaying();
  await preview.expectText('+0.4');
  await preview.saveScreenshot('player-clipping');
});

test('dropouts', async ({ preview }) => {
  await preview.startPlaying();
  await preview.pressControl('Low, 150 ms', 'radio');
  await preview.setDeviceSetting('Link', 'stalling');
  await preview.expectText(/dropouts · try Normal/);
  await preview.saveScreenshot('player-dropouts');
});

test('reconnecting', async ({ preview }) => {
  await preview.startPlaying();
  await preview.sendPluginCommand('kill');
  await preview.expectText('Attempt 2 of 5');
  await saveSessionScreenshots(preview, 'reconnecting');
});

test('interrupted', async ({ preview }) => {
  await preview.startPlaying();
  await preview.pressPanelButton('Start a phone call');
  await preview.expectText('Resume');
  await saveSessionScreenshots(preview, 'interrupted');
});

const FAILURES = [
  { name: 'no-wifi', arrange: (preview) => preview.setDeviceSetting('Wi-Fi', 'off') },
  { name: 'permission', arrange: (preview) => preview.setDeviceSetting('Local network', 'denied') },
  { name: 'unreachable', arrange: (preview) => preview.sendPluginCommand('kill') },
  { name: 'timeout', arrange: (preview) => preview.setDeviceSetting('Link', 'unresponsive') },
  { name: 'refused', arrange: (preview) => preview.sendPluginCommand('new-token') },
  { name: 'version', arrange: (preview) => preview.sendPluginCommand('new-version') },
];

for (const { name, arrange } of FAILURES) {
  test(`failed: ${name}`, async ({ preview }) => {
    await preview.startPlaying();
    await preview.pressControl('Disconnect');
    await arrange(preview);
    await preview.pressControl(/^Studio Mac/);
    await preview.expectText('Failed');
    await saveSessionScreenshots(preview, `failed-${name}`);
  });
}
