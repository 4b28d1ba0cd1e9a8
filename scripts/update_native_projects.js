// Replaces android/ and ios/ with what app.json and plugins/ generate.
import {cpSync, rmSync} from 'node:fs';
import path from 'node:path';

import {generateNativeProjects} from './prebuild.js';
import {PLATFORMS, PROJECT_ROOT} from './project.js';

const generatedRoot = generateNativeProjects();

for (const platform of PLATFORMS) {
  const destination = path.join(PROJECT_ROOT, platform);
  rmSync(destination, {recursive: true, force: true});
  cpSync(path.join(generatedRoot, platform), destination, {recursive: true});
}
