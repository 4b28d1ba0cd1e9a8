// Fails if android/ or ios/ differ from what the config generates, or if autolinking or codegen fails.
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';

import {generateNativeProjects} from './prebuild.js';
import {
  PLATFORMS,
  PROJECT_ROOT,
  createTemporaryDirectory,
  reportResult,
  runPackageScript,
} from './project.js';
import {compareProjectFiles} from './project_comparison.js';

const AUTOLINKING_SCRIPT = 'expo/bin/autolinking';
const CODEGEN_SCRIPT = 'react-native/scripts/generate-codegen-artifacts.js';

// Reads the files that Git does not ignore, so build output never counts as a difference.
function readProjectFiles(root, platform) {
  const filePaths = execFileSync(
    'git',
    [
      '--work-tree',
      root,
      'ls-files',
      '-z',
      '--cached',
      '--others',
      '--exclude-standard',
      platform,
    ],
    {cwd: PROJECT_ROOT, encoding: 'utf8'},
  ).split('\0');
  return new Map(
    filePaths
      .filter(filePath => filePath && existsSync(path.join(root, filePath)))
      .map(filePath => [filePath, readFileSync(path.join(root, filePath))]),
  );
}

function findProjectDifferences(generatedRoot, platform) {
  return compareProjectFiles({
    actualFiles: readProjectFiles(PROJECT_ROOT, platform),
    generatedFiles: readProjectFiles(generatedRoot, platform),
  }).map(
    difference => `${difference}; run node scripts/update_native_projects.js`,
  );
}

function runAutolinking(command, platform) {
  return JSON.parse(
    runPackageScript(AUTOLINKING_SCRIPT, [
      command,
      '--platform',
      platform,
      '--json',
    ]),
  );
}

// The local modules, and the dependencies that have a Gradle project or a podspec.
function listNativePackageNames(platform) {
  const {dependencies} = JSON.parse(
    readFileSync(path.join(PROJECT_ROOT, 'package.json'), 'utf8'),
  );
  const localModuleNames = readdirSync(path.join(PROJECT_ROOT, 'modules'));
  return [
    ...localModuleNames.filter(name =>
      hasNativeCode(path.join(PROJECT_ROOT, 'modules', name), platform),
    ),
    ...Object.keys(dependencies).filter(name =>
      hasNativeCode(path.join(PROJECT_ROOT, 'node_modules', name), platform),
    ),
  ];
}

function hasNativeCode(packageDirectory, platform) {
  const buildFilePattern =
    platform === 'ios' ? /\.podspec$/ : /^build\.gradle(\.kts)?$/;
  return [packageDirectory, path.join(packageDirectory, platform)]
    .filter(
      directory => existsSync(directory) && statSync(directory).isDirectory(),
    )
    .some(directory =>
      readdirSync(directory).some(name => buildFilePattern.test(name)),
    );
}

function findAutolinkingProblems(platform) {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const linkedNames = [
    'react-native',
    ...runAutolinking('resolve', expoPlatform).modules.map(
      ({packageName}) => packageName,
    ),
    ...Object.keys(
      runAutolinking('react-native-config', platform).dependencies,
    ),
  ];
  const unlinkedNames = listNativePackageNames(platform).filter(
    name => !linkedNames.includes(name),
  );
  const {duplicates} = runAutolinking('verify', platform);
  return [
    ...unlinkedNames.map(name => `${name} is not linked on ${platform}`),
    ...duplicates.map(({name}) => `${name} is installed more than once`),
  ];
}

// Throws on failure. Codegen also writes next to the project, so it runs on the generated copy.
function runCodegen(generatedRoot, platform) {
  runPackageScript(
    CODEGEN_SCRIPT,
    [
      '--path',
      generatedRoot,
      '--targetPlatform',
      platform,
      '--outputPath',
      createTemporaryDirectory(),
    ],
    {cwd: generatedRoot},
  );
}

function checkNativeProjects() {
  const generatedRoot = generateNativeProjects();
  const problems = [];
  for (const platform of PLATFORMS) {
    runCodegen(generatedRoot, platform);
    problems.push(
      ...findProjectDifferences(generatedRoot, platform),
      ...findAutolinkingProblems(platform),
    );
  }
  reportResult({
    problems,
    successMessage:
      'android/ and ios/ match the config; autolinking and codegen succeed.',
  });
}

checkNativeProjects();
