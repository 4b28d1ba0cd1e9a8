import {hashPassword} from '../../../server/auth/passwords.js';
import {createRecoveryCode} from '../../../server/auth/secrets.js';

export const TEST_LOGINS = [
  {
    email: 'owner@example.com',
    password: 'scrawlback',
    displayName: 'Test Owner',
  },
  {
    email: 'member@example.com',
    password: 'scrawlback',
    displayName: 'Test Member',
  },
];

// Leaves an account unchanged if an earlier run created it.
export async function createTestAccounts(accountRepository) {
  for (const {email, password, displayName} of TEST_LOGINS) {
    await accountRepository.createAccount({
      email,
      displayName,
      passwordHash: await hashPassword(password),
      recoveryCodeHash: createRecoveryCode().recoveryCodeHash,
    });
  }
}
