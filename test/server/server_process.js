import {spawn} from 'node:child_process';
import {once} from 'node:events';

const LISTENING_PATTERN = /Server listening at (http:[^"]+)"/;

export function createServerEnvironment({databaseUrl, mediaDirectory}) {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    TOKEN_SECRET: 'test-token-secret-0123456789abcdef',
    YOUTUBE_API_KEY: 'test-youtube-key',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

// Resolves once the server listens. Rejects with its output if it exits first.
export async function startServerProcess(
  environment,
  scriptPath = 'server/index.js',
) {
  const child = spawn(process.execPath, [scriptPath], {env: environment});
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
    });
  }

  const baseUrl = await new Promise((resolve, reject) => {
    child.stdout.on('data', function checkOutput() {
      const match = LISTENING_PATTERN.exec(output);
      if (match) {
        child.stdout.off('data', checkOutput);
        resolve(match[1]);
      }
    });
    exitCodePromise.then(exitCode =>
      reject(new Error(`Exit code ${exitCode}: ${output}`)),
    );
  });

  return {
    baseUrl,
    getOutput: () => output,
    // Resolves to the exit code.
    stopServer(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCodePromise;
    },
  };
}
