import {MAX_ATTACHMENT_BYTES} from '@scrawlback/common/limits.js';
import {
  countRequests,
  createPickedImage,
  fillDraft,
  getDraft,
  startClassroom,
} from '../../../test/classrooms';
import {seedNote} from '../../../test/repositories';

let server, member, classroom;

beforeEach(async () => {
  ({server, member, classroom} = await startClassroom());
});

describe('a PDF whose notebook locked after it was attached', () => {
  let draft;

  beforeEach(async () => {
    draft = getDraft(member, classroom);
    const {noteId, notebookId} = seedNote(member.repositories);
    await draft.attachNote(noteId);
    await member.store.lock.addLock(notebookId);
  });

  it('is not uploaded when authentication is cancelled', async () => {
    member.services.biometrics.result = 'cancelled';

    await draft.sendPost();

    expect(await countRequests(server, 'POST', '/media')).toBe(0);
  });

  it('is posted after authentication', async () => {
    expect((await draft.sendPost()).attachments).toMatchObject([{kind: 'pdf'}]);
  });
});

describe('attaching', () => {
  it('refuses a sixth attachment', async () => {
    const draft = await fillDraft(member, classroom, {imageCount: 5});

    await draft.attachImages();

    expect(draft.attachments).toHaveLength(5);
    expect(draft.failure.error.code).toBe('too_many_attachments');
  });

  it('refuses an oversized image and keeps the others', async () => {
    const draft = getDraft(member, classroom);
    const image = createPickedImage();
    member.services.imagePicker.chooseImages = async () => [
      {...image, bytes: new Uint8Array(MAX_ATTACHMENT_BYTES + 1)},
      image,
    ];

    await draft.attachImages();

    expect(draft.attachments).toHaveLength(1);
    expect(draft.failure.error.code).toBe('file_too_large');
  });

  it('posts a note as a PDF that is named after it', async () => {
    const draft = getDraft(member, classroom);
    const {noteId} = seedNote(member.repositories);
    member.store.notifyDataChanged();

    await draft.attachNote(noteId);

    expect(draft.failure).toBeNull();
    expect((await draft.sendPost()).attachments).toMatchObject([
      {kind: 'pdf', fileName: 'Week 1.pdf'},
    ]);
  });
});
