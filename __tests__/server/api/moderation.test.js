import {randomUUID} from 'node:crypto';
import {describeApi, expectError} from '../../../test/server/api_suite.js';

describeApi('moderation', api => {
  let owner, member, author, classroom, post;

  beforeEach(async () => {
    ({owner, member, classroom} = await api.createClassroomWithMember());
    author = await api.signUpUser({displayName: 'Author'});
    await author.joinClassroom(classroom);
    post = await author.createPost(classroom);
  });

  async function listReports({id} = classroom) {
    return (await owner.fetchBody(`GET /classrooms/${id}/reports`)).reports;
  }

  describe('a report', () => {
    beforeEach(() => member.fetchBody(`POST /posts/${post.id}/report`));

    it('reaches the owner without naming the reporter', async () => {
      expect(await listReports()).toEqual([
        {post, reportCount: 1, lastReportedAt: expect.any(String)},
      ]);
    });

    it('counts each reporter once', async () => {
      await member.fetchBody(`POST /posts/${post.id}/report`);
      await owner.fetchBody(`POST /posts/${post.id}/report`);

      expect(await listReports()).toMatchObject([{reportCount: 2}]);
    });

    it('is not listed in another classroom', async () => {
      expect(await listReports(await owner.createClassroom())).toEqual([]);
    });

    it('reaches an owner who blocked the author', async () => {
      await owner.fetchBody(`PUT /blocks/${author.uid}`);

      expect(await listReports()).toHaveLength(1);
    });

    it('can be dismissed while the post stays', async () => {
      await owner.fetchBody(`DELETE /posts/${post.id}/reports`);

      expect(await listReports()).toEqual([]);
      expect((await member.readFeed(classroom)).posts).toEqual([post]);
    });

    it('is deleted with its post', async () => {
      await owner.fetchBody(`DELETE /posts/${post.id}`);

      expect(await listReports()).toEqual([]);
    });
  });

  describe('a block', () => {
    beforeEach(() => member.fetchBody(`PUT /blocks/${author.uid}`));

    it('is listed with the display name', async () => {
      expect(await member.fetchBody('GET /blocks')).toEqual({
        users: [{uid: author.uid, displayName: 'Author'}],
      });
    });

    it("hides the author's posts from the blocker only", async () => {
      expect((await member.readFeed(classroom)).posts).toEqual([]);
      expect((await owner.readFeed(classroom)).posts).toEqual([post]);
    });

    it("hides the author's new posts from polls", async () => {
      const {cursor} = await member.readFeed(classroom);
      await author.createPost(classroom);
      const ownerPost = await owner.createPost(classroom);

      expect((await member.readFeed(classroom, {after: cursor})).posts).toEqual(
        [ownerPost],
      );
    });

    it('can be removed', async () => {
      await member.fetchBody(`DELETE /blocks/${author.uid}`);

      expect((await member.readFeed(classroom)).posts).toEqual([post]);
    });
  });

  it('answers a block of an unknown user with 404', async () => {
    expectError(
      await member.sendRequest(`PUT /blocks/${randomUUID()}`),
      404,
      'not_found',
    );
  });
});
