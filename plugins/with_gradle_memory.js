const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

// The lint tasks of a release build can exhaust the 512 MB of metaspace in Expo's template.
module.exports = function withGradleMemory(config) {
  return withGradleProperties(config, modConfig => {
    modConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        'org.gradle.jvmargs',
        '-Xmx4096m -XX:MaxMetaspaceSize=1536m',
      );
    return modConfig;
  });
};
