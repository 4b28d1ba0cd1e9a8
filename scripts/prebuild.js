import {
  cpSync,
  readFileSync,
  realpathSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {
  PROJECT_ROOT,
  createTemporaryDirectory,
  runPackageScript,
} from './project.js';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const XCODE_PROJECT_PATH = 'ios/Scrawlback.xcodeproj/project.pbxproj';

// Returns a temporary directory that holds newly generated android/ and ios/. `expo prebuild` runs
// on a copy of its inputs, because it may also rewrite package.json and app.json.
export function generateNativeProjects() {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  runPackageScript('expo/bin/cli', ['prebuild', '--no-install'], {
    cwd: directory,
    // Expo prefers a globally installed sharp-cli, whose images differ from machine to machine.
    env: {EXPO_IMAGE_UTILS_NO_SHARP: '1'},
  });
  rebaseNodeModulesPaths(directory);
  return directory;
}

// The Xcode project refers to package files by their real path, relative to `directory`.
function rebaseNodeModulesPaths(directory) {
  const projectPath = path.join(directory, XCODE_PROJECT_PATH);
  const relativePath = path.relative(
    realpathSync(directory),
    realpathSync(path.join(directory, 'node_modules')),
  );
  writeFileSync(
    projectPath,
    readFileSync(projectPath, 'utf8').replaceAll(relativePath, 'node_modules'),
  );
}
