const {withAppBuildGradle, withXcodeProject} = require('expo/config-plugins');

const CHECK_SCRIPT = 'scripts/check_release_settings.js';

const GRADLE_TASK = `
def checkReleaseSettings = tasks.register('checkReleaseSettings', Exec) {
    workingDir rootDir.parentFile
    commandLine 'node', '${CHECK_SCRIPT}'
}
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    dependsOn checkReleaseSettings
}
`;

// The .xcode.env files define NODE_BINARY, as they do for React Native's own build phases.
const XCODE_SCRIPT = [
  'if [ "$CONFIGURATION" = Debug ]; then exit 0; fi',
  '. "$SRCROOT/.xcode.env"',
  'if [ -f "$SRCROOT/.xcode.env.local" ]; then . "$SRCROOT/.xcode.env.local"; fi',
  `"$NODE_BINARY" "$SRCROOT/../${CHECK_SCRIPT}"`,
].join('\\n');

function withGradleTask(config) {
  return withAppBuildGradle(config, modConfig => {
    modConfig.modResults.contents += GRADLE_TASK;
    return modConfig;
  });
}

function withXcodeBuildPhase(config) {
  return withXcodeProject(config, modConfig => {
    const project = modConfig.modResults;
    project.addBuildPhase(
      [],
      'PBXShellScriptBuildPhase',
      'Check release settings',
      project.getFirstTarget().uuid,
      {
        shellPath: '/bin/sh',
        shellScript: XCODE_SCRIPT,
      },
    );
    return modConfig;
  });
}

// Fails a release build, instead of the app at launch, when the API address is missing or not HTTPS.
module.exports = function withReleaseSettingsCheck(config) {
  return withXcodeBuildPhase(withGradleTask(config));
};
