import { expect } from '@playwright/test';

import { test } from '../preview-page';

const LONG_PRESS_MS = 800;

test('empty', async ({ preview }) => {
  await preview.pressControl('Done');
  await preview.expectText('No computers yet.');
  await preview.saveScreenshot('home-empty');
});

test('Wi-Fi banner', async ({ preview }) => {
  await preview.pressControl('Done');
  await preview.setDeviceSetting('Wi-Fi', 'off');
  await preview.expectText('Connect to the same Wi-Fi as your computer.');
  await preview.saveScreenshot('home-no-wifi');
});

test('one host', async ({ preview }) => {
  await preview.seedHosts(1);
  await preview.saveScreenshot('home-one-host');
});

test('ten hosts', async ({ preview }) => {
  await preview.seedHosts(10);
  await preview.saveScreenshot('home-ten-hosts');
});

test('40-character name', async ({ preview }) => {
  await preview.seedHosts(10);
  await preview
    .getControl(/^Control room B/)
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await preview.saveScreenshot('home-long-name');
});

test('swiped row', async ({ preview }) => {
  await preview.seedHosts(4);
  await preview.swipeLeft(/^MacBook Pro/);
  await expect(preview.getControl('Forget')).toBeVisible();
  await preview.saveScreenshot('home-swiped');
});

test('long-press menu', async ({ preview }) => {
  await preview.seedHosts(4);
  await preview.getControl(/^MacBook Pro/).click({ delay: LONG_PRESS_MS });
  await preview.expectText('Rename');
  await preview.saveScreenshot('home-menu');
});

test('rename', async ({ preview }) => {
  await preview.seedHosts(1);
  await preview.getControl(/^Studio Mac/).click({ delay: LONG_PRESS_MS });
  await preview.pressControl('Rename', 'menuitem');
  await preview.expectText('Save');
  await preview.saveScreenshot('manual-rename');
});
