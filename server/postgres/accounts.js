import {deletePosts} from './posts.js';

export function createAccountRepository(database) {
  return {
    // Returns null if `email` already has an account.
    createAccount({email, displayName, passwordHash, recoveryCodeHash}) {
      return database.queryFirstRow(
        `INSERT INTO accounts (email, display_name, password_hash, recovery_code_hash)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO NOTHING
         RETURNING *`,
        [email, displayName, passwordHash, recoveryCodeHash],
      );
    },

    findById(id) {
      return database.queryFirstRow('SELECT * FROM accounts WHERE id = $1', [
        id,
      ]);
    },

    findByEmail(email) {
      return database.queryFirstRow('SELECT * FROM accounts WHERE email = $1', [
        email,
      ]);
    },

    async updateDisplayName(id, displayName) {
      await database.queryRows(
        'UPDATE accounts SET display_name = $2 WHERE id = $1',
        [id, displayName],
      );
    },

    async updateRecoveryCode(id, recoveryCodeHash) {
      await database.queryRows(
        'UPDATE accounts SET recovery_code_hash = $2 WHERE id = $1',
        [id, recoveryCodeHash],
      );
    },

    // Also ends every session except the current one. The DELETE is a separate statement, so that it
    // sees a session whose creation the UPDATE waited for.
    changePassword({accountId, passwordHash, currentSessionId}) {
      return database.runTransaction(async transaction => {
        await transaction.queryRows(
          'UPDATE accounts SET password_hash = $2 WHERE id = $1',
          [accountId, passwordHash],
        );
        await transaction.queryRows(
          'DELETE FROM sessions WHERE account_id = $1 AND id <> $2',
          [accountId, currentSessionId],
        );
      });
    },

    // Also ends every session. Returns null unless the email and the presented code match.
    resetPassword({email, presentedCodeHash, passwordHash, recoveryCodeHash}) {
      return database.runTransaction(async transaction => {
        const account = await transaction.queryFirstRow(
          `UPDATE accounts SET password_hash = $3, recovery_code_hash = $4
           WHERE email = $1 AND recovery_code_hash = $2
           RETURNING *`,
          [email, presentedCodeHash, passwordHash, recoveryCodeHash],
        );
        if (account) {
          await transaction.queryRows(
            'DELETE FROM sessions WHERE account_id = $1',
            [account.id],
          );
        }
        return account;
      });
    },

    deleteAccount(id) {
      return database.runTransaction(async transaction => {
        // The lock keeps the account from posting. Classrooms are locked in id order to avoid deadlocks.
        await transaction.queryRows(
          'SELECT FROM accounts WHERE id = $1 FOR UPDATE',
          [id],
        );
        await transaction.queryRows(
          `SELECT FROM classrooms
           WHERE id IN (
             SELECT id FROM classrooms WHERE owner_id = $1
             UNION SELECT classroom_id FROM posts WHERE author_id = $1
           )
           ORDER BY id
           FOR UPDATE`,
          [id],
        );
        await transaction.queryRows(
          'DELETE FROM classrooms WHERE owner_id = $1',
          [id],
        );
        const groups = await transaction.queryRows(
          `SELECT classroom_id, array_agg(id) AS post_ids
           FROM posts WHERE author_id = $1 GROUP BY classroom_id`,
          [id],
        );
        for (const group of groups) {
          await deletePosts(transaction, group.classroom_id, group.post_ids);
        }
        await transaction.queryRows('DELETE FROM accounts WHERE id = $1', [id]);
      });
    },
  };
}
