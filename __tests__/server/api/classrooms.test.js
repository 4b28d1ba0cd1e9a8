import {describeApi, expectError} from '../../../test/server/api_suite.js';

describeApi('classrooms', api => {
  let owner, member, classroom;

  beforeEach(async () => {
    ({owner, member, classroom} = await api.createClassroomWithMember());
  });

  // Uses the first of `codes` that is free, and returns the classroom's id.
  function createClassroomWithCodes(...codes) {
    return api.services.repositories.classrooms.createClassroom({
      name: 'Calculus',
      ownerId: owner.uid,
      createInviteCode: () => codes.shift(),
    });
  }

  function sendJoin(user, code) {
    return user.sendRequest('POST /classrooms/join', {code});
  }

  function regenerateCode() {
    return owner.fetchBody(
      `POST /classrooms/${classroom.id}/invite/regenerate`,
    );
  }

  function sendRemoval({uid}) {
    return owner.sendRequest(
      `DELETE /classrooms/${classroom.id}/members/${uid}`,
    );
  }

  it('returns the new classroom with a code from the allowed alphabet', () => {
    expect(classroom).toEqual({
      id: expect.any(String),
      name: 'Algebra',
      ownerUid: owner.uid,
      inviteCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
      role: 'owner',
      memberCount: 1,
      createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
    });
  });

  it('lists the most recently joined classroom first', async () => {
    await member.createClassroom('Calculus');

    expect(
      (await member.fetchBody('GET /classrooms')).classrooms,
    ).toMatchObject([
      {name: 'Calculus', role: 'owner', memberCount: 1},
      {name: 'Algebra', role: 'member', memberCount: 2},
    ]);
  });

  it('sends the invite code to the owner only', async () => {
    async function readInviteCodes(user) {
      const records = [
        await user.joinClassroom(classroom),
        await user.fetchBody(`GET /classrooms/${classroom.id}`),
        ...(await user.fetchBody('GET /classrooms')).classrooms,
      ];
      return records.map(record => record.inviteCode);
    }

    expect(await readInviteCodes(owner)).toEqual(
      Array(3).fill(classroom.inviteCode),
    );
    expect(await readInviteCodes(member)).toEqual(Array(3).fill(undefined));
  });

  it('lists the members without their emails', async () => {
    const {members} = await member.fetchBody(
      `GET /classrooms/${classroom.id}/members`,
    );

    const joinedAt = expect.any(String);
    expect(members).toEqual([
      {uid: owner.uid, displayName: 'Owner', role: 'owner', joinedAt},
      {uid: member.uid, displayName: 'Member', role: 'member', joinedAt},
    ]);
  });

  it('joins the classroom ABCDEF with " abc-def "', async () => {
    const id = await createClassroomWithCodes('ABCDEF');

    expect((await sendJoin(member, ' abc-def ')).body).toMatchObject({
      id,
      role: 'member',
    });
  });

  it.each(['ZZZZZZ', 'ABC', 'ABCDE0', ''])(
    'answers the unknown code "%s" with 404',
    async code => {
      expectError(await sendJoin(member, code), 404, 'invite_code_not_found');
    },
  );

  it('draws another code when the first is in use', async () => {
    const id = await createClassroomWithCodes(classroom.inviteCode, 'GHJKLM');

    expect((await owner.fetchBody(`GET /classrooms/${id}`)).inviteCode).toBe(
      'GHJKLM',
    );
  });

  it('counts a member once after a repeated join', async () => {
    expect((await member.joinClassroom(classroom)).memberCount).toBe(2);
  });

  it('invalidates the old code when it is regenerated', async () => {
    const user = await api.signUpUser();

    const {inviteCode} = await regenerateCode();

    expectError(
      await sendJoin(user, classroom.inviteCode),
      404,
      'invite_code_not_found',
    );
    expect((await sendJoin(user, inviteCode)).status).toBe(200);
  });

  it('keeps a removed member from rejoining with the same code', async () => {
    await sendRemoval(member);

    expectError(
      await sendJoin(member, classroom.inviteCode),
      403,
      'removed_from_classroom',
    );
    expect(await member.fetchBody('GET /classrooms')).toEqual({classrooms: []});
  });

  it('keeps a member who left just before the removal from rejoining', async () => {
    await member.fetchBody(`POST /classrooms/${classroom.id}/leave`);

    await sendRemoval(member);

    expectError(
      await sendJoin(member, classroom.inviteCode),
      403,
      'removed_from_classroom',
    );
  });

  it('accepts a repeated removal', async () => {
    await sendRemoval(member);

    expect((await sendRemoval(member)).status).toBe(204);
  });

  it('admits a removed member with a regenerated code', async () => {
    await sendRemoval(member);

    const {inviteCode} = await regenerateCode();

    expect((await sendJoin(member, inviteCode)).status).toBe(200);
  });

  it('denies the feed to a member who left', async () => {
    await member.fetchBody(`POST /classrooms/${classroom.id}/leave`);

    expectError(
      await member.sendRequest(`GET /classrooms/${classroom.id}/posts`),
      403,
      'not_a_member',
    );
  });

  it('lets a member who left rejoin with the same code', async () => {
    await member.fetchBody(`POST /classrooms/${classroom.id}/leave`);

    expect((await sendJoin(member, classroom.inviteCode)).status).toBe(200);
  });

  it('does not let the owner leave', async () => {
    expectError(
      await owner.sendRequest(`POST /classrooms/${classroom.id}/leave`),
      403,
      'owner_cannot_leave',
    );
  });

  it("does not let the owner remove the owner's membership", async () => {
    expectError(await sendRemoval(owner), 403, 'owner_cannot_leave');
  });

  it("answers a deleted classroom's feed with 404", async () => {
    await owner.fetchBody(`DELETE /classrooms/${classroom.id}`);

    expectError(
      await member.sendRequest(`GET /classrooms/${classroom.id}/posts`),
      404,
      'classroom_not_found',
    );
  });
});
