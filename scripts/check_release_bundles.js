// Exports the release Hermes bundles and fails if they contain development, test or server code.
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {findBundleProblems} from './bundle_sources.js';
import {
  PLATFORMS,
  createTemporaryDirectory,
  reportResult,
  runPackageScript,
} from './project.js';

function readJsonFile(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles() {
  const outputDirectory = createTemporaryDirectory();
  const platformArgs = PLATFORMS.flatMap(platform => ['--platform', platform]);
  runPackageScript(
    'expo/bin/cli',
    [
      'export',
      ...platformArgs,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      // Metro caches the inlined API address under TMPDIR, where a real release would reuse it.
      env: {
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
        TMPDIR: createTemporaryDirectory(),
      },
    },
  );
  return outputDirectory;
}

function checkBundle(outputDirectory, platform) {
  const {fileMetadata} = readJsonFile(
    path.join(outputDirectory, 'metadata.json'),
  );
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const {sources} = readJsonFile(`${bundlePath}.map`);
  console.log(
    `${platform}: ${path.basename(bundlePath)}, ${sources.length} modules, ${statSync(bundlePath).size} bytes`,
  );
  return findBundleProblems(sources).map(
    problem => `The ${platform} bundle ${problem}`,
  );
}

const exportDirectory = exportBundles();
reportResult({
  problems: PLATFORMS.flatMap(platform =>
    checkBundle(exportDirectory, platform),
  ),
  successMessage: 'The release bundles contain no development or test code.',
});
