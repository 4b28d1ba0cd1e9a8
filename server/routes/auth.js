import {
  loginSchema,
  resetPasswordSchema,
  signUpSchema,
} from '@scrawlback/common/input_rules.js';
import {ApiError} from '../api_error.js';
import {
  hashPassword,
  resetPasswordAttempts,
  verifyPassword,
} from '../auth/passwords.js';
import {createRecoveryCode, hashSecret} from '../auth/secrets.js';
import {refreshSession, startSession} from '../auth/sessions.js';
import {
  refreshTokenBodySchema,
  sessionSchema,
  sessionWithRecoveryCodeSchema,
} from '../schemas/accounts.js';
import {noContentResponse} from '../schemas/shared.js';

export async function addAuthRoutes(app, services) {
  const {repositories, rateLimiters} = services;

  app.post(
    '/auth/signup',
    {
      schema: {
        summary: 'Create an account and start a session',
        body: signUpSchema,
        response: {201: sessionWithRecoveryCodeSchema},
      },
    },
    async (request, reply) => {
      await rateLimiters.signUpByAddress.consumeAttempt(
        request.rateLimitAddress,
      );
      const {email, password, displayName} = request.body;
      const {recoveryCode, recoveryCodeHash} = createRecoveryCode();
      const account = await repositories.accounts.createAccount({
        email,
        displayName,
        passwordHash: await hashPassword(password),
        recoveryCodeHash,
      });
      if (!account) {
        throw new ApiError('email_taken', 'email already has an account', {
          field: 'email',
        });
      }
      reply.status(201);
      return {...(await startSession(services, account)), recoveryCode};
    },
  );

  app.post(
    '/auth/login',
    {
      schema: {
        summary: 'Start a session',
        body: loginSchema,
        response: {200: sessionSchema},
      },
    },
    async request => {
      await rateLimiters.loginByAddress.consumeAttempt(
        request.rateLimitAddress,
      );
      const {email, password} = request.body;
      const account = await repositories.accounts.findByEmail(email);
      const attempt = {
        account,
        email,
        password,
        address: request.rateLimitAddress,
      };
      if (!(await verifyPassword(rateLimiters, attempt))) {
        throw new ApiError(
          'invalid_credentials',
          'email and password match no account',
        );
      }
      return startSession(services, account);
    },
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshTokenBodySchema,
        response: {200: sessionSchema},
      },
    },
    request => refreshSession(services, request.body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {
      schema: {
        summary: "End a refresh token's session",
        body: refreshTokenBodySchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await repositories.sessions.deleteByToken(
        hashSecret(request.body.refreshToken),
      );
      reply.status(204);
    },
  );

  app.post(
    '/auth/reset',
    {
      schema: {
        summary:
          'Set a new password with the recovery code, and end all other sessions',
        body: resetPasswordSchema,
        response: {200: sessionWithRecoveryCodeSchema},
      },
    },
    async request => {
      await rateLimiters.resetByAddress.consumeAttempt(
        request.rateLimitAddress,
      );
      const {recoveryCode, recoveryCodeHash} = createRecoveryCode();
      const account = await repositories.accounts.resetPassword({
        email: request.body.email,
        presentedCodeHash: hashSecret(request.body.recoveryCode),
        passwordHash: await hashPassword(request.body.newPassword),
        recoveryCodeHash,
      });
      if (!account) {
        throw new ApiError(
          'recovery_code_invalid',
          'email and recoveryCode match no account',
          {field: 'recoveryCode'},
        );
      }
      await resetPasswordAttempts(rateLimiters, {
        email: account.email,
        address: request.rateLimitAddress,
      });
      return {...(await startSession(services, account)), recoveryCode};
    },
  );
}
