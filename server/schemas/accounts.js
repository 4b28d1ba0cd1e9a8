import {z} from 'zod';
import {idSchema} from './shared.js';

export const refreshTokenBodySchema = z.object({refreshToken: z.string()});

export const userSchema = z.object({uid: idSchema, displayName: z.string()});

const accountSchema = userSchema.extend({email: z.string()});

export const accountWithStorageSchema = accountSchema.extend({
  storageUsedBytes: z.number(),
  storageQuotaBytes: z.number(),
});

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  account: accountSchema,
});

export const recoveryCodeResponseSchema = z.object({recoveryCode: z.string()});

export const sessionWithRecoveryCodeSchema = sessionSchema.extend(
  recoveryCodeResponseSchema.shape,
);

export function formatUser(account) {
  return {uid: account.id, displayName: account.display_name};
}

export function formatAccount(account) {
  return {...formatUser(account), email: account.email};
}
