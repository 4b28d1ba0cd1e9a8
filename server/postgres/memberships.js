import {lockClassroom} from './classrooms.js';

// A foreign key check would take this lock after the classroom's. Account deletion takes the two in
// the opposite order, so call this before locking the classroom to avoid a deadlock.
async function lockAccountKey(transaction, accountId) {
  await transaction.queryRows(
    'SELECT FROM accounts WHERE id = $1 FOR KEY SHARE',
    [accountId],
  );
}

export function createMembershipRepository(database) {
  return {
    // Returns {classroom_id, was_removed}, or null for an unknown code. A removed member is not added.
    joinByInviteCode(inviteCode, accountId) {
      return database.runTransaction(async transaction => {
        await lockAccountKey(transaction, accountId);
        const classroom = await transaction.queryFirstRow(
          'SELECT id FROM classrooms WHERE invite_code = $1 FOR NO KEY UPDATE',
          [inviteCode],
        );
        if (!classroom) {
          return null;
        }
        const removal = await transaction.queryFirstRow(
          'SELECT 1 FROM removals WHERE classroom_id = $1 AND account_id = $2',
          [classroom.id, accountId],
        );
        if (!removal) {
          await transaction.queryRows(
            `INSERT INTO memberships (classroom_id, account_id, role) VALUES ($1, $2, 'member')
             ON CONFLICT DO NOTHING`,
            [classroom.id, accountId],
          );
        }
        return {classroom_id: classroom.id, was_removed: removal !== null};
      });
    },

    listMembers(classroomId) {
      return database.queryRows(
        `SELECT accounts.id, accounts.display_name, role, joined_at
         FROM memberships JOIN accounts ON accounts.id = memberships.account_id
         WHERE classroom_id = $1
         ORDER BY joined_at`,
        [classroomId],
      );
    },

    // Also records the removal of an account that has already left, which could otherwise rejoin.
    removeMember(classroomId, accountId) {
      return database.runTransaction(async transaction => {
        await lockAccountKey(transaction, accountId);
        await lockClassroom(transaction, classroomId);
        await transaction.queryRows(
          `WITH ended_membership AS (
             DELETE FROM memberships WHERE classroom_id = $1 AND account_id = $2
           )
           INSERT INTO removals (classroom_id, account_id) SELECT $1, id FROM accounts WHERE id = $2
           ON CONFLICT DO NOTHING`,
          [classroomId, accountId],
        );
      });
    },

    async leaveClassroom(classroomId, accountId) {
      await database.queryRows(
        'DELETE FROM memberships WHERE classroom_id = $1 AND account_id = $2',
        [classroomId, accountId],
      );
    },
  };
}
