import {randomUUID} from 'node:crypto';
import {describeApi} from '../../../test/server/api_suite.js';
import {createPdf} from '../../../test/server/files.js';

describeApi('creating a post', api => {
  let owner, member, classroom;

  beforeEach(async () => {
    ({owner, member, classroom} = await api.createClassroomWithMember());
  });

  function uploadFiles(fileCount) {
    return Promise.all(
      Array.from({length: fileCount}, () => member.uploadFile(createPdf())),
    );
  }

  async function expectRefusal(body, {status, ...error}) {
    const feedBefore = await owner.readFeed(classroom);

    const response = await member.sendRequest(
      `POST /classrooms/${classroom.id}/posts`,
      body,
    );

    expect(response).toMatchObject({status, body: error});
    expect(await owner.readFeed(classroom)).toEqual(feedBefore);
  }

  function expectAttachmentRefusal(attachments) {
    return expectRefusal(
      {attachments},
      {status: 422, code: 'attachment_invalid'},
    );
  }

  it('returns the record that the feed then shows', async () => {
    const post = await member.createPost(classroom, {text: ' Hello\nworld '});

    expect(post).toMatchObject({
      classroomId: classroom.id,
      authorUid: member.uid,
      authorName: 'Member',
      text: 'Hello\nworld',
      attachments: [],
    });
    expect((await owner.readFeed(classroom)).posts).toEqual([post]);
  });

  it.each([
    ['2,000 letters', 'x'.repeat(2000)],
    ['2,000 emoji', '😀'.repeat(2000)],
    ['quotes, markup and right-to-left text', `'); -- <b>"$1"</b> \\ مرحبا`],
  ])('stores %s unchanged', async (_title, text) => {
    await member.createPost(classroom, {text});

    expect((await owner.readFeed(classroom)).posts[0].text).toBe(text);
  });

  it.each([
    [
      '2,001 characters',
      'x'.repeat(2001),
      'post_too_long',
      'must have at most 2000 characters',
    ],
    [
      'an empty post',
      '',
      'post_empty',
      'is required when there are no attachments',
    ],
    [
      'only whitespace',
      ' \n\u200B ',
      'post_empty',
      'is required when there are no attachments',
    ],
    [
      'a NUL character',
      'a\0b',
      'invalid_character',
      'must not contain control characters',
    ],
  ])('refuses %s and stores nothing', async (_title, text, code, rule) => {
    await expectRefusal(
      {text},
      {status: 400, code, message: `body.text ${rule}`},
    );
  });

  describe('with attachments', () => {
    it('keeps five in the given order, with no text', async () => {
      const attachments = (await uploadFiles(5)).reverse();

      await member.createPost(classroom, {attachments});

      expect((await owner.readFeed(classroom)).posts[0].attachments).toEqual(
        attachments,
      );
    });

    it('takes kind and size from the upload, not from the request', async () => {
      const [upload] = await uploadFiles(1);

      const post = await member.createPost(classroom, {
        attachments: [{url: upload.url, kind: 'image', bytes: 1}],
      });

      expect(post.attachments).toEqual([upload]);
    });

    it('refuses a sixth', async () => {
      await expectRefusal(
        {attachments: await uploadFiles(6)},
        {
          status: 400,
          code: 'too_many_attachments',
          message: 'body.attachments must have at most 5 items',
        },
      );
    });

    it("refuses another user's upload", async () => {
      await expectAttachmentRefusal([await owner.uploadFile(createPdf())]);
    });

    it('refuses an outside URL, even with the path of an upload', async () => {
      const [{url}] = await uploadFiles(1);

      await expectAttachmentRefusal([{url: `https://files.example.org${url}`}]);
    });

    it('refuses one upload listed twice', async () => {
      const [upload] = await uploadFiles(1);

      await expectAttachmentRefusal([upload, upload]);
    });

    it('refuses an upload that belongs to an earlier post', async () => {
      const attachments = await uploadFiles(1);
      await member.createPost(classroom, {attachments});

      await expectAttachmentRefusal(attachments);
    });

    it('leaves the valid uploads of a refused post attachable', async () => {
      const attachments = await uploadFiles(1);
      await expectAttachmentRefusal([
        ...attachments,
        {url: `/media/${randomUUID()}`},
      ]);

      expect(await member.createPost(classroom, {attachments})).toMatchObject({
        attachments,
      });
    });
  });
});
