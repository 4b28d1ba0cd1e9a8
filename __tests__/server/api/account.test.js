import {
  createApiClient,
  TEST_PASSWORD,
} from '../../../test/server/api_client.js';
import {describeApi, expectError} from '../../../test/server/api_suite.js';
import {createPdf} from '../../../test/server/files.js';

const PASSWORD_CHANGE = {
  currentPassword: TEST_PASSWORD,
  newPassword: 'new password',
};

describeApi('account', api => {
  let owner, member, classroom;

  beforeEach(async () => {
    ({owner, member, classroom} = await api.createClassroomWithMember());
  });

  function deleteAccount(user) {
    return user.fetchBody('DELETE /account', {password: TEST_PASSWORD});
  }

  it('reports the profile and the storage in use', async () => {
    await member.uploadFile(createPdf(500));

    expect(await member.fetchBody('GET /account')).toEqual({
      uid: member.uid,
      email: member.email,
      displayName: 'Member',
      storageUsedBytes: 500,
      storageQuotaBytes: 1024 ** 3,
    });
  });

  it('shows a new display name on earlier posts', async () => {
    await member.createPost(classroom);

    await member.fetchBody('PATCH /account', {displayName: ' Renamed '});

    expect((await owner.readFeed(classroom)).posts[0].authorName).toBe(
      'Renamed',
    );
  });

  it('signs in with the new password after a change', async () => {
    await member.fetchBody('POST /account/password', PASSWORD_CHANGE);

    const response = await api.anonymous.sendRequest('POST /auth/login', {
      email: member.email,
      password: 'new password',
    });
    expect(response.status).toBe(200);
  });

  it('ends only the other sessions when the password changes', async () => {
    const session = await api.anonymous.fetchBody('POST /auth/login', {
      email: member.email,
      password: TEST_PASSWORD,
    });
    const otherDevice = createApiClient(api.baseUrl, session);

    await member.fetchBody('POST /account/password', PASSWORD_CHANGE);

    expectError(
      await otherDevice.sendRequest('GET /account'),
      401,
      'unauthorized',
    );
    expect((await member.sendRequest('GET /account')).status).toBe(200);
  });

  it.each([
    ['POST /account/password', {...PASSWORD_CHANGE, currentPassword: 'wrong'}],
    ['POST /account/recovery-code', {password: 'wrong'}],
    ['DELETE /account', {password: 'wrong'}],
  ])('refuses %s with a wrong password', async (route, body) => {
    expectError(
      await member.sendRequest(route, body),
      400,
      'password_incorrect',
    );
  });

  describe('deletion', () => {
    it('revokes the access token', async () => {
      await deleteAccount(member);

      expectError(
        await member.sendRequest('GET /classrooms'),
        401,
        'unauthorized',
      );
    });

    it('frees the email', async () => {
      await deleteAccount(member);

      expect((await api.signUpUser({email: member.email})).uid).not.toBe(
        member.uid,
      );
    });

    it('deletes the owned classrooms', async () => {
      await owner.createPost(classroom);
      await member.createPost(classroom);

      await deleteAccount(owner);

      expect(await member.fetchBody('GET /classrooms')).toEqual({
        classrooms: [],
      });
    });

    it("reports the account's posts as deleted to polling members", async () => {
      const posts = [
        await member.createPost(classroom),
        await member.createPost(classroom),
      ];
      await owner.createPost(classroom);
      const {cursor} = await owner.readFeed(classroom);

      await deleteAccount(member);

      const changes = await owner.readFeed(classroom, {after: cursor});
      expect(changes.deletedPostIds).toEqual(posts.map(post => post.id));
    });

    it("succeeds for two accounts at once that posted in each other's classrooms", async () => {
      const otherClassroom = await member.createClassroom();
      await owner.joinClassroom(otherClassroom);
      await owner.createPost(otherClassroom);
      await member.createPost(classroom);

      await expect(
        Promise.all([owner, member].map(deleteAccount)),
      ).resolves.toHaveLength(2);
    });
  });
});
