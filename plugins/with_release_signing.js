const {withAppBuildGradle} = require('expo/config-plugins');

const {replaceRequiredText} = require('./text_replacement');

// Without the properties the configuration is incomplete, so Gradle refuses a release build.
const RELEASE_SIGNING_CONFIG = `
        release {
            if (project.hasProperty('SCRAWLBACK_UPLOAD_STORE_FILE')) {
                storeFile file(SCRAWLBACK_UPLOAD_STORE_FILE)
                storePassword SCRAWLBACK_UPLOAD_STORE_PASSWORD
                keyAlias SCRAWLBACK_UPLOAD_KEY_ALIAS
                keyPassword SCRAWLBACK_UPLOAD_KEY_PASSWORD
            }
        }`;

// Expo's template signs releases with the public debug key.
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, modConfig => {
    const buildScript = replaceRequiredText(
      modConfig.modResults.contents,
      /\/\/ Caution! In production[^}]*?signingConfig signingConfigs\.debug/,
      'signingConfig signingConfigs.release',
    );
    modConfig.modResults.contents = replaceRequiredText(
      buildScript,
      /signingConfigs \{/,
      `$&${RELEASE_SIGNING_CONFIG}`,
    );
    return modConfig;
  });
};
