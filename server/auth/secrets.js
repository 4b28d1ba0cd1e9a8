import {createHash, randomBytes, randomInt} from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@scrawlback/common/invite_code.js';

// 20 characters of a 32-character alphabet are 100 bits.
const RECOVERY_CODE_GROUP_COUNT = 4;
const RECOVERY_CODE_GROUP_LENGTH = 5;

function createRandomCode(length) {
  return Array.from(
    {length},
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

// A fast hash suffices for random secrets. Passwords use Argon2id instead.
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}

export function createInviteCode() {
  return createRandomCode(INVITE_CODE_LENGTH);
}

export function createRecoveryCode() {
  const groups = Array.from({length: RECOVERY_CODE_GROUP_COUNT}, () =>
    createRandomCode(RECOVERY_CODE_GROUP_LENGTH),
  );
  return {
    recoveryCode: groups.join('-'),
    recoveryCodeHash: hashSecret(groups.join('')),
  };
}

export function createRefreshToken() {
  const refreshToken = randomBytes(32).toString('base64url');
  return {refreshToken, tokenHash: hashSecret(refreshToken)};
}
