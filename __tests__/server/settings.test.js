import {readSettings, serverSettingsSchema} from '../../server/settings.js';
import {
  createServerEnvironment,
  startServerProcess,
} from '../../test/server/server_process.js';

const ENVIRONMENT = createServerEnvironment({
  databaseUrl: 'postgres://localhost/scrawlback',
  mediaDirectory: '/media',
});

function readServerSettings(overrides) {
  return readSettings(serverSettingsSchema, {...ENVIRONMENT, ...overrides});
}

describe('server settings', () => {
  it('stops the server with the name of every missing variable', async () => {
    await expect(startServerProcess({})).rejects.toThrow(
      'Exit code 1: The server cannot start: DATABASE_URL is not set; TOKEN_SECRET is not set; MEDIA_DIRECTORY is not set; YOUTUBE_API_KEY is not set',
    );
  });

  it.each([
    ['YOUTUBE_API_KEY', '  ', 'is not set'],
    ['TOKEN_SECRET', 'short', 'must have at least 32 characters'],
    ['DATABASE_URL', 'localhost', 'must start with postgres://'],
    ['PORT', 'http', 'must be an integer from 0 to 65535'],
    ['TRUSTED_PROXIES', 'true', 'must list IP addresses'],
    ['LOG_LEVEL', 'verbose', 'must be debug, info'],
  ])('explains why %s="%s" is invalid', (name, value, problem) => {
    expect(() => readServerSettings({[name]: value})).toThrow(
      `${name} ${problem}`,
    );
  });

  it('reads a list of trusted proxies', () => {
    const settings = readServerSettings({
      TRUSTED_PROXIES: ' 10.0.0.0/8, loopback ',
    });

    expect(settings.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', 'loopback']);
  });
});
