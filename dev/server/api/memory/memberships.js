function createKey(classroomId, accountId) {
  return {classroom_id: classroomId, account_id: accountId};
}

export function findRole({memberships}, classroomId, accountId) {
  return memberships.findRow(createKey(classroomId, accountId))?.role ?? null;
}

export function createMembershipRepository(tables) {
  const {accounts, classrooms, memberships, removals} = tables;

  return {
    async joinByInviteCode(inviteCode, accountId) {
      const classroom = classrooms.findRow({invite_code: inviteCode});
      if (!classroom) {
        return null;
      }
      const key = createKey(classroom.id, accountId);
      const wasRemoved = removals.findRow(key) !== null;
      if (!wasRemoved && !memberships.findRow(key)) {
        memberships.insertRow({...key, role: 'member'});
      }
      return {classroom_id: classroom.id, was_removed: wasRemoved};
    },

    async listMembers(classroomId) {
      return memberships.listRows({classroom_id: classroomId}).map(row => ({
        id: row.account_id,
        display_name: accounts.findRow({id: row.account_id}).display_name,
        role: row.role,
        joined_at: row.created_at,
      }));
    },

    async removeMember(classroomId, accountId) {
      const key = createKey(classroomId, accountId);
      memberships.deleteRows(key);
      removals.insertRowIfAbsent(key);
    },

    async leaveClassroom(classroomId, accountId) {
      memberships.deleteRows(createKey(classroomId, accountId));
    },
  };
}
