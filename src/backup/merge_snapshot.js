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
import {createManifestLibrary, isLiveNote, listRecords} from './library';
import {
  mergeContainerDeletions,
  mergeContainerUpdates,
} from './merge_containers';
import {mergeNote} from './merge_note';
import {deleteDetachedPages} from './stored_pages';

const VIDEOS_PER_STEP = 25;

// A note and its conflict copies share this id.
function getOriginalId(noteId) {
  return noteId.split(COPY_ID_INFIX)[0];
}

function hasSkippedVersion(skippedNotes, noteId) {
  return skippedNotes.some(
    ({note}) => getOriginalId(note.id) === getOriginalId(noteId),
  );
}

async function mergeNoteIfReadable(context, snapshot, remote, isProtected) {
  const {snapshots} = context.repositories;
  try {
    return await mergeNote(context, snapshot, remote, isProtected);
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

async function mergeNotes(context, snapshot) {
  const {snapshots} = context.repositories;
  const result = {updatedNoteIds: [], conflictNoteIds: [], skippedNotes: []};
  // Conflict copies, whose ids are longer, go first: one may preserve the local version that its
  // source then replaces.
  const records = listRecords(snapshot.manifest, 'notes').sort(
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
function deleteObsoleteCopies(context, {library}, isProtected) {
  const {snapshots, runInTransaction} = context.repositories;
  for (const id of snapshots.listNoteIdsContaining(COPY_ID_INFIX)) {
    const copy = snapshots.getRecord('notes', id);
    const isObsolete =
      isCopyRedundant(copy, snapshots) || isCopySuperseded(copy, library);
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

async function mergeCourses(
  {repositories, yieldControl},
  {videos, deleted_courses, courses},
) {
  const {snapshots} = repositories;
  for (let start = 0; start < videos.length; start += VIDEOS_PER_STEP) {
    await yieldControl();
    snapshots.mergeVideos(videos.slice(start, start + VIDEOS_PER_STEP));
  }
  for (const deletedCourse of deleted_courses) {
    await yieldControl();
    snapshots.mergeDeletedCourse(deletedCourse);
  }
  for (const course of courses) {
    await yieldControl();
    snapshots.mergeCourse(course);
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
export async function mergeSnapshot(context, {directory, manifest}) {
  const snapshot = {
    directory,
    manifest,
    library: createManifestLibrary(manifest),
  };

  await context.yieldControl();
  mergeContainerUpdates(context, snapshot);
  await mergeCourses(context, manifest);
  const result = await mergeNotes(context, snapshot);

  await context.yieldControl();
  const isProtected = noteId =>
    context.isNoteInUse(noteId) ||
    hasSkippedVersion(result.skippedNotes, noteId);
  deleteObsoleteCopies(context, snapshot, isProtected);
  mergeContainerDeletions(context, snapshot, isProtected);
  lockCopiesOfLockedNotes(context, isProtected);
  await deleteDetachedPages(context);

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
