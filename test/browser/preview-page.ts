import { once } from 'node:events';

import { test as baseTest, expect, type Page } from '@playwright/test';
import { WebSocket } from 'ws';

import { CONTROL_PATH, PREVIEW_URL, RELAY_URL } from '../../dev/relay/relay-protocol';

const ANIMATION_MS = 600;

/** Drives the preview as a user does, and the simulated phone through the hidden control panel. */
class PreviewPage {
  readonly app;
  readonly panel;

  constructor(readonly page: Page) {
    this.app = page.locator('#root');
    this.panel = page.locator('#panel');
  }

  /** Resolves once the plugin has run the command. */
  async sendPluginCommand(name) {
    const webSocket = new WebSocket(RELAY_URL + CONTROL_PATH, {
      origin: new URL(PREVIEW_URL).origin,
    });
    await once(webSocket, 'message');
    webSocket.send(name);
    await once(webSocket, 'message');
    webSocket.close();
  }

  async setDeviceSetting(label, value) {
    await this.panel.getByLabel(label).selectOption(value, { force: true });
  }

  async pressPanelButton(label) {
    await this.panel.getByText(label, { exact: true }).dispatchEvent('click');
  }

  async seedHosts(hostCount) {
    await this.pressPanelButton(hostCount === 1 ? 'Seed 1 host' : `Seed ${hostCount} hosts`);
    await this.expectText('Recent');
  }

  getControl(name, role = 'button') {
    return this.app.getByRole(role, { name, exact: true });
  }

  async pressControl(name, role = 'button') {
    await this.getControl(name, role).click();
  }

  async expectText(text) {
    await expect(
      this.app.getByText(text, { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
  }

  async scanCode() {
    await this.pressControl('Scan QR');
    await this.pressControl('Scan this code');
  }

  async startPlaying() {
    await this.sendPluginCommand('play');
    await this.scanCode();
    await this.expectText('Playing');
  }

  async swipeLeft(rowName) {
    const row = this.getControl(rowName);
    await row.hover();
    const { x, y, height } = await row.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x, y + height / 2, { steps: 6 });
    await this.page.mouse.up();
  }

  async saveScreenshot(name) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(ANIMATION_MS);
    await this.page.screenshot({ path: `screenshots/${width}x${height}/${name}.png` });
  }
}

/** Each test starts from a fresh install and a stopped transport, and fails if an error is logged. */
export const test = baseTest.extend<{ preview: PreviewPage }>({
  async preview({ page }, runTest) {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && errorMessages.push(message.text()),
    );

    const preview = new PreviewPage(page);
    await preview.sendPluginCommand('restart');
    await preview.sendPluginCommand('stop');
    await page.goto(PREVIEW_URL);
    await runTest(preview);

    expect(errorMessages).toEqual([]);
  },
});
