import {findRole} from './memberships.js';

export function createSessionRepository(tables) {
  const {accounts, classrooms, refreshTokens, sessions} = tables;

  function findSessionId(tokenHash) {
    return refreshTokens.findRow({token_hash: tokenHash})?.session_id;
  }

  return {
    async createSession({accountId, passwordHash, tokenHash, expiresAt}) {
      if (!accounts.findRow({id: accountId, password_hash: passwordHash})) {
        return null;
      }
      const session = sessions.insertRow({
        account_id: accountId,
        expires_at: expiresAt,
      });
      refreshTokens.insertRow({token_hash: tokenHash, session_id: session.id});
      return session;
    },

    async rotateToken({parentHash, tokenHash, now, expiresAt}) {
      const session = sessions.findRow({id: findSessionId(parentHash)});
      if (!session || session.expires_at <= now) {
        return null;
      }
      session.expires_at = expiresAt;
      refreshTokens.deleteRows(
        row =>
          row.session_id === session.id &&
          row.token_hash !== parentHash &&
          row.parent_hash !== parentHash,
      );
      refreshTokens.insertRow({
        token_hash: tokenHash,
        parent_hash: parentHash,
        session_id: session.id,
      });
      return session;
    },

    async findViewer(sessionId, classroomId) {
      const session = sessions.findRow({id: sessionId});
      if (!session) {
        return null;
      }
      return {
        account_id: session.account_id,
        role: findRole(tables, classroomId, session.account_id),
        feed_version:
          classrooms.findRow({id: classroomId})?.feed_version ?? null,
      };
    },

    async deleteByToken(tokenHash) {
      sessions.deleteRows({id: findSessionId(tokenHash)});
    },

    async deleteExpired(now) {
      sessions.deleteRows(row => row.expires_at <= now);
    },
  };
}
