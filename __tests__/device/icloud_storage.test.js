import {createICloudStorage} from '../../src/device/cloud/icloud_storage';

function createStorage(container, {isOnline = true} = {}) {
  return createICloudStorage({
    container,
    fetchIsOnline: async () => isOnline,
    waitForDelay: async () => {},
  });
}

function rejectWithCode(code) {
  return Promise.reject(
    Object.assign(new Error('The native call failed'), {code}),
  );
}

it.each([
  ['available', true],
  ['signed_out', false],
])(
  'reports the account as %s when isSignedIn is %s',
  async (expectedStatus, isSignedIn) => {
    const storage = createStorage({isSignedIn: async () => isSignedIn});

    expect(await storage.getAccountStatus()).toBe(expectedStatus);
  },
);

it('lists only the files under the prefix', async () => {
  const files = [
    {path: 'a/1', size: 1},
    {path: 'b/1', size: 2},
  ];
  const storage = createStorage({listFiles: async () => files});

  expect(await storage.listFiles('b/')).toEqual([{path: 'b/1', size: 2}]);
});

describe('on a device that is still downloading the index', () => {
  const files = [
    {path: 'a/1', size: 1},
    {path: 'a/2', size: 2},
  ];

  it.each([
    ['empty', [[], [], []]],
    ['growing', [[], files.slice(0, 1)]],
  ])('repeats the first listing while it is %s', async (_state, listings) => {
    const storage = createStorage({
      listFiles: async () => listings.shift() ?? files,
    });

    expect(await storage.listFiles('')).toEqual(files);
  });

  it('reports no files when the index stays empty', async () => {
    const storage = createStorage({listFiles: async () => []});

    expect(await storage.listFiles('')).toEqual([]);
  });

  it('queries once for a later listing', async () => {
    const listFiles = jest.fn(async () => []);
    const storage = createStorage({listFiles});
    await storage.listFiles('');
    listFiles.mockClear();

    await storage.listFiles('');

    expect(listFiles).toHaveBeenCalledTimes(1);
  });
});

it('rejects a listing while offline instead of returning an empty one', async () => {
  const storage = createStorage({listFiles: async () => []}, {isOnline: false});

  await expect(storage.listFiles('')).rejects.toMatchObject({
    code: 'cloud_unreachable',
  });
});

it.each([
  ['cloud_file_not_found', 'cloud_file_not_found'],
  ['cloud_signed_out', 'cloud_signed_out'],
  ['ERR_UNEXPECTED', 'cloud_unreachable'],
])(
  'converts the native code %s to the AppError %s',
  async (nativeCode, expectedCode) => {
    const storage = createStorage({readFile: () => rejectWithCode(nativeCode)});

    await expect(storage.readFile('a/1')).rejects.toMatchObject({
      name: 'AppError',
      code: expectedCode,
    });
  },
);

describe('confirmUploaded', () => {
  it('waits for as long as the uploads make progress', async () => {
    const paths = Array.from({length: 100}, (_, index) => `a/${index}`);
    const filterPendingUploads = jest.fn(async pendingPaths =>
      pendingPaths.slice(1),
    );

    await createStorage({filterPendingUploads}).confirmUploaded(paths);

    expect(filterPendingUploads).toHaveBeenLastCalledWith(['a/99']);
  });

  it('rejects when the uploads stall', async () => {
    const storage = createStorage({filterPendingUploads: async paths => paths});

    await expect(storage.confirmUploaded(['a/1'])).rejects.toMatchObject({
      code: 'cloud_unreachable',
    });
  });

  it('reports a full account', async () => {
    const storage = createStorage({
      filterPendingUploads: () => rejectWithCode('cloud_quota_exceeded'),
    });

    await expect(storage.confirmUploaded(['a/1'])).rejects.toMatchObject({
      code: 'cloud_quota_exceeded',
    });
  });
});
