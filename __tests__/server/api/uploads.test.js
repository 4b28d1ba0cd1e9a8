import {STORAGE_QUOTA_BYTES} from '@scrawlback/common/limits.js';
import sharp from 'sharp';
import {createFileForm} from '../../../test/server/api_client.js';
import {describeApi, expectError} from '../../../test/server/api_suite.js';
import {
  createImage,
  createNoiseImage,
  createPdf,
  createPng,
} from '../../../test/server/files.js';

const TEN_MEGABYTES = 10 * 1024 * 1024;

describeApi('uploads', api => {
  let user;

  beforeEach(async () => {
    user = await api.signUpUser();
  });

  async function readStorageState() {
    const {storageUsedBytes} = await user.fetchBody('GET /account');
    return {storageUsedBytes, fileCount: await api.countMediaFiles()};
  }

  async function expectRefusal(body, status, code) {
    const stateBefore = await readStorageState();

    expectError(await user.sendRequest('POST /media', body), status, code);

    expect(await readStorageState()).toEqual(stateBefore);
  }

  async function readImageMetadata(url) {
    return sharp(await user.fetchBody(`GET ${url}`)).metadata();
  }

  function fillQuota(freeByteCount) {
    const upload = {
      uploaderId: user.uid,
      kind: 'pdf',
      contentType: 'application/pdf',
      byteCount: STORAGE_QUOTA_BYTES - freeByteCount,
    };
    return api.services.repositories.media.createMedia(
      upload,
      STORAGE_QUOTA_BYTES,
    );
  }

  it('accepts 10 MB and returns the same bytes', async () => {
    const content = createPdf(TEN_MEGABYTES);

    const upload = await user.uploadFile(content);

    expect(upload).toMatchObject({kind: 'pdf', bytes: TEN_MEGABYTES});
    expect(content.equals(await user.fetchBody(`GET ${upload.url}`))).toBe(
      true,
    );
  });

  it.each([TEN_MEGABYTES + 1, TEN_MEGABYTES * 3])(
    'answers %i bytes with 413',
    async byteCount => {
      await expectRefusal(
        createFileForm(createPdf(byteCount)),
        413,
        'file_too_large',
      );
    },
  );

  it('scales down an image that re-encoding would enlarge beyond 10 MB', async () => {
    const content = await createNoiseImage(6000, 3000)
      .jpeg({quality: 55})
      .toBuffer();

    const upload = await user.uploadFile(content);

    expect(upload.bytes).toBeLessThanOrEqual(TEN_MEGABYTES);
    expect(upload.width).toBeLessThan(6000);
    expect(upload.width / upload.height).toBeCloseTo(2);
  });

  it.each(['jpeg', 'png', 'webp'])(
    'types %s content as an image, whatever its name',
    async format => {
      const content = await createImage().toFormat(format).toBuffer();

      const upload = await user.uploadFile(content, 'notes.pdf');

      expect(upload).toMatchObject({kind: 'image', width: 40, height: 20});
      expect(
        (await user.sendRequest(`GET ${upload.url}`)).headers,
      ).toMatchObject({
        'content-type': `image/${format}`,
        'content-length': String(upload.bytes),
        'x-content-type-options': 'nosniff',
      });
    },
  );

  it.each([
    ['a text file', 'plain text'],
    [
      'an SVG file',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
    ['an empty file', ''],
  ])('refuses %s named .png', async (_title, content) => {
    await expectRefusal(
      createFileForm(content, 'photo.png'),
      415,
      'unsupported_file_type',
    );
  });

  it('refuses a truncated image', async () => {
    const content = await createImage(400, 400).png().toBuffer();

    await expectRefusal(
      createFileForm(content.subarray(0, 200)),
      415,
      'unsupported_file_type',
    );
  });

  it('refuses an image of more than 64 megapixels', async () => {
    const content = await createImage(8001, 8000)
      .jpeg({optimiseCoding: false})
      .toBuffer();

    await expectRefusal(createFileForm(content), 415, 'unsupported_file_type');
  });

  it('refuses a JSON body', async () => {
    await expectRefusal({file: 'text'}, 400, 'invalid_request');
  });

  it('refuses a form without a file', async () => {
    const form = new FormData();
    form.append('file', 'text');

    await expectRefusal(form, 400, 'invalid_request');
  });

  it('refuses a form with two files', async () => {
    const form = createFileForm(createPdf());
    form.append('file', new Blob([createPdf()]));

    await expectRefusal(form, 400, 'invalid_request');
  });

  it.each([
    [encodeURIComponent('Week 1: 行列 "A".pdf'), 'Week 1: 行列 "A".pdf'],
    ['100% 行列 %41.pdf', '100% 行列 %41.pdf'],
    ['a%00b.pdf', 'ab.pdf'],
  ])('reads the PDF name %s as %s', async (encodedName, expectedName) => {
    const upload = await user.uploadFile(createPdf(), encodedName);

    expect(upload.fileName).toBe(expectedName);
  });

  it("keeps a PDF's name in any script", async () => {
    const upload = await user.uploadFile(createPdf(), '線形代数 Лекция 1.pdf');

    expect(upload.fileName).toBe('線形代数 Лекция 1.pdf');
  });

  it('makes a thumbnail with the proportions of the image', async () => {
    const upload = await user.uploadFile(
      await createImage(2000, 1000).png().toBuffer(),
    );

    expect(await readImageMetadata(upload.thumbnailUrl)).toMatchObject({
      format: 'jpeg',
      width: 640,
      height: 320,
    });
  });

  it('removes EXIF and GPS data from the image and its thumbnail', async () => {
    const content = await createImage()
      .withExif({
        IFD0: {Make: 'Camera'},
        IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'},
      })
      .jpeg()
      .toBuffer();
    expect(await sharp(content).metadata()).toHaveProperty('exif');

    const {url, thumbnailUrl} = await user.uploadFile(content);

    expect(await readImageMetadata(url)).not.toHaveProperty('exif');
    expect(await readImageMetadata(thumbnailUrl)).not.toHaveProperty('exif');
  });

  it('applies the EXIF orientation before removing it', async () => {
    const content = await createImage(40, 20)
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer();

    const {url, thumbnailUrl} = await user.uploadFile(content);

    expect(await readImageMetadata(url)).toMatchObject({width: 20, height: 40});
    expect(await readImageMetadata(thumbnailUrl)).toMatchObject({
      width: 20,
      height: 40,
    });
  });

  it('hides an unattached upload from other users', async () => {
    const {url} = await user.uploadFile(await createPng());
    const otherUser = await api.signUpUser();

    expectError(await otherUser.sendRequest(`GET ${url}`), 403, 'forbidden');
  });

  it('refuses a file that exceeds the quota by one byte', async () => {
    await fillQuota(100);

    await expectRefusal(
      createFileForm(createPdf(101)),
      409,
      'storage_quota_exceeded',
    );
  });

  it('keeps concurrent uploads within the quota', async () => {
    await fillQuota(200);

    await Promise.allSettled(
      [1, 2, 3, 4, 5].map(() => user.uploadFile(createPdf(100))),
    );

    expect((await readStorageState()).storageUsedBytes).toBe(
      STORAGE_QUOTA_BYTES,
    );
  });

  it('charges nothing when the file cannot be written', async () => {
    jest
      .spyOn(api.services.mediaStorage, 'saveFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await expectRefusal(createFileForm(await createPng()), 500, 'server_error');
  });
});
