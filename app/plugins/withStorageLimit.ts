import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage on Android stops at 6 MB unless told otherwise. */
const withStorageLimit: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });

export default withStorageLimit;
