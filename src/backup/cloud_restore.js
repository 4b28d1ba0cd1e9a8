import {AppError} from '../utils/app_error';
import {
  findNewestSnapshot,
  listCloudDirectories,
  openCloudDirectory,
} from './cloud_directory';
import {hasUnseenChange} from './conflict_copies';
import {markDamagedFiles} from './damage_markers';
import {listManifestPaths} from './file_format';
import {filterMissingImages} from './images';
import {mergeSnapshot} from './merge_snapshot';
import {coversVector} from './versions';

function isRefusal(error) {
  return ['backup_too_new', 'backup_damaged', 'backup_incomplete'].includes(
    error.code,
  );
}

function sortNewestFirst(values) {
  return [...values].sort(
    (first, second) => (second.createdAt ?? 0) - (first.createdAt ?? 0),
  );
}

// The owner may prune the listed manifest before it is read, so a miss lists the directory again.
async function openSnapshot(context, directory) {
  const {installationId} = directory;
  const snapshot =
    (await findNewestSnapshot(context, directory)) ??
    (await findNewestSnapshot(
      context,
      await openCloudDirectory(context, installationId),
    ));
  if (!snapshot) {
    throw new AppError(
      listManifestPaths(directory).length > 0
        ? 'backup_damaged'
        : 'backup_incomplete',
      `installationId ${installationId} has no readable manifest`,
    );
  }
  return snapshot;
}

// Counts the notes that are outside Recently Deleted.
async function countNotes({repositories}, manifestFile) {
  const liveNotebookIds = new Set();
  const counts = {noteCount: 0, unseenNoteCount: 0};
  await manifestFile.forEachRow((tableName, row) => {
    if (row.deleted_at) {
      return;
    }
    if (tableName === 'notebooks') {
      liveNotebookIds.add(row.id);
    } else if (tableName === 'notes' && liveNotebookIds.has(row.notebook_id)) {
      counts.noteCount += 1;
      counts.unseenNoteCount += Number(
        hasUnseenChange(row, repositories.snapshots),
      );
    }
  });
  return counts;
}

async function describeBackup(context, directory) {
  const {installationId} = directory;
  try {
    const {manifestFile} = await openSnapshot(context, directory);
    return {
      installationId,
      deviceName: manifestFile.header.device_name,
      createdAt: manifestFile.header.created_at,
      ...(await countNotes(context, manifestFile)),
    };
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    return {installationId, error};
  }
}

// Resolves to one entry per installation, newest first: {installationId, deviceName, createdAt,
// noteCount, unseenNoteCount}, or {installationId, error} if its backup cannot be restored.
export async function listCloudBackups(context) {
  const backups = [];
  for (const directory of await listCloudDirectories(context)) {
    backups.push(await describeBackup(context, directory));
  }
  return sortNewestFirst(backups);
}

// Resolves to one result per merged snapshot. A file is absent when the owner has just replaced its
// snapshot, or when the manifest reached this device first. The directory's newer or older
// snapshot then supplies what it can.
async function restoreDirectory(context, directory) {
  const results = [];
  const mergedPaths = [];
  let snapshot = await openSnapshot(context, directory);
  while (snapshot) {
    const result = await mergeSnapshot(context, snapshot);
    await markDamagedFiles(snapshot.directory, result.skippedNotes);
    results.push(result);
    mergedPaths.push(snapshot.manifestPath);
    snapshot =
      result.skippedNotes.length > 0 &&
      (await findNewestSnapshot(
        context,
        await openCloudDirectory(context, directory.installationId),
        mergedPaths,
      ));
  }
  return results;
}

// False once another snapshot has supplied what one snapshot could not.
async function isStillMissing(context, {note, reason, paths}) {
  if (reason === 'image_unreadable') {
    return (await filterMissingImages(context, paths)).length > 0;
  }
  const local = context.repositories.snapshots.getRecord('notes', note.id);
  return !local || !coversVector(local.version_vector, note.version_vector);
}

async function combineResults(context, results) {
  const listValues = name => results.flatMap(result => result[name]);
  const skippedNotes = [];
  for (const skippedNote of listValues('skippedNotes')) {
    if (await isStillMissing(context, skippedNote)) {
      skippedNotes.push(skippedNote);
    }
  }
  return {
    updatedNoteIds: [...new Set(listValues('updatedNoteIds'))],
    conflictNoteIds: [...new Set(listValues('conflictNoteIds'))],
    skippedNotes,
    settings: sortNewestFirst(results)[0]?.settings,
  };
}

// Merges every installation's backup. Resolves to a result like that of mergeSnapshot, with the
// newest backup's settings, and in `refusals` the error of each backup that could not be read at
// all. Rejects if that is every other installation's backup.
export async function restoreFromCloud(context) {
  const directories = await listCloudDirectories(context);
  const isOtherInstallation = directory =>
    directory.installationId !== context.installationId;
  const results = [];
  const refusals = [];
  for (const [index, directory] of directories.entries()) {
    const onProgress = fraction =>
      context.onProgress((index + fraction) / directories.length);
    try {
      results.push(
        ...(await restoreDirectory({...context, onProgress}, directory)),
      );
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      if (isOtherInstallation(directory)) {
        refusals.push(error);
      }
    }
  }
  const otherCount = directories.filter(isOtherInstallation).length;
  if (otherCount > 0 && refusals.length === otherCount) {
    throw refusals[0];
  }
  return {...(await combineResults(context, results)), refusals};
}

export async function deleteCloudBackup(context, installationId) {
  const directory = await openCloudDirectory(context, installationId);
  await directory.deleteFiles([...directory.sizesByPath.keys()]);
}
