import {createDecoder} from 'fast-jwt';
import {SESSION_LIFETIME_MS} from '../../../server/auth/sessions.js';
import {deleteExpiredRecords} from '../../../server/cleanup.js';
import {
  createApiClient,
  TEST_PASSWORD,
} from '../../../test/server/api_client.js';
import {describeApi, expectError} from '../../../test/server/api_suite.js';

describeApi('authentication', api => {
  function sendLogin(email, password = TEST_PASSWORD) {
    return api.anonymous.sendRequest('POST /auth/login', {email, password});
  }

  function sendRefresh({refreshToken}) {
    return api.anonymous.sendRequest('POST /auth/refresh', {refreshToken});
  }

  function sendReset({email, recoveryCode}) {
    return api.anonymous.sendRequest('POST /auth/reset', {
      email,
      recoveryCode,
      newPassword: 'new password',
    });
  }

  function sendSignUp(fields) {
    return api.anonymous.sendRequest('POST /auth/signup', {
      email: 'new@example.com',
      password: TEST_PASSWORD,
      displayName: 'New',
      ...fields,
    });
  }

  describe('sign-up', () => {
    it('issues a 15-minute access token whose subject is the uid', async () => {
      const user = await api.signUpUser();

      const claims = createDecoder()(user.accessToken);
      expect(claims).toMatchObject({sub: user.uid, exp: claims.iat + 900});
    });

    it('stores the password as an Argon2id hash', async () => {
      const user = await api.signUpUser();

      const account = await api.services.repositories.accounts.findById(
        user.uid,
      );
      expect(account.password_hash).toMatch(/^\$argon2id\$/);
    });

    it('refuses an email that differs from an existing one only in case', async () => {
      const {email} = await api.signUpUser();

      expectError(
        await sendSignUp({email: email.toUpperCase()}),
        409,
        'email_taken',
      );
    });

    it('creates one account for concurrent requests with one email', async () => {
      const responses = await Promise.all(
        [1, 2, 3].map(() => sendSignUp({email: 'concurrent@example.com'})),
      );

      expect(responses.map(({status}) => status).sort()).toEqual([
        201, 409, 409,
      ]);
    });

    it.each([
      ['email', 'example.com', 'email_invalid', 'must be an email address'],
      [
        'password',
        'short',
        'password_too_short',
        'must have at least 8 characters',
      ],
      ['displayName', '   ', 'name_required', 'is required'],
      [
        'displayName',
        'x'.repeat(41),
        'display_name_too_long',
        'must have at most 40 characters',
      ],
    ])(
      'names the field and the rule when %s is "%s"',
      async (field, value, code, rule) => {
        const response = await sendSignUp({[field]: value});

        expect(response).toMatchObject({
          status: 400,
          body: {code, field, message: `body.${field} ${rule}`},
        });
      },
    );
  });

  describe('login', () => {
    it('signs in " Ann@Example.com " as ann@example.com', async () => {
      const {uid} = await api.signUpUser({email: 'ann@example.com'});

      const {body} = await sendLogin(' Ann@Example.com ');

      expect(body.account).toMatchObject({uid, email: 'ann@example.com'});
    });

    it('accepts a password whose accents are encoded differently', async () => {
      const {email} = await api.signUpUser({password: 'caf\u00E9 cr\u00E8me'});

      expect((await sendLogin(email, 'cafe\u0301 cre\u0300me')).status).toBe(
        200,
      );
    });

    it('gives one answer for a wrong password and an unknown email', async () => {
      const {email} = await api.signUpUser();

      const response = await sendLogin(email, 'wrong password');

      expectError(response, 401, 'invalid_credentials');
      expect((await sendLogin('unknown@example.com')).body).toEqual(
        response.body,
      );
    });
  });

  describe('refresh', () => {
    it('returns a new refresh token and a working access token', async () => {
      const user = await api.signUpUser();

      const {body: session} = await sendRefresh(user);

      expect(session.refreshToken).not.toBe(user.refreshToken);
      const account = await createApiClient(api.baseUrl, session).fetchBody(
        'GET /account',
      );
      expect(account.uid).toBe(user.uid);
    });

    it('succeeds when repeated because its response was lost', async () => {
      const user = await api.signUpUser();
      await sendRefresh(user);

      const repeated = await sendRefresh(user);

      expect(repeated.status).toBe(200);
      expect((await sendRefresh(repeated.body)).status).toBe(200);
    });

    it('keeps the new token valid when a timed-out attempt arrives late', async () => {
      const user = await api.signUpUser();
      const {body: session} = await sendRefresh(user);

      await sendRefresh(user);

      expect((await sendRefresh(session)).status).toBe(200);
    });

    it('revokes a token and its lost successors once a successor is used', async () => {
      const user = await api.signUpUser();
      const lost = await sendRefresh(user);
      const received = await sendRefresh(user);

      await sendRefresh(received.body);

      expectError(await sendRefresh(user), 401, 'unauthorized');
      expectError(await sendRefresh(lost.body), 401, 'unauthorized');
    });

    it('refuses the token of an expired session', async () => {
      const dateSpy = jest
        .spyOn(Date, 'now')
        .mockReturnValue(new Date() - SESSION_LIFETIME_MS);
      const user = await api.signUpUser();
      dateSpy.mockRestore();

      expectError(await sendRefresh(user), 401, 'unauthorized');
    });

    it('still works after the cleanup of expired sessions', async () => {
      const user = await api.signUpUser();

      await deleteExpiredRecords(api.services, api.app.log);

      expect((await sendRefresh(user)).status).toBe(200);
    });
  });

  describe('logout', () => {
    it('revokes both tokens of the session', async () => {
      const user = await api.signUpUser();

      await user.fetchBody('POST /auth/logout', {
        refreshToken: user.refreshToken,
      });

      expectError(await sendRefresh(user), 401, 'unauthorized');
      expectError(await user.sendRequest('GET /account'), 401, 'unauthorized');
    });

    it("keeps the account's other sessions", async () => {
      const user = await api.signUpUser();
      const {body: otherSession} = await sendLogin(user.email);

      await user.fetchBody('POST /auth/logout', {
        refreshToken: user.refreshToken,
      });

      expect((await sendRefresh(otherSession)).status).toBe(200);
    });
  });

  describe('reset', () => {
    it('replaces the password', async () => {
      const user = await api.signUpUser();

      await sendReset(user);

      expect((await sendLogin(user.email, 'new password')).status).toBe(200);
      expect((await sendLogin(user.email)).status).toBe(401);
    });

    it('accepts the code in lowercase with spaces for dashes', async () => {
      const user = await api.signUpUser();
      const recoveryCode = user.recoveryCode.toLowerCase().replaceAll('-', ' ');

      expect((await sendReset({...user, recoveryCode})).status).toBe(200);
    });

    it('ends the earlier sessions', async () => {
      const user = await api.signUpUser();

      await sendReset(user);

      expectError(await sendRefresh(user), 401, 'unauthorized');
    });

    it('refuses a login that verified the old password during the reset', async () => {
      const user = await api.signUpUser();
      const {sessions} = api.services.repositories;
      const {createSession} = sessions;
      jest
        .spyOn(sessions, 'createSession')
        .mockImplementationOnce(async session => {
          await sendReset(user);
          return createSession(session);
        });

      expectError(await sendLogin(user.email), 401, 'invalid_credentials');
    });

    it('replaces the used code with a new one', async () => {
      const user = await api.signUpUser();

      const {recoveryCode} = (await sendReset(user)).body;

      expectError(await sendReset(user), 400, 'recovery_code_invalid');
      expect((await sendReset({...user, recoveryCode})).status).toBe(200);
    });

    it("refuses another account's code", async () => {
      const {email} = await api.signUpUser();
      const {recoveryCode} = await api.signUpUser();

      expectError(
        await sendReset({email, recoveryCode}),
        400,
        'recovery_code_invalid',
      );
    });

    it('takes only the latest code after the account requests a new one', async () => {
      const user = await api.signUpUser();

      const {recoveryCode} = await user.fetchBody(
        'POST /account/recovery-code',
        {password: TEST_PASSWORD},
      );

      expectError(await sendReset(user), 400, 'recovery_code_invalid');
      expect((await sendReset({...user, recoveryCode})).status).toBe(200);
    });
  });
});
