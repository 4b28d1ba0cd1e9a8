import {startFakeServer} from '../../test/fake_server.js';
import {signUpUser} from '../../test/server/api_client.js';

describe('the fake server', () => {
  let server, user;

  beforeEach(async () => {
    server = await startFakeServer();
    user = await signUpUser(server.baseUrl);
  });

  afterEach(() => server.close());

  async function fetchAccountStatus() {
    return (await user.sendRequest('GET /account')).status;
  }

  async function fetchRefreshStatus() {
    return (
      await user.sendRequest('POST /auth/refresh', {
        refreshToken: user.refreshToken,
      })
    ).status;
  }

  it('issues tokens without a signature', () => {
    expect(user.accessToken).toMatch(/^[\w-]+\.[\w-]+\.$/);
  });

  it('expires access tokens and still accepts a refresh', async () => {
    await server.expireAccessTokens();

    expect([await fetchAccountStatus(), await fetchRefreshStatus()]).toEqual([
      401, 200,
    ]);
  });

  it('refuses a refresh once sessions are revoked', async () => {
    await server.revokeSessions();

    expect(await fetchRefreshStatus()).toBe(401);
  });

  it('fails only the chosen request', async () => {
    await server.failRequests({path: '/account', skipCount: 1, count: 1});

    expect([
      await fetchAccountStatus(),
      await fetchAccountStatus(),
      await fetchAccountStatus(),
    ]).toEqual([200, 500, 200]);
  });

  it('applies a request whose response it loses', async () => {
    await server.failRequests({method: 'POST', mode: 'lost_response'});

    await expect(user.createClassroom()).rejects.toThrow('fetch failed');

    expect((await user.fetchBody('GET /classrooms')).classrooms).toHaveLength(
      1,
    );
  });
});
