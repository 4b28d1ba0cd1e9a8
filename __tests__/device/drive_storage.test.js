import '../../test/device/native_modules';

import {randomBytes} from 'node:crypto';

import {createDriveStorage} from '../../src/device/cloud/drive_storage';
import {
  VALID_TOKEN,
  createErrorReply,
  startDriveServer,
} from '../../test/device/drive_server';

const NOTE_PATH = 'device-a/notes/1.bin';
const NOTE_BYTES = Uint8Array.of(0, 13, 10, 255);
const LARGE_BYTES = new Uint8Array(randomBytes(2500000));

let drive;
let account;
let delaysMs;
let storage;

function createStorage(fetch = global.nodeGlobals.fetch) {
  return createDriveStorage({
    account,
    apiOrigin: drive.origin,
    fetch,
    waitForDelay: async delayMs => delaysMs.push(delayMs),
  });
}

function addFile(name, content = NOTE_BYTES) {
  drive.addFile({name, parents: ['appDataFolder']}, Buffer.from(content));
}

function interceptRequestOnce(reply, matchesRequest = () => true) {
  const replies = [reply];
  drive.interceptRequest = request => matchesRequest(request) && replies.pop();
}

beforeEach(async () => {
  drive = await startDriveServer();
  account = {
    getAccessToken: jest.fn(async () => VALID_TOKEN),
    invalidateAccessToken: jest.fn(async () => {}),
  };
  delaysMs = [];
  storage = createStorage();
});

describe('files', () => {
  it('reads back the bytes that it wrote', async () => {
    await storage.writeFile(NOTE_PATH, NOTE_BYTES);

    expect(await storage.readFile(NOTE_PATH)).toEqual(NOTE_BYTES);
  });

  it('lists the files under a prefix across every page', async () => {
    ['a/1', 'b/1', 'a/2', 'b/a/2', 'a/3'].forEach(path => addFile(path));

    expect(await storage.listFiles('a/')).toEqual([
      {path: 'a/1', size: 4},
      {path: 'a/2', size: 4},
      {path: 'a/3', size: 4},
    ]);
  });

  it('rejects instead of returning a partial list when a later page fails', async () => {
    ['a/1', 'a/2', 'a/3'].forEach(path => addFile(path));
    drive.interceptRequest = ({query}) =>
      query.has('pageToken') && createErrorReply(500, 'backendError');

    await expect(storage.listFiles('')).rejects.toMatchObject({
      code: 'cloud_unreachable',
    });
  });

  it('rejects a listing that Drive marks as incomplete', async () => {
    interceptRequestOnce({
      status: 200,
      body: JSON.stringify({incompleteSearch: true, files: []}),
    });

    await expect(storage.listFiles('')).rejects.toMatchObject({
      code: 'cloud_unreachable',
    });
  });

  it('reports a missing file as cloud_file_not_found', async () => {
    await expect(storage.readFile(NOTE_PATH)).rejects.toMatchObject({
      code: 'cloud_file_not_found',
    });
  });

  it('escapes quotes and backslashes in a searched name', async () => {
    const path = "a\\' or name != '";
    addFile(path);

    expect(await storage.readFile(path)).toEqual(NOTE_BYTES);
  });

  it('ignores a file that another device deleted first', async () => {
    addFile(NOTE_PATH);
    interceptRequestOnce(
      createErrorReply(404, 'notFound'),
      ({method}) => method === 'DELETE',
    );

    await expect(storage.deleteFile(NOTE_PATH)).resolves.toBeUndefined();
  });
});

describe('duplicate names', () => {
  beforeEach(() =>
    [[1], [1, 2], [1, 2, 3]].forEach(content => addFile(NOTE_PATH, content)),
  );

  it('lists the name once', async () => {
    expect(await storage.listFiles('')).toEqual([{path: NOTE_PATH, size: 3}]);
  });

  it('reads the newest file', async () => {
    expect(await storage.readFile(NOTE_PATH)).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('deletes every file', async () => {
    await storage.deleteFile(NOTE_PATH);

    expect(drive.files).toEqual([]);
  });
});

describe('authorization', () => {
  it('invalidates an expired token and repeats the request', async () => {
    account.getAccessToken.mockResolvedValueOnce('expired-token');

    await storage.writeFile(NOTE_PATH, NOTE_BYTES);

    expect(account.invalidateAccessToken.mock.calls).toEqual([
      ['expired-token'],
    ]);
    expect(drive.files).toHaveLength(1);
  });

  it('reports cloud_signed_out when the new token is refused too', async () => {
    account.getAccessToken.mockResolvedValue('revoked-token');

    await expect(storage.listFiles('')).rejects.toMatchObject({
      code: 'cloud_signed_out',
    });
  });

  it('reports cloud_signed_out when the token lacks the scope', async () => {
    interceptRequestOnce(createErrorReply(403, 'insufficientPermissions'));

    await expect(storage.listFiles('')).rejects.toMatchObject({
      code: 'cloud_signed_out',
    });
  });

  it('sends no request while no account is connected', async () => {
    account.getAccessToken.mockResolvedValue(null);

    await expect(storage.listFiles('')).rejects.toMatchObject({
      code: 'cloud_signed_out',
    });
    expect(drive.requests).toEqual([]);
  });
});

describe('failures', () => {
  it.each([
    [429, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
    [500, 'backendError'],
  ])('retries after status %i with reason %s', async (status, reason) => {
    interceptRequestOnce(createErrorReply(status, reason));

    await storage.writeFile(NOTE_PATH, NOTE_BYTES);

    expect(drive.files).toHaveLength(1);
  });

  it('waits as long as Retry-After asks', async () => {
    interceptRequestOnce(
      createErrorReply(429, 'rateLimitExceeded', {'Retry-After': '7'}),
    );

    await storage.listFiles('');

    expect(delaysMs).toEqual([7000]);
  });

  it('backs off exponentially and then reports cloud_unreachable', async () => {
    drive.interceptRequest = () => ({
      status: 502,
      body: '<html>Bad Gateway</html>',
    });

    await expect(storage.listFiles('')).rejects.toMatchObject({
      code: 'cloud_unreachable',
    });
    expect(delaysMs).toEqual([1000, 2000, 4000, 8000]);
  });

  it('reports a full account without retrying', async () => {
    interceptRequestOnce(createErrorReply(403, 'storageQuotaExceeded'));

    await expect(
      storage.writeFile(NOTE_PATH, NOTE_BYTES),
    ).rejects.toMatchObject({code: 'cloud_quota_exceeded'});
  });

  it('reports a network error as cloud_unreachable', async () => {
    storage = createStorage(() =>
      Promise.reject(new TypeError('fetch failed')),
    );

    await expect(storage.listFiles('')).rejects.toMatchObject({
      code: 'cloud_unreachable',
    });
  });
});

describe('a file above 1 MiB', () => {
  function listContentRanges() {
    return drive.requests.flatMap(
      ({headers}) => headers['content-range'] ?? [],
    );
  }

  it('uploads in chunks', async () => {
    await storage.writeFile(NOTE_PATH, LARGE_BYTES);

    expect(listContentRanges()).toEqual([
      'bytes 0-1048575/2500000',
      'bytes 1048576-2097151/2500000',
      'bytes 2097152-2499999/2500000',
    ]);
    expect(drive.files[0].content.equals(LARGE_BYTES)).toBe(true);
  });

  it('downloads in chunks, each with its own timeout', async () => {
    addFile(NOTE_PATH, LARGE_BYTES);

    const bytes = await storage.readFile(NOTE_PATH);

    expect(drive.requests.filter(({headers}) => headers.range)).toHaveLength(3);
    expect(Buffer.from(bytes).equals(LARGE_BYTES)).toBe(true);
  });

  it('downloads from a server that ignores Range', async () => {
    addFile(NOTE_PATH, LARGE_BYTES);
    drive.interceptRequest = ({headers}) =>
      headers.range && {status: 200, body: Buffer.from(LARGE_BYTES)};

    const bytes = await storage.readFile(NOTE_PATH);

    expect(Buffer.from(bytes).equals(LARGE_BYTES)).toBe(true);
  });

  it('resumes after the part of a failed chunk that Drive stored', async () => {
    drive.interceptRequest = ({method, body}) => {
      if (method === 'PUT' && drive.upload.content.length === 0) {
        drive.upload.content = body.subarray(0, 262144);
        return {status: 503};
      }
    };

    await storage.writeFile(NOTE_PATH, LARGE_BYTES);

    expect(listContentRanges()[2]).toBe('bytes 262144-1310719/2500000');
    expect(drive.files[0].content.equals(LARGE_BYTES)).toBe(true);
  });

  it('reports cloud_unreachable when the upload makes no progress', async () => {
    drive.interceptRequest = ({method}) => method === 'PUT' && {status: 503};

    await expect(
      storage.writeFile(NOTE_PATH, LARGE_BYTES),
    ).rejects.toMatchObject({code: 'cloud_unreachable'});
  });

  it('reports an account that fills up during the upload', async () => {
    interceptRequestOnce(
      createErrorReply(403, 'storageQuotaExceeded'),
      ({method}) => method === 'PUT',
    );

    await expect(
      storage.writeFile(NOTE_PATH, LARGE_BYTES),
    ).rejects.toMatchObject({code: 'cloud_quota_exceeded'});
  });
});
