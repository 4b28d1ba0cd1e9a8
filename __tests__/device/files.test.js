import '../../test/device/native_modules';

import {getDocumentAsync} from 'expo-document-picker';

import {documentPicker} from '../../src/device/document_picker';
import {files} from '../../src/device/files';
import {disk, nativeFileSystem} from '../../test/device/file_system';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));

const PATH = 'documents/images/a.jpg';
const BYTES = Uint8Array.of(0, 1, 128, 255);

describe('with an existing file', () => {
  beforeEach(() => files.writeBytes(PATH, BYTES));

  it('reads its bytes', async () => {
    expect(await files.readBytes(PATH)).toEqual(BYTES);
  });

  it('replaces it', async () => {
    await files.writeBytes(PATH, Uint8Array.of(9));

    expect(await files.readBytes(PATH)).toEqual(Uint8Array.of(9));
  });

  it('keeps it, and no other file, when a replacement fails midway', async () => {
    nativeFileSystem.writeFile.mockImplementationOnce(async path => {
      disk.set(path, Buffer.of(9));
      throw new Error('ENOSPC');
    });

    await expect(files.writeBytes(PATH, Uint8Array.of(9, 9))).rejects.toThrow(
      'ENOSPC',
    );

    expect([...disk.values()]).toEqual([Buffer.from(BYTES)]);
  });

  it.each([
    [1, 2, [1, 128]],
    [3, 10, [255]],
    [1, 0, []],
    [4, 1, []],
  ])(
    'reads offset %i and length %i as %j',
    async (offset, length, expectedBytes) => {
      expect(await files.readByteRange(PATH, offset, length)).toEqual(
        Uint8Array.from(expectedBytes),
      );
    },
  );

  it('lists it without the temporary file of an interrupted write', async () => {
    disk.set('/app/Documents/scrawlback/images/b.incomplete', Buffer.of(9));

    expect(await files.listFiles('documents/images')).toEqual(['a.jpg']);
  });

  it('deletes it together with its directory', async () => {
    await files.deletePath('documents/images');

    expect(await files.hasFile(PATH)).toBe(false);
  });
});

it('creates a file at the first append', async () => {
  await files.appendBytes('cache/export/a.zip', Uint8Array.of(1));
  await files.appendBytes('cache/export/a.zip', Uint8Array.of(2));

  expect(await files.readBytes('cache/export/a.zip')).toEqual(
    Uint8Array.of(1, 2),
  );
});

it('lists an absent directory as empty', async () => {
  expect(await files.listFiles('documents/images')).toEqual([]);
});

it('ignores the deletion of an absent path', async () => {
  await expect(files.deletePath(PATH)).resolves.toBeUndefined();
});

it.each([
  'documents/../SQLite/scrawlback.db',
  '/app/Documents/a',
  'images/a.jpg',
])('refuses the path %s', async path => {
  await expect(files.writeBytes(path, BYTES)).rejects.toThrow(RangeError);
});

it('percent-encodes the file name in a URI', () => {
  expect(files.getUri('cache/C# 100%?.pdf')).toBe(
    'file:///app/Caches/scrawlback/C%23%20100%25%3F.pdf',
  );
});

describe('documentPicker', () => {
  it('copies the picked file into the cache', async () => {
    disk.set('/app/Caches/DocumentPicker/7.zip', Buffer.from(BYTES));
    getDocumentAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [{uri: 'file:///app/Caches/DocumentPicker/7.zip'}],
    });

    const path = await documentPicker.pickFile();

    expect(path).toMatch(/^cache\//);
    expect(await files.readBytes(path)).toEqual(BYTES);
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValueOnce({canceled: true, assets: null});

    expect(await documentPicker.pickFile()).toBeNull();
  });
});
