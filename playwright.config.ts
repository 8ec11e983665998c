import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/chromium';
import { LOOPBACK_IP } from './dev/plugin/pairing';
import { PREVIEW_URL } from './dev/relay/relay-protocol';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig({
  testDir: 'test/browser',
  // All tests share one stand-in plugin.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromiumPath() }, viewport: REGULAR_PHONE },
  projects: [
    { name: 'journeys', testMatch: 'journeys.spec.ts' },
    ...[REGULAR_PHONE, SMALL_PHONE].map((viewport) => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testMatch: 'screenshots/*.spec.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: {
    command: `npm run dev -- --bind-address ${LOOPBACK_IP}`,
    // Waiting for the bundle keeps its build time out of the first test.
    url: new URL('/dev/preview/index.bundle?platform=web&dev=true', PREVIEW_URL).href,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
