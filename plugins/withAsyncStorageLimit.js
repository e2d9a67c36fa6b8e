const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** 5,000 worksheets at the largest stored value of 1.8 MB, rounded up. The default is 6. */
const DATABASE_LIMIT_MEGABYTES = 10_240;

/** Lifts the cap on AsyncStorage's database on Android. The file grows only as it is filled. */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MEGABYTES),
    );
    return gradleConfig;
  });
};
