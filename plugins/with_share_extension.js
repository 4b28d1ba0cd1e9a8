const fs = require('node:fs');
const path = require('node:path');

const {IOSConfig, withXcodeProject} = require('expo/config-plugins');

const {replaceRequiredText} = require('./text_replacement');

const TARGET_NAME = 'expo-sharing-extension';
const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

// The iOS share sheet shows this name, which defaults to TARGET_NAME.
function setDisplayName(targetDirectory, displayName) {
  const plistPath = path.join(targetDirectory, 'Info.plist');
  const plist = replaceRequiredText(
    fs.readFileSync(plistPath, 'utf8'),
    /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/,
    `$1${displayName}`,
  );
  fs.writeFileSync(plistPath, plist);
}

// The extension is a separate executable that uses UserDefaults, so it needs its own manifest.
function addPrivacyManifest(targetDirectory, project) {
  fs.copyFileSync(
    path.join(__dirname, 'share_extension.xcprivacy'),
    path.join(targetDirectory, PRIVACY_MANIFEST_NAME),
  );
  const file = project.addFile(
    PRIVACY_MANIFEST_NAME,
    project.findPBXGroupKey({name: TARGET_NAME}),
  );
  file.uuid = project.generateUuid();
  project.addToPbxBuildFileSection(file);
  findResourcesPhase(project).files.push({
    value: file.uuid,
    comment: `${PRIVACY_MANIFEST_NAME} in Resources`,
  });
}

// The xcode package finds a phase by its name. expo-sharing misnames this one, so the package's
// helpers would add the file to the app's target.
function findResourcesPhase(project) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(
    project,
    TARGET_NAME,
  );
  const phasesById = project.hash.project.objects.PBXResourcesBuildPhase;
  return target.buildPhases.map(({value}) => phasesById[value]).find(Boolean);
}

// Completes the target that expo-sharing creates. Mods run in reverse order, so app.json lists this
// plugin before expo-sharing.
module.exports = function withShareExtension(config) {
  return withXcodeProject(config, modConfig => {
    const targetDirectory = path.join(
      modConfig.modRequest.platformProjectRoot,
      TARGET_NAME,
    );
    setDisplayName(targetDirectory, config.name);
    addPrivacyManifest(targetDirectory, modConfig.modResults);
    // Source paths are relative to this empty directory, which Git would not store.
    fs.writeFileSync(path.join(targetDirectory, 'shared/.gitkeep'), '');
    return modConfig;
  });
};
