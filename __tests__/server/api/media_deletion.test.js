import {deleteExpiredRecords} from '../../../server/cleanup.js';
import {TEST_PASSWORD} from '../../../test/server/api_client.js';
import {describeApi, expectError} from '../../../test/server/api_suite.js';
import {createPng} from '../../../test/server/files.js';

const HOUR_MS = 60 * 60 * 1000;

describeApi('media deletion', api => {
  let owner, member, classroom, upload;

  beforeEach(async () => {
    ({owner, member, classroom} = await api.createClassroomWithMember());
    upload = await member.uploadFile(await createPng());
  });

  function attachUpload() {
    return member.createPost(classroom, {attachments: [upload]});
  }

  function runCleanup({elapsedHours}) {
    return deleteExpiredRecords(
      api.services,
      api.app.log,
      new Date(Date.now() + elapsedHours * HOUR_MS),
    );
  }

  function countUploadFiles() {
    return api.countMediaFiles(upload.url.split('/').at(-1));
  }

  async function expectUploadDeleted(viewer) {
    expectError(
      await viewer.sendRequest(`GET ${upload.url}`),
      404,
      'not_found',
    );
    expect(await countUploadFiles()).toBe(0);
  }

  it('deletes an image and its thumbnail with their post', async () => {
    const post = await attachUpload();

    await owner.fetchBody(`DELETE /posts/${post.id}`);

    await expectUploadDeleted(member);
  });

  it('deletes media with its classroom', async () => {
    await attachUpload();

    await owner.fetchBody(`DELETE /classrooms/${classroom.id}`);

    await expectUploadDeleted(member);
  });

  it("deletes attached media with the uploader's account", async () => {
    await attachUpload();

    await member.fetchBody('DELETE /account', {password: TEST_PASSWORD});

    await expectUploadDeleted(owner);
  });

  it("deletes an unattached upload with the uploader's account", async () => {
    await member.fetchBody('DELETE /account', {password: TEST_PASSWORD});

    await expectUploadDeleted(owner);
  });

  it("deletes media with the account of the classroom's owner", async () => {
    await attachUpload();

    await owner.fetchBody('DELETE /account', {password: TEST_PASSWORD});

    await expectUploadDeleted(member);
  });

  it('deletes an unattached upload after 24 hours', async () => {
    await runCleanup({elapsedHours: 25});

    await expectUploadDeleted(member);
  });

  it('keeps an unattached upload for 23 hours', async () => {
    await runCleanup({elapsedHours: 23});

    expect(await countUploadFiles()).toBe(2);
  });

  it('keeps an attached upload after 24 hours', async () => {
    await attachUpload();

    await runCleanup({elapsedHours: 25});

    expect(await countUploadFiles()).toBe(2);
  });

  it('retries a failed file deletion in the next cleanup', async () => {
    const post = await attachUpload();
    const deleteFileSpy = jest
      .spyOn(api.services.mediaStorage, 'deleteFile')
      .mockRejectedValue(new Error('EIO'));
    await member.fetchBody(`DELETE /posts/${post.id}`);
    deleteFileSpy.mockRestore();

    await runCleanup({elapsedHours: 0});

    await expectUploadDeleted(member);
  });
});
