import {
  createCopyPlaceholder,
  isCopyId,
  isCopyRedundant,
  isCopySuperseded,
} from './conflict_copies';
import {isUnreadableFileError} from './file_format';
import {repairImages} from './images';
import {
  mergeContainerDeletions,
  mergeContainerUpdates,
} from './merge_containers';
import {getLocalRecord, mergeNote} from './merge_note';
import {indexRecords} from './versions';

// A note and its conflict copies share this id.
function getOriginalId(noteId) {
  return noteId.split('-copy-')[0];
}

function hasSkippedVersion(skippedNotes, noteId) {
  return skippedNotes.some(
    ({note}) => getOriginalId(note.id) === getOriginalId(noteId),
  );
}

async function mergeNoteIfReadable(context, snapshot, remote, isProtected) {
  try {
    return await mergeNote(context, snapshot, remote, isProtected);
  } catch (error) {
    if (!isUnreadableFileError(error)) {
      throw error;
    }
    if (isCopyId(remote.id) && !getLocalRecord(context, remote.id)) {
      context.repositories.snapshots.saveTombstone(
        createCopyPlaceholder(remote.id),
      );
    }
    return 'unreadable';
  }
}

async function mergeNotes(context, snapshot) {
  const result = {updatedNoteIds: [], conflictNoteIds: [], skippedNotes: []};
  // Conflict copies, whose ids are longer, go first: one may preserve the local version that its
  // source then replaces.
  const records = [...indexRecords(snapshot.manifest, 'notes').values()].sort(
    (first, second) => second.id.length - first.id.length,
  );
  for (const [index, remote] of records.entries()) {
    const {id} = remote;
    context.onProgress(index / records.length);
    await context.yieldControl();
    const outcome = await mergeNoteIfReadable(
      context,
      snapshot,
      remote,
      () =>
        context.isNoteInUse(id) || hasSkippedVersion(result.skippedNotes, id),
    );
    if (outcome === 'unreadable') {
      result.skippedNotes.push({
        note: remote,
        reason: 'unreadable',
        paths: [remote.file.path],
      });
    } else if (outcome === 'protected') {
      result.skippedNotes.push({
        // A tombstone has no title.
        note: {...getLocalRecord(context, id), ...remote},
        reason: context.isNoteInUse(id) ? 'in_use' : 'unreadable',
      });
    } else if (outcome !== 'unchanged') {
      result.updatedNoteIds.push(id);
    }
    if (outcome === 'conflict') {
      result.conflictNoteIds.push(id);
    }
  }
  return result;
}

// Without this, a note that one device keeps editing would leave another copy at every restore.
function deleteObsoleteCopies(context, manifest, isProtected) {
  const {snapshots} = context.repositories;
  const remoteRecords = indexRecords(manifest, 'notes');
  for (const note of snapshots.readLibrary().notes) {
    const isObsolete =
      isCopyRedundant(note, id => getLocalRecord(context, id)) ||
      isCopySuperseded(note, id => remoteRecords.get(id));
    if (isObsolete && !isProtected(note.id)) {
      snapshots.deleteRecord('notes', note.id);
    }
  }
}

function listNotesWithMissingImages(manifest, missingPaths) {
  return manifest.notes.flatMap(note => {
    const paths = note.file.image_paths.filter(path =>
      missingPaths.includes(path),
    );
    return paths.length > 0 ? [{note, reason: 'image_unreadable', paths}] : [];
  });
}

// Merges snapshot, {directory, manifest}, into the local library. Each step is a transaction that
// leaves a valid library, so an interrupted merge loses nothing and can run again. Resolves to
// {updatedNoteIds, conflictNoteIds, skippedNotes: [{note, reason, paths}], settings, createdAt},
// where paths lists the note's unreadable files, if any.
export async function mergeSnapshot(context, snapshot) {
  const {snapshots, runInTransaction} = context.repositories;
  const {manifest} = snapshot;

  await context.yieldControl();
  mergeContainerUpdates(context, manifest);
  await context.yieldControl();
  runInTransaction(() => snapshots.mergeCourseData(manifest));
  const result = await mergeNotes(context, snapshot);

  await context.yieldControl();
  const isProtected = noteId =>
    context.isNoteInUse(noteId) ||
    hasSkippedVersion(result.skippedNotes, noteId);
  deleteObsoleteCopies(context, manifest, isProtected);
  mergeContainerDeletions(context, manifest, isProtected);

  const missingPaths = await repairImages(context, snapshot);
  result.skippedNotes.push(
    ...listNotesWithMissingImages(manifest, missingPaths),
  );
  return {
    ...result,
    settings: manifest.settings,
    createdAt: manifest.created_at,
  };
}
