import {execFileSync} from 'node:child_process';
import {strToU8, zipSync} from 'fflate';
import {exportArchive, importArchive} from '../../src/backup/archive';
import {concatenateBytes} from '../../src/backup/file_format';
import {writeManifest} from '../../src/backup/manifest';
import {BLOCK_BYTES, encodeTarEnd, encodeTarEntry} from '../../src/backup/tar';
import {
  addCompleteLibrary,
  addNote,
  addNotes,
  createDevice,
  dumpTables,
  listVisibleNotes,
} from '../../test/backup_devices';
import {createElement} from '../../test/item_factories';

const ARCHIVE_PATH = 'cache/backup.tar';

let source;
let target;

beforeEach(async () => {
  source = await createDevice();
  target = await createDevice();
});

async function exportBytes() {
  await exportArchive(source, ARCHIVE_PATH);
  return source.files.readBytes(ARCHIVE_PATH);
}

async function importBytes(bytes) {
  await target.files.writeBytes(ARCHIVE_PATH, bytes);
  return importArchive(target, ARCHIVE_PATH);
}

function prependEntry(path, archiveBytes) {
  return concatenateBytes([
    encodeTarEntry(path, strToU8('x'), 0),
    archiveBytes,
  ]);
}

async function createNewerArchive() {
  const entries = [];
  const directory = {
    writeFile: (path, bytes) => entries.push(encodeTarEntry(path, bytes, 0)),
  };
  await writeManifest(source, directory, {format_version: 2}, 1);
  return prependEntry(
    'audio/1.bin',
    concatenateBytes([...entries, encodeTarEnd()]),
  );
}

describe('an exported archive', () => {
  it('imports equal on another device, images included', async () => {
    await addCompleteLibrary(source);

    await importBytes(await exportBytes());

    expect(dumpTables(target)).toEqual(dumpTables(source));
    expect(target.files.bytesByPath).toEqual(source.files.bytesByPath);
  });

  it('is readable by tar', async () => {
    await addCompleteLibrary(source);

    const listing = execFileSync('tar', ['-tf', '-'], {
      input: Buffer.from(await exportBytes()),
      encoding: 'utf8',
    });

    expect(listing.match(/^\w+/gm)).toEqual([
      'notes',
      'notes',
      'images',
      'manifests',
    ]);
  });

  it('is written and read one entry at a time', async () => {
    addNotes(source, 40);
    const appendBytes = jest.spyOn(source.files, 'appendBytes');
    const readByteRange = jest.spyOn(target.files, 'readByteRange');
    const readBytes = jest.spyOn(target.files, 'readBytes');

    const archiveBytes = await exportBytes();
    await importBytes(archiveBytes);

    const lengths = [
      ...appendBytes.mock.calls.map(([, bytes]) => bytes.length),
      ...readByteRange.mock.calls.map(([, , length]) => length),
    ];
    expect(Math.max(...lengths)).toBeLessThan(archiveBytes.length / 5);
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('is deleted when writing it fails', async () => {
    addNotes(source, 2);
    jest
      .spyOn(source.files, 'appendBytes')
      .mockImplementationOnce(source.files.writeBytes)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(exportBytes()).rejects.toThrow('ENOSPC');

    expect(await source.files.hasFile(ARCHIVE_PATH)).toBe(false);
  });
});

describe('importing an archive', () => {
  it('names one corrupt note and restores the rest', async () => {
    addNotes(source, 3);
    const bytes = await exportBytes();
    bytes[BLOCK_BYTES + 20] ^= 1;

    const {skippedNotes} = await importBytes(bytes);

    expect(skippedNotes).toMatchObject([
      {note: {id: listVisibleNotes(source)[0].id}},
    ]);
    expect(listVisibleNotes(target)).toHaveLength(2);
  });

  it('skips a note whose image is outside the image directory', async () => {
    const image = createElement('image', {payload: {fileName: '../notes.db'}});
    addNote(source, {items: [image]});

    const {skippedNotes} = await importBytes(await exportBytes());

    expect(skippedNotes).toMatchObject([{reason: 'unreadable'}]);
  });
});

describe('a refused file changes nothing', () => {
  async function expectRefusal(bytes, code) {
    const expectedTables = dumpTables(target);

    await expect(importBytes(bytes)).rejects.toMatchObject({code});

    expect(dumpTables(target)).toEqual(expectedTables);
    expect([...target.files.bytesByPath.keys()]).toEqual([ARCHIVE_PATH]);
  }

  beforeEach(async () => {
    await addCompleteLibrary(source);
    addNote(target);
  });

  it.each([
    ['an empty file', new Uint8Array(0)],
    ['a text file', strToU8('Lecture notes\n'.repeat(100))],
    ['a ZIP file', zipSync({'notes.txt': strToU8('x')})],
    ['a tar file of something else', prependEntry('notes.txt', encodeTarEnd())],
  ])('%s', (_title, bytes) => expectRefusal(bytes, 'not_a_backup'));

  it.each([
    '../outside.bin',
    '/outside.bin',
    'images/../../outside.png',
    'notes\\..\\outside.bin',
  ])('an archive with the path %s', async path =>
    expectRefusal(prependEntry(path, await exportBytes()), 'not_a_backup'),
  );

  it('an archive of a newer format version', async () => {
    await expectRefusal(await createNewerArchive(), 'backup_too_new');
  });

  it('a truncated archive', async () => {
    await expectRefusal(
      (await exportBytes()).slice(0, -1500),
      'backup_damaged',
    );
  });

  it('an archive over 2 GB', async () => {
    jest.spyOn(target.files, 'getFileSize').mockResolvedValue(2e9 + 1);

    await expectRefusal(await exportBytes(), 'archive_too_large');
  });
});
