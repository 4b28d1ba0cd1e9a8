import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.dirname(import.meta.dirname);
export const PLATFORMS = ['android', 'ios'];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

// Runs a Node script of an installed package and returns its standard output. Throws for a
// non-zero exit status.
export function runPackageScript(
  scriptPath,
  args,
  {cwd = PROJECT_ROOT, env} = {},
) {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_ROOT, 'node_modules', scriptPath), ...args],
    {
      cwd,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
}

// The directory is removed when the process exits.
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'scrawlback-'));
  process.on('exit', () => rmSync(directory, {recursive: true, force: true}));
  return directory;
}

export function reportResult({problems, successMessage}) {
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(successMessage);
  }
}
