import {AppError} from '../utils/app_error';
import {listManifestPaths, MAX_FILE_BYTES} from './file_format';
import {openManifest, writeManifest} from './manifest';
import {mergeSnapshot} from './merge_snapshot';
import {writeSnapshotFiles} from './snapshot_writer';
import {encodeTarEnd, encodeTarEntry, listTarEntries} from './tar';
import {isZipFile, listZipEntries} from './zip';

// An archive is one snapshot's files in a tar file, written and read one entry at a time.
export const ARCHIVE_MIME_TYPE = 'application/x-tar';
// Offsets stay within the signed 32-bit range of the native file APIs.
export const MAX_ARCHIVE_GIGABYTES = 2;

const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_GIGABYTES * 1e9;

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

// Returns the last two segments, because a repacked snapshot can be inside other directories.
function getSnapshotPath(entryPath) {
  const segments = entryPath.split(/[/\\]/);
  if (segments[0] === '' || segments.includes('..')) {
    throw new AppError(
      'not_a_backup',
      `entryPath "${entryPath}" is outside the archive's directory`,
    );
  }
  return segments.slice(-2).join('/');
}

// A file manager extracts a tar file when it is tapped, and compresses the result as a ZIP file.
async function listEntries(context, archivePath) {
  const {files} = context;
  const file = {
    size: await files.getFileSize(archivePath),
    readRange: (offset, length) =>
      files.readByteRange(archivePath, offset, length),
  };
  assertArchiveSize(file.size);
  return (await isZipFile(file))
    ? listZipEntries(context, file)
    : listTarEntries(context, file);
}

// Nothing is extracted, so an entry that the manifest does not name is never read.
async function openArchive(context, archivePath) {
  const entries = await listEntries(context, archivePath);
  const entriesByPath = new Map(
    entries.map(entry => [getSnapshotPath(entry.path), entry]),
  );
  return {
    sizesByPath: new Map(
      Array.from(entriesByPath, ([path, {size}]) => [path, size]),
    ),
    async readFile(path) {
      const entry = entriesByPath.get(path);
      if (!entry || entry.size > MAX_FILE_BYTES) {
        throw new AppError(
          'backup_damaged',
          `${path} is absent or exceeds ${MAX_FILE_BYTES} bytes`,
        );
      }
      return entry.readContent();
    },
  };
}

// Resolves to the result of mergeSnapshot. Every refusal comes before the first write.
export async function importArchive(context, archivePath) {
  const directory = await openArchive(context, archivePath);
  const manifestPaths = listManifestPaths(directory);
  if (manifestPaths.length !== 1) {
    throw new AppError(
      'not_a_backup',
      `The archive has ${manifestPaths.length} manifests, expected 1`,
    );
  }
  const manifestFile = await openManifest(context, directory, manifestPaths[0]);
  return mergeSnapshot(context, {directory, manifestFile});
}
