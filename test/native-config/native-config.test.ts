/** The Info.plist and AndroidManifest.xml that Expo generates from app.json and its plugins. */
import { execFileSync } from 'node:child_process';

import { colors } from '@/theme/tokens';

let android;
let application;
let infoPlist;

function getNames(elements, { isRemoved }) {
  return elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'])
    .sort();
}

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
  const { modResults } = JSON.parse(execFileSync(process.execPath, args, { env }))._internal;
  android = modResults.android;
  application = android.manifest.manifest.application[0];
  infoPlist = modResults.ios.infoPlist;
});

describe('iOS', () => {
  test('audio is the only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test("the usage descriptions are the app's own", () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('scan the pairing code'),
      NSLocalNetworkUsageDescription: expect.stringContaining('play your mix over Wi-Fi'),
      NSMicrophoneUsageDescription: expect.stringContaining('never records'),
    });
  });

  test('the app is portrait only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('the app is dark', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });
});

describe('Android', () => {
  test.each([
    [
      'requested',
      false,
      [
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'CHANGE_NETWORK_STATE',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        'INTERNET',
        'VIBRATE',
      ],
    ],
    [
      'blocked',
      true,
      ['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'],
    ],
  ])('the list of %s permissions is exact', (_description, isRemoved, expectedNames) => {
    expect(getNames(android.manifest.manifest['uses-permission'], { isRemoved })).toEqual(
      expectedNames.map((name) => `android.permission.${name}`),
    );
  });

  test('the audio service is a media playback service', () => {
    expect(application.service.map(({ $ }) => $)).toContainEqual(
      expect.objectContaining({
        'android:name': 'com.swmansion.audioapi.system.CentralizedForegroundService',
        'android:foregroundServiceType': 'mediaPlayback',
      }),
    );
  });

  test("ML Kit's known upload path is removed", () => {
    const elements = [...application.service, ...application.receiver, ...application['meta-data']];

    expect(getNames(elements, { isRemoved: true })).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
      'com.google.mlkit.vision.DEPENDENCIES',
    ]);
  });

  test('backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('the app is portrait only', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test.each(['splashscreen_background', 'activityBackground'])(
    "%s is the app's dark background",
    (name) => {
      expect(android.colors.resources.color).toContainEqual({ $: { name }, _: colors.background });
    },
  );

  test.each(['disableAudioapiFFmpeg', 'disableAudioapiStaticExternalLibs'])(
    '%s keeps the build from downloading binaries',
    (key) => {
      expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: 'true' });
    },
  );
});
