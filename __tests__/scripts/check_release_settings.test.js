import {spawnSync} from 'node:child_process';

function runCheck(apiUrl) {
  return spawnSync(
    process.execPath,
    [require.resolve('../../scripts/check_release_settings.js')],
    {
      env: {EXPO_PUBLIC_API_URL: apiUrl},
      encoding: 'utf8',
    },
  );
}

it('passes for an HTTPS address', () => {
  expect(runCheck('https://api.example.com').status).toBe(0);
});

it('fails the build and names the setting for an HTTP address', () => {
  expect(runCheck('http://api.example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(
      /^error: EXPO_PUBLIC_API_URL .* must use HTTPS/,
    ),
  });
});
