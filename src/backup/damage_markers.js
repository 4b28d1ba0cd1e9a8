import {isUnreadableFileError, readVerifiedFile} from './file_format';

// A listing shows that a file is absent or truncated, but not that it is corrupt. So a restore that
// cannot read a file adds a marker beside it, and the owner's next backup checks that file.
const MARKER_SUFFIX = '.damaged';
const MARKER_BYTES = Uint8Array.of(1);

// skippedNotes is from the result of mergeSnapshot.
export async function markDamagedFiles(directory, skippedNotes) {
  const {sizesByPath} = directory;
  const paths = new Set(skippedNotes.flatMap(entry => entry.paths ?? []));
  const unmarkedPaths = [...paths].filter(
    path => sizesByPath.has(path) && !sizesByPath.has(path + MARKER_SUFFIX),
  );
  // A restore must also succeed while the account is full.
  await Promise.allSettled(
    unmarkedPaths.map(path =>
      directory.writeFile(path + MARKER_SUFFIX, MARKER_BYTES),
    ),
  );
}

// Deletes each marked file that is unreadable here too, so that the backup uploads it again. The
// backup's pruning deletes the markers.
export async function deleteDamagedFiles(context, directory) {
  const {sizesByPath} = directory;
  const markedPaths = [...sizesByPath.keys()].filter(path =>
    sizesByPath.has(path + MARKER_SUFFIX),
  );
  for (const path of markedPaths) {
    try {
      await readVerifiedFile(context, directory, path);
    } catch (error) {
      if (!isUnreadableFileError(error)) {
        throw error;
      }
      await directory.deleteFiles([path]);
    }
  }
}
