import {createBatchedQuery} from './batched_query.js';

export function createSessionRepository(database) {
  const queryViewer = createBatchedQuery(
    database,
    `SELECT
       json_build_array(call_number) AS call_numbers,
       account_id,
       (SELECT role FROM memberships
        WHERE classroom_id = calls.classroom_id AND account_id = sessions.account_id),
       (SELECT feed_version FROM classrooms WHERE id = calls.classroom_id)
     FROM unnest($1::uuid[], $2::uuid[])
       WITH ORDINALITY AS calls (session_id, classroom_id, call_number)
     JOIN sessions ON sessions.id = calls.session_id`,
  );

  return {
    // Returns null unless `passwordHash` is still the account's, so that a login that overlaps a
    // password change cannot outlive it.
    createSession({accountId, passwordHash, tokenHash, expiresAt}) {
      return database.queryFirstRow(
        `WITH session AS (
           INSERT INTO sessions (account_id, expires_at)
           SELECT id, $3 FROM accounts WHERE id = $1 AND password_hash = $4 FOR SHARE
           RETURNING id
         )
         INSERT INTO refresh_tokens (token_hash, session_id)
         SELECT $2, id FROM session
         RETURNING session_id AS id`,
        [accountId, tokenHash, expiresAt, passwordHash],
      );
    },

    // Adds a child of the presented (parent) token, extends the session, and revokes all of its tokens
    // except the parent and the parent's children. Returns null if the parent is not valid.
    rotateToken({parentHash, tokenHash, now, expiresAt}) {
      return database.queryFirstRow(
        `WITH session AS (
           UPDATE sessions SET expires_at = $4
           WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)
             AND expires_at > $3
           RETURNING id, account_id
         ), revoked_tokens AS (
           DELETE FROM refresh_tokens
           WHERE session_id = (SELECT id FROM session)
             AND token_hash <> $1 AND parent_hash IS DISTINCT FROM $1
         ), new_token AS (
           INSERT INTO refresh_tokens (token_hash, parent_hash, session_id)
           SELECT $2, $1, id FROM session
         )
         SELECT * FROM session`,
        [parentHash, tokenHash, now, expiresAt],
      );
    },

    // Returns null if the session has ended. `role` is null for a non-member, and
    // `feed_version` is null if there is no such classroom.
    async findViewer(sessionId, classroomId) {
      const [viewer = null] = await queryViewer(sessionId, classroomId);
      return viewer;
    },

    async deleteByToken(tokenHash) {
      await database.queryRows(
        `DELETE FROM sessions
         WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)`,
        [tokenHash],
      );
    },

    async deleteExpired(now) {
      await database.queryRows('DELETE FROM sessions WHERE expires_at <= $1', [
        now,
      ]);
    },
  };
}
