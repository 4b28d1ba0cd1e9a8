import {deletePosts} from './posts.js';

export function createAccountRepository(tables) {
  const {accounts, sessions} = tables;

  return {
    async createAccount({email, displayName, passwordHash, recoveryCodeHash}) {
      if (accounts.findRow({email})) {
        return null;
      }
      return accounts.insertRow({
        email,
        display_name: displayName,
        password_hash: passwordHash,
        recovery_code_hash: recoveryCodeHash,
      });
    },

    async findById(id) {
      return accounts.findRow({id});
    },

    // Returns a copy, which keeps the password_hash that a login verifies.
    async findByEmail(email) {
      const account = accounts.findRow({email});
      return account && {...account};
    },

    async updateDisplayName(id, displayName) {
      accounts.updateRow({id}, {display_name: displayName});
    },

    async updateRecoveryCode(id, recoveryCodeHash) {
      accounts.updateRow({id}, {recovery_code_hash: recoveryCodeHash});
    },

    async changePassword({accountId, passwordHash, currentSessionId}) {
      accounts.updateRow({id: accountId}, {password_hash: passwordHash});
      sessions.deleteRows(
        row => row.account_id === accountId && row.id !== currentSessionId,
      );
    },

    async resetPassword({
      email,
      presentedCodeHash,
      passwordHash,
      recoveryCodeHash,
    }) {
      const account = accounts.updateRow(
        {email, recovery_code_hash: presentedCodeHash},
        {password_hash: passwordHash, recovery_code_hash: recoveryCodeHash},
      );
      if (account) {
        sessions.deleteRows({account_id: account.id});
      }
      return account;
    },

    async deleteAccount(id) {
      deletePosts(tables, {author_id: id});
      accounts.deleteRows({id});
    },
  };
}
