import {hash, verify} from '@node-rs/argon2';

// The library's default algorithm is Argon2id. memoryCost is in KiB.
const ARGON2_OPTIONS = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

export function hashPassword(password) {
  return hash(password, ARGON2_OPTIONS);
}

function getAttemptKey(email, address) {
  return `${email} ${address}`;
}

export async function resetPasswordAttempts(rateLimiters, {email, address}) {
  await rateLimiters.passwordByEmailAndAddress.resetAttempts(
    getAttemptKey(email, address),
  );
  await rateLimiters.passwordByEmail.resetAttempts(email);
}

// Returns whether `password` is correct. `account` is null for an unknown email.
// The strict limit includes the address, so that another client cannot lock an account.
export async function verifyPassword(
  rateLimiters,
  {account, email, password, address},
) {
  await rateLimiters.passwordByEmailAndAddress.consumeAttempt(
    getAttemptKey(email, address),
  );
  await rateLimiters.passwordByEmail.consumeAttempt(email);

  const isCorrect =
    account !== null && (await verify(account.password_hash, password));
  if (isCorrect) {
    await resetPasswordAttempts(rateLimiters, {email, address});
  }
  return isCorrect;
}
