import {
  changePasswordSchema,
  confirmPasswordSchema,
  updateAccountSchema,
} from '@scrawlback/common/input_rules.js';
import {STORAGE_QUOTA_BYTES} from '@scrawlback/common/limits.js';
import {ApiError} from '../api_error.js';
import {hashPassword, verifyPassword} from '../auth/passwords.js';
import {createRecoveryCode} from '../auth/secrets.js';
import {purgeDeletedMedia} from '../media/media_files.js';
import {
  accountWithStorageSchema,
  formatAccount,
  recoveryCodeResponseSchema,
} from '../schemas/accounts.js';
import {noContentResponse} from '../schemas/shared.js';

export async function addAccountRoutes(app, services) {
  const {accounts, media} = services.repositories;

  async function getAccount(viewer) {
    const account = await accounts.findById(viewer.account_id);
    if (!account) {
      throw new ApiError('unauthorized', 'The account was deleted');
    }
    return account;
  }

  async function readAccountWithStorage(viewer) {
    return {
      ...formatAccount(await getAccount(viewer)),
      storageUsedBytes: await media.getUsedBytes(viewer.account_id),
      storageQuotaBytes: STORAGE_QUOTA_BYTES,
    };
  }

  async function confirmPassword(request, field) {
    const account = await getAccount(request.viewer);
    const isCorrect = await verifyPassword(services.rateLimiters, {
      account,
      email: account.email,
      password: request.body[field],
      address: request.rateLimitAddress,
    });
    if (!isCorrect) {
      throw new ApiError('password_incorrect', `${field} is incorrect`, {
        field,
      });
    }
  }

  app.get(
    '/account',
    {
      schema: {
        summary: 'Read the account',
        response: {200: accountWithStorageSchema},
      },
    },
    request => readAccountWithStorage(request.viewer),
  );

  app.patch(
    '/account',
    {
      schema: {
        summary: 'Change the display name',
        body: updateAccountSchema,
        response: {200: accountWithStorageSchema},
      },
    },
    async ({viewer, body}) => {
      await accounts.updateDisplayName(viewer.account_id, body.displayName);
      return readAccountWithStorage(viewer);
    },
  );

  app.post(
    '/account/password',
    {
      schema: {
        summary: 'Change the password, and end all other sessions',
        body: changePasswordSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await confirmPassword(request, 'currentPassword');
      await accounts.changePassword({
        accountId: request.viewer.account_id,
        passwordHash: await hashPassword(request.body.newPassword),
        currentSessionId: request.sessionId,
      });
      reply.status(204);
    },
  );

  app.post(
    '/account/recovery-code',
    {
      schema: {
        summary: 'Replace the recovery code',
        body: confirmPasswordSchema,
        response: {200: recoveryCodeResponseSchema},
      },
    },
    async request => {
      await confirmPassword(request, 'password');
      const {recoveryCode, recoveryCodeHash} = createRecoveryCode();
      await accounts.updateRecoveryCode(
        request.viewer.account_id,
        recoveryCodeHash,
      );
      return {recoveryCode};
    },
  );

  app.delete(
    '/account',
    {
      schema: {
        summary:
          'Delete the account with its posts, uploads and owned classrooms',
        body: confirmPasswordSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await confirmPassword(request, 'password');
      await accounts.deleteAccount(request.viewer.account_id);
      await purgeDeletedMedia(services, request.log);
      reply.status(204);
    },
  );
}
