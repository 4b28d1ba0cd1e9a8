import {nativeImagePicker} from '../../test/device/native_modules';

import {files} from '../../src/device/files';
import {imagePicker} from '../../src/device/image_picker';
import {disk} from '../../test/device/file_system';

function pickWithResponse(response, maxCount = 5) {
  nativeImagePicker.launchImageLibrary.mockImplementationOnce(
    (options, callback) => callback(response),
  );
  return imagePicker.pickImages({maxCount, maxEdgePx: 2048});
}

function createAsset({type = 'image/jpg', ...photo} = {}) {
  const path = `/app/tmp/photo ${disk.size}`;
  disk.set(
    path,
    Buffer.from(JSON.stringify({width: 800, height: 600, ...photo})),
  );
  return {uri: `file://${encodeURI(path)}`, type};
}

it.each([
  [
    {width: 4032, height: 3024},
    {width: 2048, height: 1536},
  ],
  [
    {width: 3024, height: 4032},
    {width: 1536, height: 2048},
  ],
  [
    {width: 800, height: 600},
    {width: 800, height: 600},
  ],
])('returns a photo of %j at %j', async (size, expectedSize) => {
  expect(await pickWithResponse({assets: [createAsset(size)]})).toMatchObject([
    expectedSize,
  ]);
});

it('re-encodes even a small photo, which removes its location', async () => {
  const [{path}] = await pickWithResponse({
    assets: [createAsset({format: 'heic', location: '52N 13E'})],
  });

  const content = JSON.parse(Buffer.from(await files.readBytes(path)));
  expect(content).toEqual({width: 800, height: 600, format: 'jpeg'});
});

it('keeps a PNG as PNG', async () => {
  const [image] = await pickWithResponse({
    assets: [createAsset({type: 'image/png'})],
  });

  expect(image).toMatchObject({
    mimeType: 'image/png',
    path: expect.stringMatching(/^cache\/.*\.png$/),
  });
});

it('leaves only the re-encoded file on disk', async () => {
  await pickWithResponse({assets: [createAsset()]});

  expect([...disk.keys()]).toEqual([
    expect.stringContaining('/picked_images/'),
  ]);
});

it('returns at most maxCount images', async () => {
  expect(
    await pickWithResponse({assets: [createAsset(), createAsset()]}, 1),
  ).toHaveLength(1);
});

it('returns no images when the user cancels', async () => {
  expect(await pickWithResponse({didCancel: true})).toEqual([]);
});

it('reports a denied permission as photo_permission_denied', async () => {
  await expect(
    pickWithResponse({errorCode: 'permission'}),
  ).rejects.toMatchObject({code: 'photo_permission_denied'});
});

it('rejects for any other picker error', async () => {
  await expect(
    pickWithResponse({errorCode: 'others', errorMessage: 'Activity error'}),
  ).rejects.toThrow('Activity error');
});
