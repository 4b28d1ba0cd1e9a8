import {findNewestSnapshot, openCloudDirectory} from './cloud_directory';
import {getSequenceNumber, listManifestPaths} from './file_format';
import {listReferencedPaths, writeManifest} from './manifest';
import {writeSnapshotFiles} from './snapshot_writer';

async function pruneDirectory(directory, keptPaths) {
  const keptPathSet = new Set(keptPaths);
  try {
    await directory.deleteFiles(
      [...directory.sizesByPath.keys()].filter(path => !keptPathSet.has(path)),
    );
  } catch (error) {
    // The new snapshot is safe, and the next backup prunes what this one left.
    if (error.code !== 'cloud_unreachable') {
      throw error;
    }
  }
}

// Replaces this installation's snapshot, and resolves once the cloud holds all of the new one.
// Passing the result as cachedSnapshot saves the next backup from downloading the manifest.
export async function backUpToCloud(context, cachedSnapshot) {
  const directory = await openCloudDirectory(context, context.installationId);
  const [newestPath] = listManifestPaths(directory);
  const previousSnapshot =
    cachedSnapshot?.manifestPath === newestPath
      ? cachedSnapshot
      : await findNewestSnapshot(context, directory);

  const manifest = await writeSnapshotFiles(
    context,
    directory,
    previousSnapshot?.manifest,
  );
  // iCloud also lists files that it has yet to upload, so unchanged files are confirmed too.
  const referencedPaths = listReferencedPaths(manifest);
  await directory.confirmUploaded(referencedPaths);

  const sequenceNumber = newestPath ? getSequenceNumber(newestPath) + 1 : 1;
  const manifestPath =
    previousSnapshot?.manifest.content_hash === manifest.content_hash
      ? previousSnapshot.manifestPath
      : await writeManifest(context, directory, manifest, sequenceNumber);
  await directory.confirmUploaded([manifestPath]);

  await pruneDirectory(directory, [manifestPath, ...referencedPaths]);
  return {manifestPath, manifest};
}
