import {comparer} from 'mobx';
import {findNewestSnapshot, openCloudDirectory} from './cloud_directory';
import {deleteDamagedFiles} from './damage_markers';
import {getSequenceNumber, listManifestPaths} from './file_format';
import {listReferencedPaths, loadManifest, writeManifest} from './manifest';
import {writeSnapshotFiles} from './snapshot_writer';

function hasSameContent(manifest, otherManifest) {
  return comparer.structural(
    {...manifest, created_at: null},
    {...otherManifest, created_at: null},
  );
}

function listSnapshotPaths({manifestPath, manifest}) {
  return [manifestPath, ...listReferencedPaths(manifest)];
}

// Resolves to {manifestPath, manifest}, or to null.
async function loadNewestSnapshot(context, directory) {
  const snapshot = await findNewestSnapshot(context, directory);
  return (
    snapshot && {
      manifestPath: snapshot.manifestPath,
      manifest: await loadManifest(snapshot.manifestFile),
    }
  );
}

async function pruneDirectory(directory, keptPaths) {
  const keptPathSet = new Set(keptPaths);
  try {
    await directory.deleteFiles(
      [...directory.sizesByPath.keys()].filter(path => !keptPathSet.has(path)),
    );
  } catch (error) {
    // The next backup prunes what this one left.
    if (error.code !== 'cloud_unreachable') {
      throw error;
    }
  }
}

// Writes the manifest once the cloud holds every file that it names. Resolves to its path once the
// cloud holds it too.
async function commitManifest(context, directory, manifest, previousSnapshot) {
  // iCloud also lists files that it has yet to upload, so unchanged files are confirmed too.
  await directory.confirmUploaded(listReferencedPaths(manifest));
  const [newestPath] = listManifestPaths(directory);
  const sequenceNumber = newestPath ? getSequenceNumber(newestPath) + 1 : 1;
  const manifestPath =
    previousSnapshot && hasSameContent(manifest, previousSnapshot.manifest)
      ? previousSnapshot.manifestPath
      : await writeManifest(context, directory, manifest, sequenceNumber);
  await directory.confirmUploaded([manifestPath]);
  return manifestPath;
}

// Replaces this installation's snapshot, and resolves once the cloud holds all of the new one.
// Passing the result as cachedSnapshot saves the next backup from downloading the manifest.
export async function backUpToCloud(context, cachedSnapshot) {
  const directory = await openCloudDirectory(context, context.installationId);
  await deleteDamagedFiles(context, directory);
  const manifestPaths = listManifestPaths(directory);
  const previousSnapshot =
    cachedSnapshot?.manifestPath === manifestPaths[0]
      ? cachedSnapshot
      : await loadNewestSnapshot(context, directory);
  const manifest = await writeSnapshotFiles(
    context,
    directory,
    previousSnapshot?.manifest,
  );

  try {
    const manifestPath = await commitManifest(
      context,
      directory,
      manifest,
      previousSnapshot,
    );
    const snapshot = {manifestPath, manifest};
    await pruneDirectory(directory, listSnapshotPaths(snapshot));
    return snapshot;
  } catch (error) {
    // A full iCloud account still accepts writes, so each attempt would queue another version of
    // every changed note. Nothing is pruned while a manifest exists whose files are unknown.
    if (
      error.code === 'cloud_quota_exceeded' &&
      manifestPaths.every(path => path === previousSnapshot?.manifestPath)
    ) {
      await pruneDirectory(directory, [
        ...(previousSnapshot ? listSnapshotPaths(previousSnapshot) : []),
        ...listReferencedPaths(manifest),
      ]);
    }
    throw error;
  }
}
