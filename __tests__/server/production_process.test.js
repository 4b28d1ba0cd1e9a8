import {normalizeCode} from '@scrawlback/common/invite_code.js';
import {
  createApiClient,
  signUpUser,
  TEST_PASSWORD,
} from '../../test/server/api_client.js';
import {
  describeWithPostgres,
  expectError,
} from '../../test/server/api_suite.js';
import {prepareDeployment} from '../../test/server/deployment.js';
import {startFakeYouTube} from '../../test/server/fake_youtube.js';
import {createPdf} from '../../test/server/files.js';
import {runQuery} from '../../test/server/temporary_database.js';
import {waitUntil} from '../../test/server/wait_until.js';

function sendWrongLogin({baseUrl}, address) {
  return createApiClient(baseUrl).sendRequest(
    'POST /auth/login',
    {email: 'unknown@example.com', password: 'wrong'},
    {'x-forwarded-for': address},
  );
}

describeWithPostgres('the production server', () => {
  const deployment = prepareDeployment();

  it('keeps sessions, posts and media after it is killed', async () => {
    const server = await deployment.startServer();
    const user = await signUpUser(server.baseUrl);
    const classroom = await user.createClassroom();
    const upload = await user.uploadFile(createPdf());
    const post = await user.createPost(classroom, {attachments: [upload]});

    await server.stopServer('SIGKILL');
    const client = createApiClient(
      (await deployment.startServer()).baseUrl,
      user,
    );

    expect((await client.readFeed(classroom)).posts).toEqual([post]);
    expect(await client.fetchBody(`GET ${upload.url}`)).toEqual(createPdf());
  });

  it('answers a pending request before it exits on SIGTERM', async () => {
    const server = await deployment.startServer();
    const user = await signUpUser(server.baseUrl);
    const classroom = await user.createClassroom();
    const releaseLock = await deployment.database.lockClassrooms();
    const postPromise = user.createPost(classroom, {text: 'Pending'});
    await deployment.database.waitForBlockedQueries(1);

    const exitCodePromise = server.stopServer('SIGTERM');
    await waitUntil(() => server.getOutput().includes('shutting down'));
    await releaseLock();

    expect(await postPromise).toMatchObject({text: 'Pending'});
    expect(await exitCodePromise).toBe(0);
  });

  it('is unhealthy only while the database refuses connections', async () => {
    const client = createApiClient((await deployment.startServer()).baseUrl);

    await deployment.database.setConnectionsAllowed(false);
    expectError(await client.sendRequest('GET /health'), 500, 'server_error');

    await deployment.database.setConnectionsAllowed(true);
    expect(await client.fetchBody('GET /health')).toEqual({status: 'ok'});
  });

  it('logs requests and errors without secrets or personal data', async () => {
    const youTube = await startFakeYouTube({});
    youTube.failure = {status: 502, body: 'Bad Gateway'};
    const server = await deployment.startServer({
      YOUTUBE_API_URL: youTube.url,
      LOG_LEVEL: 'debug',
    });
    const user = await signUpUser(server.baseUrl);
    await user.uploadFile(createPdf());
    await user.sendRequest(
      'GET /lectures/resolve?url=SharedText+youtu.be/Lec01_abc-9',
    );
    await user.sendRequest('GET /unknown?url=SharedText');
    await youTube.close();
    await server.stopServer();

    const {TOKEN_SECRET, YOUTUBE_API_KEY, DATABASE_URL} =
      deployment.environment;
    const {accessToken, refreshToken, recoveryCode, email} = user;
    const secrets = [
      TOKEN_SECRET,
      YOUTUBE_API_KEY,
      DATABASE_URL,
      TEST_PASSWORD,
      accessToken,
      refreshToken,
      recoveryCode,
      email,
      'SharedText',
    ];
    expect(server.getOutput()).toMatch(/\/auth\/signup.+provider_unavailable/s);
    expect(
      secrets.filter(secret => server.getOutput().includes(secret)),
    ).toEqual([]);
  });

  it('stores no password, refresh token or recovery code in clear text', async () => {
    const user = await signUpUser((await deployment.startServer()).baseUrl);

    const rows = await runQuery(
      deployment.database.url,
      'SELECT * FROM accounts, refresh_tokens',
    );

    const storedText = JSON.stringify(rows);
    expect(storedText).toContain(user.email);
    expect(storedText).not.toContain(TEST_PASSWORD);
    expect(storedText).not.toContain(user.refreshToken);
    expect(storedText).not.toContain(user.recoveryCode);
    expect(storedText).not.toContain(normalizeCode(user.recoveryCode));
  });

  it('shares rate limits between processes', async () => {
    const [first, second] = await Promise.all([
      deployment.startServer(),
      deployment.startServer(),
    ]);

    await Promise.all(
      Array.from({length: 10}, () => sendWrongLogin(first, '192.0.2.1')),
    );

    expectError(await sendWrongLogin(second, '192.0.2.1'), 429, 'rate_limited');
  });

  it.each([
    ['ignores X-Forwarded-For by default', {}, 429],
    [
      'reads X-Forwarded-For from a trusted proxy',
      {TRUSTED_PROXIES: '127.0.0.1'},
      401,
    ],
  ])('%s', async (_title, settings, expectedStatus) => {
    const server = await deployment.startServer(settings);

    await Promise.all(
      Array.from({length: 10}, () => sendWrongLogin(server, '192.0.2.1')),
    );

    expect((await sendWrongLogin(server, '192.0.2.2')).status).toBe(
      expectedStatus,
    );
  });
});
