import { type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const VERSION_CONDITION = 'Build.VERSION.SDK_INT <= Build.VERSION_CODES.R';

/**
 * From Android 12, Back on the first screen finishes an activity that the launcher did not start,
 * which would end the stream. Expo's template moves the task to the background only on earlier
 * versions. This makes it do so on all of them.
 */
const withBackToBackground: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    modResults.contents = modResults.contents.replace(VERSION_CONDITION, 'isTaskRoot');
    return activityConfig;
  });

export default withBackToBackground;
