import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../../../test/server/api_client.js';
import {describeApi, expectError} from '../../../test/server/api_suite.js';
import {createPdf} from '../../../test/server/files.js';

describeApi('an idempotency key', api => {
  let owner, member, classroom;

  beforeEach(async () => {
    ({owner, member, classroom} = await api.createClassroomWithMember());
  });

  function sendPost(user, {key = 'draft-1', attachments} = {}) {
    return user.sendRequest(
      `POST /classrooms/${classroom.id}/posts`,
      {text: 'Hello', attachments},
      {'idempotency-key': key},
    );
  }

  async function listPosts() {
    return (await owner.readFeed(classroom)).posts;
  }

  it('shows a post once when it is repeated because its response was lost', async () => {
    const attachments = [await member.uploadFile(createPdf())];
    const {body: post} = await sendPost(member, {attachments});

    const {body: repeatedPost} = await sendPost(member, {attachments});

    expect(repeatedPost).toEqual(post);
    expect(await listPosts()).toEqual([post]);
  });

  it('answers concurrent repeats with one post', async () => {
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => sendPost(member)),
    );

    const posts = await listPosts();
    expect(posts).toHaveLength(1);
    expect(responses.map(({body}) => body)).toEqual(Array(4).fill(posts[0]));
  });

  it("is independent of another author's equal key", async () => {
    await sendPost(member);
    await sendPost(owner);

    expect(await listPosts()).toHaveLength(2);
  });

  it('refuses to repeat a post that the owner deleted', async () => {
    const {body: post} = await sendPost(member);
    await owner.fetchBody(`DELETE /posts/${post.id}`);

    expectError(await sendPost(member), 410, 'post_deleted');
    expect(await listPosts()).toEqual([]);
  });

  it('stays usable after its post is refused', async () => {
    const attachments = [{url: `/media/${randomUUID()}`}];
    expectError(
      await sendPost(member, {attachments}),
      422,
      'attachment_invalid',
    );

    const {body: post} = await sendPost(member);

    expect(await listPosts()).toEqual([post]);
  });

  it("does not prevent the deletion of its author's account", async () => {
    await sendPost(member);

    const response = await member.sendRequest('DELETE /account', {
      password: TEST_PASSWORD,
    });

    expect(response.status).toBe(204);
  });

  it('does not prevent the deletion of its classroom', async () => {
    await sendPost(member);

    const response = await owner.sendRequest(
      `DELETE /classrooms/${classroom.id}`,
    );

    expect(response.status).toBe(204);
  });

  it('is refused with 129 characters', async () => {
    const response = await sendPost(member, {key: 'k'.repeat(129)});

    expectError(response, 400, 'invalid_request');
  });
});
