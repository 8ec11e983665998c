import { test } from '../preview-page';

test('setup guide on first launch', async ({ preview }) => {
  await preview.expectText('Install the desktop plugin');
  await preview.saveScreenshot('guide-first-launch');
});

test('settings without hosts', async ({ preview }) => {
  await preview.pressControl('Done');
  await preview.pressControl('Settings', 'tab');
  await preview.app.getByText('None saved').evaluate((text) => text.scrollIntoView());
  await preview.saveScreenshot('settings-no-hosts');
});

test.describe('with saved hosts', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.seedHosts(4);
    await preview.pressControl('Settings', 'tab');
  });

  test('settings', async ({ preview }) => {
    await preview.app.getByRole('switch').check();
    await preview.saveScreenshot('settings-default');
  });

  test('confirmation dialog', async ({ preview }) => {
    await preview.pressControl(/^Clear recent hosts/);
    await preview.expectText('Clear recent hosts?');
    await preview.saveScreenshot('settings-confirmation');
  });

  test('failed save', async ({ preview }) => {
    await preview.setDeviceSetting('Storage', 'full');
    await preview.pressControl('Safe, 600 ms', 'radio');
    await preview.expectText(/^Couldn't save/);
    await preview.saveScreenshot('settings-save-failed');
  });

  const HELP_SCREENS = [
    { title: 'Setup guide', text: 'Pair this phone', name: 'guide-from-settings' },
    { title: 'Compatibility', text: 'Pro Tools', name: 'compatibility' },
    { title: 'About', text: 'No account', name: 'about' },
  ];

  for (const { title, text, name } of HELP_SCREENS) {
    test(title, async ({ preview }) => {
      await preview.pressControl(title);
      await preview.expectText(text);
      await preview.saveScreenshot(name);
    });
  }
});
