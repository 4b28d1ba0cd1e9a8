import {
  COPY_ID_INFIX,
  createCopyPlaceholder,
  findSourceOfUnchangedCopy,
  isCopyId,
  isCopyRedundant,
  isCopySuperseded,
} from './conflict_copies';
import {isUnreadableFileError} from './file_format';
import {repairImages} from './images';
import {isLiveNote} from './library';
import {
  mergeContainerUpdates,
  mergeDeletionsAndUnlocks,
} from './merge_containers';
import {mergeNote} from './merge_note';
import {deleteDetachedPages} from './stored_pages';

// A note and its conflict copies share this id.
function getOriginalId(noteId) {
  return noteId.split(COPY_ID_INFIX)[0];
}

function hasSkippedVersion(skippedNotes, noteId) {
  return skippedNotes.some(
    ({note}) => getOriginalId(note.id) === getOriginalId(noteId),
  );
}

async function mergeNoteIfReadable(context, directory, remote, isProtected) {
  const {snapshots} = context.repositories;
  try {
    return await mergeNote(context, directory, remote, isProtected);
  } catch (error) {
    if (!isUnreadableFileError(error)) {
      throw error;
    }
    if (isCopyId(remote.id) && !snapshots.getRecord('notes', remote.id)) {
      snapshots.saveTombstone(createCopyPlaceholder(remote.id));
    }
    return 'unreadable';
  } finally {
    await deleteDetachedPages(context);
  }
}

async function mergeNotes(context, directory) {
  const {snapshots, manifestRecords} = context.repositories;
  const result = {updatedNoteIds: [], conflictNoteIds: [], skippedNotes: []};
  // Conflict copies, whose ids are longer, go first: one may preserve the local version that its
  // source then replaces.
  const ids = manifestRecords
    .listIds('notes')
    .sort((first, second) => second.length - first.length);
  for (const [index, id] of ids.entries()) {
    context.onProgress(index / ids.length);
    await context.yieldControl();
    const remote = manifestRecords.getRecord('notes', id);
    const outcome = await mergeNoteIfReadable(
      context,
      directory,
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
        note: {...snapshots.getRecord('notes', id), ...remote},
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
function deleteObsoleteCopies(context, isProtected) {
  const {snapshots, manifestRecords, runInTransaction} = context.repositories;
  for (const id of snapshots.listNoteIdsContaining(COPY_ID_INFIX)) {
    const copy = snapshots.getRecord('notes', id);
    const isObsolete =
      isCopyRedundant(copy, snapshots) ||
      isCopySuperseded(copy, manifestRecords);
    if (isObsolete && !isProtected(id)) {
      runInTransaction(() => {
        snapshots.setNotePages(id, []);
        snapshots.deleteRecord('notes', id);
      });
    }
  }
}

// A note can move into a locked notebook on a device that does not have its conflict copy yet.
function lockCopiesOfLockedNotes({repositories}, isProtected) {
  const {snapshots, notebooks, notes} = repositories;
  for (const id of snapshots.listNoteIdsContaining(COPY_ID_INFIX)) {
    const copy = snapshots.getRecord('notes', id);
    const source = findSourceOfUnchangedCopy(copy, snapshots);
    const isLocked = note => notebooks.getNotebook(note.notebook_id).locked;
    const isExposed =
      [source, copy].every(note => isLiveNote(snapshots, note)) &&
      isLocked(source) &&
      !isLocked(copy);
    if (isExposed && !isProtected(id)) {
      notes.updateNote(id, {notebook_id: source.notebook_id});
    }
  }
}

// Resolves to the entries of skippedNotes for the notes that still lack an image.
async function repairNoteImages(context, directory) {
  const {manifestRecords} = context.repositories;
  const skippedNotes = [];
  for (const id of manifestRecords.listIds('notes')) {
    await context.yieldControl();
    const note = manifestRecords.getRecord('notes', id);
    const paths = await repairImages(
      context,
      directory,
      note.file?.image_paths ?? [],
    );
    if (paths.length > 0) {
      skippedNotes.push({note, reason: 'image_unreadable', paths});
    }
  }
  return skippedNotes;
}

async function mergeManifestRecords(context, directory) {
  await context.yieldControl();
  mergeContainerUpdates(context);
  // Search and the covers must see a new lock before the notes behind it arrive.
  context.onLibraryChange();
  const result = await mergeNotes(context, directory);

  await context.yieldControl();
  const isProtected = noteId =>
    context.isNoteInUse(noteId) ||
    hasSkippedVersion(result.skippedNotes, noteId);
  deleteObsoleteCopies(context, isProtected);
  mergeDeletionsAndUnlocks(context, isProtected);
  lockCopiesOfLockedNotes(context, isProtected);

  result.skippedNotes.push(...(await repairNoteImages(context, directory)));
  return result;
}

// Deletes what a merge keeps in the database while it runs.
async function deleteTemporaryRows(context) {
  await deleteDetachedPages(context);
  context.repositories.manifestRecords.deleteRecords();
}

// For a merge that the end of the app interrupted. Its manifest records are the last rows to go.
export async function cleanUpInterruptedMerge(context) {
  if (context.repositories.manifestRecords.hasRecords()) {
    await deleteTemporaryRows(context);
  }
}

// Merges snapshot, {directory, manifestFile}, into the local library. Each step is a transaction that
// leaves a valid library, so an interrupted merge loses nothing and can run again. Resolves to
// {updatedNoteIds, conflictNoteIds, skippedNotes: [{note, reason, paths}], settings, createdAt},
// where paths lists the note's unreadable files, if any.
export async function mergeSnapshot(context, {directory, manifestFile}) {
  const {snapshots, manifestRecords} = context.repositories;
  const {settings, created_at} = manifestFile.header;
  await deleteTemporaryRows(context);
  try {
    await manifestFile.forEachRow((tableName, row) => {
      if ('version_vector' in row) {
        manifestRecords.saveRecord(row.table_name ?? tableName, row);
      } else {
        snapshots.mergeCourseRow(tableName, row);
      }
    });
    const result = await mergeManifestRecords(context, directory);
    return {...result, settings, createdAt: created_at};
  } finally {
    await deleteTemporaryRows(context);
  }
}
