import { expect } from '@playwright/test';

import { test } from './preview-page';

test('a scan leads to Waiting, then to Playing with a moving meter', async ({ preview }) => {
  const meter = preview.app.getByTestId('meter-L');
  const meterPaths = new Set();

  await preview.scanCode();
  await preview.expectText('Waiting for audio');
  await preview.sendPluginCommand('play');

  await preview.expectText('Playing');
  await expect
    .poll(async () => meterPaths.add(await meter.getAttribute('d')).size, { intervals: [100] })
    .toBeGreaterThan(4);
});

test('a killed plugin leads to Reconnecting, and its restart back to Playing', async ({
  preview,
}) => {
  await preview.startPlaying();

  await preview.sendPluginCommand('kill');
  await preview.expectText('Reconnecting');
  await preview.sendPluginCommand('restart');

  await preview.expectText('Playing');
});

test('a pasted address connects, and is listed after a relaunch', async ({ preview, page }) => {
  await preview.pressControl('Enter manually');
  await preview.app.getByLabel('IP address').fill('http://192.168.1.20:47810/');
  await preview.app.getByLabel('Name (optional)').fill('Mix room');
  await preview.pressControl('Connect');
  await preview.expectText('Waiting for audio');

  await page.reload();

  await expect(preview.getControl('Mix room, 192.168.1.20:47810, Just now')).toBeVisible();
});

test('typing a colon after the IP address continues in the port field', async ({
  preview,
  page,
}) => {
  await preview.pressControl('Enter manually');
  await preview.app.getByLabel('IP address').focus();

  await page.keyboard.type('192.168.1.20:47810');

  await expect(preview.app.getByLabel('IP address')).toHaveValue('192.168.1.20');
  await expect(preview.app.getByLabel('Port')).toHaveValue('47810');
});

test('a swipe and Forget remove a host', async ({ preview }) => {
  await preview.seedHosts(1);

  await preview.swipeLeft(/^Studio Mac/);
  await preview.pressControl('Forget');

  await preview.expectText('No computers yet.');
});

test('the last host can be scrolled clear of the session bar', async ({ preview, page }) => {
  await preview.seedHosts(10);
  await preview.startPlaying();
  await preview.pressControl('Back');

  await preview.getControl(/^MacBook Pro/).hover();
  await page.mouse.wheel(0, 2000);

  await expect(async () => {
    const row = await preview.getControl(/^Mac mini/).boundingBox();
    const sessionBar = await preview.getControl(/^Open player/).boundingBox();
    expect(row.y + row.height).toBeLessThan(sessionBar.y);
  }).toPass();
});

test('Reduce Motion stops the sweep', async ({ preview, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await preview.startPlaying();
  await preview.sendPluginCommand('kill');
  await preview.expectText('Attempt 2 of 5');
  const sweep = preview.app.getByTestId('ring-sweep');
  const initialStyle = await sweep.getAttribute('style');

  await preview.expectText('Attempt 3 of 5');

  expect(await sweep.getAttribute('style')).toBe(initialStyle);
});
