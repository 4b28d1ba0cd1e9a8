export function createClassroomRepository({classrooms, memberships, removals}) {
  function findClassroom(id) {
    const classroom = classrooms.findRow({id});
    const memberCount = memberships.listRows({classroom_id: id}).length;
    return classroom && {...classroom, member_count: memberCount};
  }

  function createUnusedCode(createInviteCode) {
    let inviteCode = createInviteCode();
    while (classrooms.findRow({invite_code: inviteCode})) {
      inviteCode = createInviteCode();
    }
    return inviteCode;
  }

  return {
    async createClassroom({name, ownerId, createInviteCode}) {
      const {id} = classrooms.insertRow({
        name,
        owner_id: ownerId,
        invite_code: createUnusedCode(createInviteCode),
        feed_version: 0,
      });
      memberships.insertRow({
        classroom_id: id,
        account_id: ownerId,
        role: 'owner',
      });
      return id;
    },

    async findById(id) {
      return findClassroom(id);
    },

    async listByMember(accountId) {
      return memberships
        .listRows({account_id: accountId})
        .map(membership => findClassroom(membership.classroom_id))
        .reverse();
    },

    async replaceInviteCode(id, createInviteCode) {
      classrooms.updateRow(
        {id},
        {invite_code: createUnusedCode(createInviteCode)},
      );
      removals.deleteRows({classroom_id: id});
    },

    async deleteClassroom(id) {
      classrooms.deleteRows({id});
    },
  };
}
