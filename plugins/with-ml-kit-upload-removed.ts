import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

function createRemovalRule(name: string): {
  $: { 'android:name': string; 'tools:node': 'remove' };
} {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

/**
 * expo-camera scans with ML Kit on Android, which uploads usage data through Google's data
 * transport. These rules remove that transport's entry points from the merged manifest.
 */
const withMlKitUploadRemoved: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []),
      createRemovalRule(`${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`),
      createRemovalRule(`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`),
    ];
    application.receiver = [
      ...(application.receiver ?? []),
      createRemovalRule(
        `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
      ),
    ];
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      createRemovalRule('com.google.mlkit.vision.DEPENDENCIES'),
    ];
    return manifestConfig;
  });

export default withMlKitUploadRemoved;
