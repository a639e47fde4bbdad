const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const MEGABYTES = 100;

/** Raises Android's limit on AsyncStorage from 6 MB. Expo Go keeps its own limit. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MEGABYTES),
    ),
  }));
};
