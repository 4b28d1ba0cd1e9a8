import {MAX_DRAFT_TEXT_LENGTH} from '../../../src/stores/classrooms/PostDraft';
import {
  countRequests,
  fillDraft,
  getDraft,
  listFilePaths,
  pollFeed,
  pollPostTexts,
  restartDevice,
  sendPost,
  startClassroom,
} from '../../../test/classrooms';
import {seedNote} from '../../../test/repositories';
import {waitUntil} from '../../../test/server/wait_until';

const OVERSIZED_TEXT = 'a'.repeat(3 * 1024 * 1024);

let server, owner, member, classroom;

beforeEach(async () => {
  ({server, owner, member, classroom} = await startClassroom());
});

async function sendWithFailure(mode, content) {
  const draft = await fillDraft(member, classroom, content);
  await server.failRequests({method: 'POST', path: '/posts', mode, count: 1});
  await draft.sendPost();
  return draft;
}

describe('sending', () => {
  it('uploads only the remainder, and creates one post, after the third of five uploads failed', async () => {
    const draft = await fillDraft(member, classroom, {imageCount: 5});
    await server.failRequests({path: '/media', skipCount: 2, count: 1});
    await draft.sendPost();
    await server.clearRequests();

    await draft.sendPost();

    expect(await countRequests(server, 'POST', '/media')).toBe(3);
    const posts = await pollFeed(owner, classroom);
    expect(posts.map(post => post.attachments.length)).toEqual([5]);
  });

  it('creates one post when a response is lost and the app restarts', async () => {
    await sendWithFailure('lost_response', {text: 'Once', imageCount: 1});

    const post = await getDraft(
      await restartDevice(member),
      classroom,
    ).sendPost();

    expect(await pollFeed(owner, classroom)).toEqual([post]);
  });

  it('keeps the earlier post and sends the new text when the draft changes after a lost response', async () => {
    const draft = await sendWithFailure('lost_response', {
      text: 'First',
      imageCount: 1,
    });

    draft.setText('Second');
    await draft.sendPost();

    expect(await pollFeed(owner, classroom)).toMatchObject([
      {text: 'First'},
      {text: 'Second', attachments: [{kind: 'image'}]},
    ]);
  });

  it('uploads again what the server no longer has', async () => {
    const draft = await fillDraft(member, classroom, {imageCount: 1});
    draft.recordUpload(
      draft.attachments[0].path,
      `/media/${member.services.crypto.createUuid()}`,
    );

    const post = await draft.sendPost();

    expect(post.attachments).toHaveLength(1);
  });

  it('keeps a failed draft across a restart and a purge of the cache', async () => {
    await sendWithFailure('disconnect', {text: 'Kept', imageCount: 1});
    await member.services.files.deletePath('cache');

    const draft = getDraft(await restartDevice(member), classroom);

    expect(draft.text).toBe('Kept');
    expect(listFilePaths(member)).toEqual([draft.attachments[0].path]);
  });

  it('keeps what the user types while the post is being sent', async () => {
    const draft = await fillDraft(member, classroom, {text: 'First'});

    const sending = draft.sendPost();
    draft.setText('First Second');
    await sending;

    expect(draft.text).toBe('Second');
  });

  it('posts the same text twice when it is written twice', async () => {
    await sendPost(member, classroom, {text: 'Yes'});
    await sendPost(member, classroom, {text: 'Yes'});

    expect(await pollPostTexts(owner, classroom)).toEqual(['Yes', 'Yes']);
  });

  it('deletes the files of a sent draft', async () => {
    await sendPost(member, classroom, {imageCount: 2});

    expect(listFilePaths(member)).toEqual([]);
  });

  it('refuses text of 2,001 characters before uploading anything', async () => {
    const draft = await fillDraft(member, classroom, {
      text: 'a'.repeat(2001),
      imageCount: 1,
    });

    await draft.sendPost();

    expect(draft.failure.error.code).toBe('post_too_long');
    expect(await countRequests(server, 'POST', '/media')).toBe(0);
  });

  it('clears the failure when the user edits the text', async () => {
    const draft = await fillDraft(member, classroom, {text: 'a'.repeat(2001)});
    await draft.sendPost();

    draft.setText('Shorter');

    expect(draft.failure).toBeNull();
  });
});

describe('a post that was deleted after its response was lost', () => {
  let draft;

  beforeEach(async () => {
    draft = await sendWithFailure('lost_response', {
      text: 'First',
      imageCount: 1,
    });
    const [post] = await pollFeed(owner, classroom);
    await owner.store.classrooms.deletePost(post);
  });

  it('is not created again by a retry', async () => {
    await draft.sendPost();

    expect(await pollFeed(owner, classroom)).toEqual([]);
  });

  it('ends the retry with the reason, and keeps the draft', async () => {
    await draft.sendPost();

    expect(draft.failure.error.code).toBe('post_deleted');
    expect(draft.text).toBe('First');
  });

  it('can be sent as a new post once the deletion has been reported', async () => {
    await draft.sendPost();

    await draft.sendPost();

    expect(await pollPostTexts(owner, classroom)).toEqual(['First']);
  });

  it('does not affect sending a changed draft', async () => {
    draft.setText('Second');

    await draft.sendPost();

    expect(await pollPostTexts(owner, classroom)).toEqual(['Second']);
  });
});

describe('editing', () => {
  it('refuses a paste of 3 MB at once', () => {
    const draft = getDraft(member, classroom);

    draft.setText(OVERSIZED_TEXT);

    expect(draft.failure.error.code).toBe('post_too_long');
  });

  it('keeps the earlier text across a restart after a refused paste', async () => {
    const draft = await fillDraft(member, classroom, {text: 'Kept'});

    draft.setText(`Kept${OVERSIZED_TEXT}`);

    expect(getDraft(await restartDevice(member), classroom).text).toBe('Kept');
  });

  it("accepts text above a post's limit, so that the user can shorten it", () => {
    const draft = getDraft(member, classroom);

    draft.setText('a'.repeat(MAX_DRAFT_TEXT_LENGTH));

    expect(draft.text).toHaveLength(MAX_DRAFT_TEXT_LENGTH);
  });
});

describe('cancelling', () => {
  it('keeps the draft, and reports no failure, when an upload is cancelled', async () => {
    const draft = await fillDraft(member, classroom, {
      text: 'Kept',
      imageCount: 2,
    });
    await server.failRequests({path: '/media', mode: 'timeout', skipCount: 1});
    const sending = draft.sendPost();
    await waitUntil(
      async () => (await countRequests(server, 'POST', '/media')) === 2,
    );

    draft.cancelTask();
    await sending;

    expect(draft).toMatchObject({text: 'Kept', failure: null, is_busy: false});
    expect(await pollFeed(owner, classroom)).toEqual([]);
  });

  it('posts a draft whose earlier attempt was cancelled', async () => {
    const draft = await fillDraft(member, classroom, {imageCount: 2});
    const sending = draft.sendPost();
    draft.cancelTask();
    await sending;

    const post = await draft.sendPost();

    expect(await pollFeed(owner, classroom)).toEqual([post]);
  });

  it("attaches nothing when a note's PDF is cancelled", async () => {
    const draft = getDraft(member, classroom);
    const attaching = draft.attachNote(seedNote(member.repositories).noteId);

    draft.cancelTask();
    await attaching;

    expect(draft).toMatchObject({has_content: false, failure: null});
  });
});
