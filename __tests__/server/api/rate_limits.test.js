import {randomUUID} from 'node:crypto';
import {RATE_LIMITS} from '../../../server/rate_limits.js';
import {TEST_PASSWORD} from '../../../test/server/api_client.js';
import {describeApi, expectError} from '../../../test/server/api_suite.js';
import {TEST_PLAYLIST} from '../../../test/server/playlists.js';

const RESOLVE_ROUTE = `GET /lectures/resolve?url=${encodeURIComponent(TEST_PLAYLIST.url)}`;
const UNKNOWN_CREDENTIALS = {
  email: 'unknown@example.com',
  password: TEST_PASSWORD,
};

const CONCURRENCY = 5;

async function repeatTask(count, task) {
  let nextIndex = 0;
  async function runWorker() {
    while (nextIndex < count) {
      await task(nextIndex++);
    }
  }
  await Promise.all(Array.from({length: CONCURRENCY}, runWorker));
}

describeApi('rate limits', api => {
  function sendLogin({email}, password, address) {
    return api.anonymous.sendRequest(
      'POST /auth/login',
      {email, password},
      {'x-forwarded-for': address},
    );
  }

  it('admits a class of 100 behind one address', async () => {
    const {owner, classroom} = await api.createClassroomWithMember();
    api.services.lectureProvider.setPlaylist(TEST_PLAYLIST);
    const maxPlaylistPageCount = 10;

    await repeatTask(100, async () => {
      const student = await api.signUpUser();
      const {email, recoveryCode} = student;
      await student.sendRequest('POST /auth/login', {
        email,
        password: 'mistyped',
      });
      await student.fetchBody('POST /auth/login', {
        email,
        password: TEST_PASSWORD,
      });
      await student.sendRequest('POST /classrooms/join', {code: 'ZZZZZZ'});
      await student.joinClassroom(classroom);
      await repeatTask(maxPlaylistPageCount, () =>
        student.fetchBody(RESOLVE_ROUTE),
      );
      await student.fetchBody('POST /auth/reset', {
        email,
        recoveryCode,
        newPassword: TEST_PASSWORD,
      });
    });

    expect(
      (await owner.fetchBody(`GET /classrooms/${classroom.id}`)).memberCount,
    ).toBe(102);
  });

  it.each([
    [
      'signUpByAddress',
      'POST /auth/signup',
      {
        ...UNKNOWN_CREDENTIALS,
        email: `${randomUUID()}@example.com`,
        displayName: 'New',
      },
    ],
    ['loginByAddress', 'POST /auth/login', UNKNOWN_CREDENTIALS],
    [
      'resetByAddress',
      'POST /auth/reset',
      {...UNKNOWN_CREDENTIALS, recoveryCode: 'A', newPassword: TEST_PASSWORD},
    ],
    ['joinByAddress', 'POST /classrooms/join', {code: 'ZZZZZZ'}],
    ['resolveByAddress', RESOLVE_ROUTE, undefined],
  ])(
    'refuses only the address that exhausted %s',
    async (name, route, body) => {
      const user = await api.signUpUser();
      const address = '192.0.2.1';
      await repeatTask(RATE_LIMITS[name].points, () =>
        api.services.rateLimiters[name].consumeAttempt(address),
      );

      const response = await user.sendRequest(route, body, {
        'x-forwarded-for': address,
      });

      expectError(response, 429, 'rate_limited');
      expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
      expect((await user.sendRequest(route, body)).status).not.toBe(429);
    },
  );

  it('locks a login for one address after 10 wrong passwords from it', async () => {
    const user = await api.signUpUser();

    await repeatTask(10, () => sendLogin(user, 'wrong', '192.0.2.2'));

    expectError(
      await sendLogin(user, TEST_PASSWORD, '192.0.2.2'),
      429,
      'rate_limited',
    );
    expect((await sendLogin(user, TEST_PASSWORD, '192.0.2.3')).status).toBe(
      200,
    );
  });

  it.each([
    ['the same IPv6 /64', '2001:db8:1:1::1', '2001:DB8:1:1:a:b:c:d', 429],
    ['another IPv6 /64', '2001:db8:1:1::1', '2001:db8:1:2::1', 200],
    ['its IPv4-mapped form', '192.0.2.6', '::ffff:192.0.2.6', 429],
    ['another IPv4-mapped one', '::ffff:192.0.2.6', '::ffff:192.0.2.7', 200],
  ])(
    'after locking an address, answers %s (%s, %s) with %i',
    async (_title, lockedAddress, address, expectedStatus) => {
      const user = await api.signUpUser();

      await repeatTask(10, () => sendLogin(user, 'wrong', lockedAddress));

      expect((await sendLogin(user, TEST_PASSWORD, address)).status).toBe(
        expectedStatus,
      );
    },
  );

  it('unlocks a login when the password is reset', async () => {
    const user = await api.signUpUser();
    const {email, recoveryCode} = user;
    await repeatTask(10, () => sendLogin(user, 'wrong', '192.0.2.8'));

    await api.anonymous.fetchBody(
      'POST /auth/reset',
      {email, recoveryCode, newPassword: 'new password'},
      {'x-forwarded-for': '192.0.2.8'},
    );

    expect((await sendLogin(user, 'new password', '192.0.2.8')).status).toBe(
      200,
    );
  });

  it('locks a login after 100 wrong passwords from different addresses', async () => {
    await repeatTask(100, index =>
      sendLogin({email: 'locked@example.com'}, 'wrong', `198.51.100.${index}`),
    );

    expectError(
      await sendLogin({email: 'locked@example.com'}, 'wrong', '192.0.2.4'),
      429,
      'rate_limited',
    );
  });

  it('forgets wrong passwords after a correct one', async () => {
    const user = await api.signUpUser();
    await repeatTask(9, () => sendLogin(user, 'wrong', '192.0.2.5'));

    await sendLogin(user, TEST_PASSWORD, '192.0.2.5');

    expect((await sendLogin(user, TEST_PASSWORD, '192.0.2.5')).status).toBe(
      200,
    );
  });

  it("refuses an account's 31st join attempt in an hour", async () => {
    const user = await api.signUpUser();
    const sendJoin = () =>
      user.sendRequest('POST /classrooms/join', {code: 'ZZZZZZ'});

    await repeatTask(30, sendJoin);

    expectError(await sendJoin(), 429, 'rate_limited');
  });
});
