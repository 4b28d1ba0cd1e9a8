import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {strToU8, zipSync} from 'fflate';
import {exportArchive, importArchive} from '../../src/backup/archive';
import {compressLines} from '../../src/backup/compressed_lines';
import {buildManifestPath, computeFileHash} from '../../src/backup/file_format';
import {
  BLOCK_BYTES,
  encodeTarEnd,
  encodeTarEntry,
  listTarEntries,
} from '../../src/backup/tar';
import {concatenateBytes} from '../../src/utils/bytes';
import {
  addCompleteLibrary,
  addNote,
  addNotes,
  createDevice,
  dumpTables,
  listVisibleNotes,
} from '../../test/backup_devices';
import {registerCleanup} from '../../test/cleanup';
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
  const bytes = await compressLines(source, [
    '{"format_version":2}',
    '["audio",{}]',
  ]);
  const path = buildManifestPath(1, await computeFileHash(source, bytes));
  return prependEntry(
    'audio/1.bin',
    concatenateBytes([encodeTarEntry(path, bytes, 0), encodeTarEnd()]),
  );
}

// Extracts archiveBytes into a directory, and returns that directory as a tar file.
function repackAsTar(archiveBytes, tarOptions) {
  const parentDirectory = mkdtempSync(`${tmpdir()}/scrawlback-`);
  registerCleanup(() => rmSync(parentDirectory, {recursive: true}));
  const directory = `${parentDirectory}/Scrawlback-2027-01-08`;
  mkdirSync(directory);
  execFileSync('tar', ['-xmf', '-', '-C', directory], {
    input: Buffer.from(archiveBytes),
  });
  writeFileSync(`${directory}/.DS_Store`, 'x');
  return execFileSync('tar', [
    ...tarOptions,
    '-cf',
    '-',
    '-C',
    parentDirectory,
    '.',
  ]);
}

// Resolves to the ZIP file that macOS makes of the extracted archiveBytes.
async function repackAsZip(archiveBytes, level) {
  const entries = await listTarEntries(source, {
    readRange: (offset, length) => archiveBytes.slice(offset, offset + length),
  });
  const bytesByPath = {'My notes/': new Uint8Array(0)};
  for (const {path, readContent} of entries) {
    bytesByPath[`My notes/${path}`] = readContent();
    bytesByPath[`__MACOSX/My notes/${path.replace('/', '/._')}`] = strToU8('x');
  }
  return zipSync(bytesByPath, {level, extra: {0x5455: new Uint8Array(5)}});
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
  it.each([
    [
      "a tar file of the system's default format",
      bytes => repackAsTar(bytes, []),
    ],
    ['a pax tar file', bytes => repackAsTar(bytes, ['--format=pax'])],
    ['a compressed ZIP file', bytes => repackAsZip(bytes, 6)],
    ['an uncompressed ZIP file', bytes => repackAsZip(bytes, 0)],
  ])(
    'gives the same library after it was repacked as %s',
    async (_title, repackArchive) => {
      await addCompleteLibrary(source);

      const {skippedNotes} = await importBytes(
        await repackArchive(await exportBytes()),
      );

      expect(skippedNotes).toEqual([]);
      expect(dumpTables(target)).toEqual(dumpTables(source));
    },
  );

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
    ['a ZIP file of something else', zipSync({'notes.txt': strToU8('x')})],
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

  it('a truncated ZIP file', async () => {
    const bytes = await repackAsZip(await exportBytes(), 6);

    await expectRefusal(bytes.slice(0, -100), 'backup_damaged');
  });

  it('an archive with two manifests', async () => {
    const path = buildManifestPath(1, '0'.repeat(64));

    await expectRefusal(
      prependEntry(path, await exportBytes()),
      'not_a_backup',
    );
  });

  it('an archive over 2 GB', async () => {
    jest.spyOn(target.files, 'getFileSize').mockResolvedValue(2e9 + 1);

    await expectRefusal(await exportBytes(), 'archive_too_large');
  });
});
