// Gradle and Xcode run this in every release build.
import {loadProjectEnv} from '@expo/env';
import {parseApiBaseUrl} from '@scrawlback/common/api_base_url.js';

import {PROJECT_ROOT} from './project.js';

loadProjectEnv(PROJECT_ROOT, {mode: 'production', silent: true});

try {
  const apiBaseUrl = parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, {
    isRelease: true,
  });
  console.log(`The release uses the API at ${apiBaseUrl}`);
} catch (error) {
  // Xcode lists a line with this prefix among the build errors.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
