import {AppError} from '../utils/app_error';
import {
  IMAGE_PATH_PATTERN,
  listManifestPaths,
  MANIFEST_PATH_PATTERN,
  MAX_FILE_BYTES,
  NOTE_PATH_PATTERN,
} from './file_format';
import {readManifest, writeManifest} from './manifest';
import {mergeSnapshot} from './merge_snapshot';
import {writeSnapshotFiles} from './snapshot_writer';
import {
  BLOCK_BYTES,
  encodeTarEnd,
  encodeTarEntry,
  getEntryLength,
  isTarEnd,
  parseTarHeader,
} from './tar';

// An archive is one snapshot's files in a tar file, written and read one entry at a time.
export const ARCHIVE_MIME_TYPE = 'application/x-tar';
// Offsets stay within the signed 32-bit range of the native file APIs.
export const MAX_ARCHIVE_GIGABYTES = 2;

const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_GIGABYTES * 1e9;
const MAX_ENTRY_COUNT = 100000;
const PATH_PATTERNS = [
  MANIFEST_PATH_PATTERN,
  NOTE_PATH_PATTERN,
  IMAGE_PATH_PATTERN,
];

function assertArchiveSize(size) {
  if (size > MAX_ARCHIVE_BYTES) {
    throw new AppError(
      'archive_too_large',
      `Archive size ${size} exceeds ${MAX_ARCHIVE_BYTES} bytes`,
      {maxGigabytes: MAX_ARCHIVE_GIGABYTES},
    );
  }
}

// archivePath must not exist yet.
export async function exportArchive(context, archivePath) {
  const {files, clock} = context;
  const sizesByPath = new Map();
  let archiveSize = 0;

  function appendBytes(bytes) {
    archiveSize += bytes.length;
    assertArchiveSize(archiveSize);
    return files.appendBytes(archivePath, bytes);
  }

  const directory = {
    sizesByPath,
    async writeFile(path, bytes) {
      await appendBytes(encodeTarEntry(path, bytes, clock.getWallTimeMs()));
      sizesByPath.set(path, bytes.length);
    },
  };
  try {
    const manifest = await writeSnapshotFiles(context, directory);
    await writeManifest(context, directory, manifest, 1);
    await appendBytes(encodeTarEnd());
  } catch (error) {
    await files.deletePath(archivePath);
    throw error;
  }
}

function isSnapshotPath(path) {
  return PATH_PATTERNS.some(pattern => pattern.test(path));
}

// Resolves to the {offset, size} of each entry's content, by path.
async function indexEntries({files, yieldControl}, archivePath) {
  const entriesByPath = new Map();
  let offset = 0;
  for (let entryCount = 0; entryCount <= MAX_ENTRY_COUNT; entryCount++) {
    await yieldControl();
    const block = await files.readByteRange(archivePath, offset, BLOCK_BYTES);
    if (isTarEnd(block)) {
      return entriesByPath;
    }
    const header = parseTarHeader(block);
    if (!header || header.size > MAX_FILE_BYTES) {
      throw new AppError(
        [...entriesByPath.keys()].some(isSnapshotPath)
          ? 'backup_damaged'
          : 'not_a_backup',
        `No valid tar header at offset ${offset}`,
      );
    }
    entriesByPath.set(header.path, {
      offset: offset + BLOCK_BYTES,
      size: header.size,
    });
    offset += getEntryLength(header.size);
  }
  throw new AppError('not_a_backup', `Over ${MAX_ENTRY_COUNT} entries`);
}

async function openArchive(context, archivePath) {
  const {files} = context;
  assertArchiveSize(await files.getFileSize(archivePath));
  const entriesByPath = await indexEntries(context, archivePath);
  return {
    sizesByPath: new Map(
      Array.from(entriesByPath, ([path, {size}]) => [path, size]),
    ),
    async readFile(path) {
      if (!entriesByPath.has(path)) {
        throw new AppError('backup_damaged', `The archive lacks ${path}`);
      }
      const {offset, size} = entriesByPath.get(path);
      return files.readByteRange(archivePath, offset, size);
    },
  };
}

// Resolves to the result of mergeSnapshot. Every refusal comes before the first write.
export async function importArchive(context, archivePath) {
  const directory = await openArchive(context, archivePath);
  const [manifestPath] = listManifestPaths(directory);
  if (!manifestPath) {
    throw new AppError('not_a_backup', 'The archive has no manifest');
  }
  // The version check comes first, because a newer format may have other paths.
  const manifest = await readManifest(context, directory, manifestPath);
  const unexpectedPath = [...directory.sizesByPath.keys()].find(
    path => !isSnapshotPath(path),
  );
  if (unexpectedPath !== undefined) {
    throw new AppError(
      'not_a_backup',
      `Archive path "${unexpectedPath}" is outside the snapshot's directories`,
    );
  }
  return mergeSnapshot(context, {directory, manifest});
}
