import {hash, verify} from '@node-rs/argon2';

// The library's default algorithm is Argon2id. memoryCost is in KiB.
const ARGON2_OPTIONS = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

export function hashPassword(password) {
  return hash(password, ARGON2_OPTIONS);
}

// Returns whether `password` is correct. `account` is null for an unknown email.
// The strict limit includes the address, so that a stranger cannot lock an account.
export async function verifyPassword(
  rateLimiters,
  {account, email, password, address},
) {
  const {passwordByEmailAndAddress, passwordByEmail} = rateLimiters;
  const emailAndAddress = `${email} ${address}`;
  await passwordByEmailAndAddress.consumeAttempt(emailAndAddress);
  await passwordByEmail.consumeAttempt(email);

  const isCorrect =
    account !== null && (await verify(account.password_hash, password));
  if (isCorrect) {
    await passwordByEmailAndAddress.resetAttempts(emailAndAddress);
    await passwordByEmail.resetAttempts(email);
  }
  return isCorrect;
}
