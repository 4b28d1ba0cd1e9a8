import {
  MAX_MEDIA_BYTES,
  MAX_MEDIA_POST_COUNT,
  MediaUsage,
} from '../../../src/stores/classrooms/MediaUsage';
import {
  listFilePaths,
  readStoredText,
  restartDevice,
  sendPost,
  startClassroom,
} from '../../../test/classrooms';

describe('downloads of half the size limit each', () => {
  let owner, classroom;

  beforeEach(async () => {
    ({owner, classroom} = await startClassroom());
  });

  async function downloadNewImage(device) {
    const post = await sendPost(device, classroom, {imageCount: 1});
    jest
      .spyOn(device.services.files, 'getFileSize')
      .mockResolvedValueOnce(MAX_MEDIA_BYTES / 2);
    const path = await device.store.classrooms.media.loadAttachment(post, 0);
    return {post, path};
  }

  it('lose the oldest file to a third download, also after a restart', async () => {
    await downloadNewImage(owner);
    const second = await downloadNewImage(owner);

    const third = await downloadNewImage(await restartDevice(owner));

    expect(listFilePaths(owner)).toEqual([second.path, third.path]);
  });

  it('stop counting once their post is deleted', async () => {
    const first = await downloadNewImage(owner);
    const second = await downloadNewImage(owner);
    await owner.store.classrooms.deletePost(second.post);

    const third = await downloadNewImage(owner);

    expect(listFilePaths(owner)).toEqual([first.path, third.path]);
  });

  it('leave no record after sign-out', async () => {
    const {post} = await downloadNewImage(owner);

    await owner.store.account.signOut();

    expect(await readStoredText(owner)).not.toContain(post.id);
  });
});

it('evicts the oldest post beyond the post count limit', () => {
  const usage = MediaUsage.create();
  for (let index = 0; index < MAX_MEDIA_POST_COUNT; index++) {
    usage.recordDownload(`post-${index}`, 1);
  }

  expect(usage.recordDownload('latest', 1)).toEqual(['post-0']);
});
