const CLASSROOM_COLUMNS = `
  classrooms.*,
  (SELECT count(*)::integer FROM memberships WHERE classroom_id = classrooms.id) AS member_count`;

// Serializes the changes to one classroom's feed and members until the transaction ends.
export async function lockClassroom(transaction, classroomId) {
  await transaction.queryRows(
    'SELECT FROM classrooms WHERE id = $1 FOR NO KEY UPDATE',
    [classroomId],
  );
}

// Repeats `storeCode(inviteCode)` with new codes until one is not in use.
async function storeUnusedCode(createInviteCode, storeCode) {
  try {
    return await storeCode(createInviteCode());
  } catch (error) {
    if (error.constraint === 'unique_invite_code') {
      return storeUnusedCode(createInviteCode, storeCode);
    }
    throw error;
  }
}

export function createClassroomRepository(database) {
  return {
    // Returns the new classroom's id.
    async createClassroom({name, ownerId, createInviteCode}) {
      const membership = await storeUnusedCode(createInviteCode, inviteCode =>
        database.queryFirstRow(
          `WITH classroom AS (
             INSERT INTO classrooms (name, owner_id, invite_code) VALUES ($1, $2, $3) RETURNING id
           )
           INSERT INTO memberships (classroom_id, account_id, role)
           SELECT id, $2, 'owner' FROM classroom
           RETURNING classroom_id`,
          [name, ownerId, inviteCode],
        ),
      );
      return membership.classroom_id;
    },

    findById(id) {
      return database.queryFirstRow(
        `SELECT ${CLASSROOM_COLUMNS} FROM classrooms WHERE id = $1`,
        [id],
      );
    },

    listByMember(accountId) {
      return database.queryRows(
        `SELECT ${CLASSROOM_COLUMNS}
         FROM classrooms JOIN memberships ON memberships.classroom_id = classrooms.id
         WHERE memberships.account_id = $1
         ORDER BY memberships.joined_at DESC`,
        [accountId],
      );
    },

    // Removed members may join with the new code.
    async replaceInviteCode(id, createInviteCode) {
      await storeUnusedCode(createInviteCode, inviteCode =>
        database.queryRows(
          `WITH cleared_removals AS (DELETE FROM removals WHERE classroom_id = $1)
           UPDATE classrooms SET invite_code = $2 WHERE id = $1`,
          [id, inviteCode],
        ),
      );
    },

    async deleteClassroom(id) {
      await database.queryRows('DELETE FROM classrooms WHERE id = $1', [id]);
    },
  };
}
