import { expect } from '@playwright/test';

import { test } from '../preview-page';

const CAMERA_TITLES = {
  prompting: 'Allow camera access',
  granted: 'Point at the plugin window',
  denied: 'Camera access is off',
  unavailable: "The camera didn't start",
};

for (const [cameraState, title] of Object.entries(CAMERA_TITLES)) {
  test(`scanner: camera ${cameraState}`, async ({ preview }) => {
    await preview.setDeviceSetting('Camera', cameraState);
    await preview.pressControl('Scan QR');
    await preview.expectText(title);
    await preview.saveScreenshot(`scanner-${cameraState}`);
  });
}

const TOASTS = { invalid: 'Not a pairing code', 'other version': 'Update the app or the plugin.' };

for (const [codeType, message] of Object.entries(TOASTS)) {
  test(`scanner: ${codeType} code`, async ({ preview }) => {
    await preview.setDeviceSetting('Code in view', codeType);
    await preview.scanCode();
    await preview.expectText(message);
    await preview.saveScreenshot(`scanner-toast-${codeType.replace(' ', '-')}`);
  });
}

const TYPED_ADDRESSES = {
  empty: '',
  valid: '192.168.100.200:47810',
  'invalid-ip': '192.168.1.300:47810',
  'invalid-port': '192.168.1.20:80',
};

for (const [name, text] of Object.entries(TYPED_ADDRESSES)) {
  test(`manual entry: ${name}`, async ({ preview }) => {
    await preview.pressControl('Enter manually');
    await preview.app.getByLabel('IP address').fill(text);
    await expect(preview.getControl('Connect')).toBeEnabled({ enabled: name === 'valid' });
    await preview.saveScreenshot(`manual-${name}`);
  });
}
