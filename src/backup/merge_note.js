import {
  createConflictCopy,
  getContentVector,
  getCopyId,
  isCopyPlaceholder,
  isCopySuperseded,
} from './conflict_copies';
import {restoreImages} from './images';
import {
  reviveNotebookIfDeleted,
  reviveNotebookIfPurged,
} from './merge_containers';
import {readNoteFile, readStoredNote} from './note_file';
import {coversSurvivalCount} from './notebook_survival';
import {
  areVectorsEqual,
  coversVector,
  isTombstone,
  joinVectors,
  rankConcurrentRecords,
  serializeSorted,
} from './versions';

// Returns the local note or tombstone, or undefined.
export function getLocalRecord({repositories: {snapshots}}, noteId) {
  return snapshots.getNote(noteId) ?? snapshots.getTombstone(noteId);
}

function hasSeenVersion(record, otherRecord) {
  return (
    coversVector(record.version_vector, getContentVector(otherRecord)) &&
    (!isTombstone(record) || coversSurvivalCount(record, otherRecord))
  );
}

// Returns {winner, loser, isConflict}. Unless isConflict, the winner's side has seen the loser.
function compareNotes(local, remote) {
  if (!local) {
    return {winner: remote};
  }
  const isLocalSeen = hasSeenVersion(remote, local);
  if (isLocalSeen !== hasSeenVersion(local, remote)) {
    return isLocalSeen
      ? {winner: remote, loser: local}
      : {winner: local, loser: remote};
  }
  const [winner, loser] = rankConcurrentRecords(local, remote, record =>
    serializeSorted(getContentVector(record)),
  );
  return {winner, loser, isConflict: !isLocalSeen};
}

function needsCopy(context, {loser, isConflict}) {
  if (!loser || isTombstone(loser)) {
    return false;
  }
  const existingCopy = getLocalRecord(context, getCopyId(loser));
  return existingCopy ? isCopyPlaceholder(existingCopy) : Boolean(isConflict);
}

// When one of two conflicting versions is in a locked notebook, the other joins it there. A device
// that holds the same version outside that notebook follows, as the move changes no vector.
function findLockedNotebookId(
  context,
  {manifest},
  {winner, loser, isConflict},
) {
  const isSameVersion =
    loser && areVectorsEqual(getContentVector(winner), getContentVector(loser));
  if (!isConflict && !isSameVersion) {
    return undefined;
  }
  const getNotebook = id =>
    context.repositories.notebooks.getNotebook(id) ??
    manifest.notebooks.find(notebook => notebook.id === id);
  const lockedIds = [winner.notebook_id, loser.notebook_id].filter(
    id => getNotebook(id)?.locked,
  );
  return lockedIds.length === 1 ? lockedIds[0] : undefined;
}

// Resolves to {note, pages} for a local note, or for a manifest entry, which has a file.
async function readVersion(context, snapshot, record) {
  const {file, ...note} = record;
  if (!file) {
    return {note, pages: (await readStoredNote(context, note.id)).pages};
  }
  const pages = await readNoteFile(context, snapshot.directory, file.path);
  await restoreImages(context, snapshot.directory, file.image_paths);
  return {note, pages};
}

function saveVersion(context, manifest, {note, pages}, lockedNotebookId) {
  const {snapshots} = context.repositories;
  if (isTombstone(note)) {
    snapshots.saveTombstone(note);
    return;
  }
  const notebook_id = lockedNotebookId ?? note.notebook_id;
  reviveNotebookIfPurged(context, manifest, notebook_id);
  if (notebook_id !== note.notebook_id && !note.deleted_at) {
    reviveNotebookIfDeleted(context, notebook_id);
  }
  snapshots.saveNote({...note, notebook_id});
  if (pages) {
    snapshots.replacePages(note.id, pages);
  }
}

// Merges remote, a note or a tombstone of the snapshot, in one transaction. Resolves to
// 'unchanged', 'updated', 'conflict' (both versions were kept) or 'protected' (isProtected() forbade
// a change to the local note).
export async function mergeNote(context, snapshot, remote, isProtected) {
  const getRecord = id => getLocalRecord(context, id);
  if (isCopySuperseded(remote, getRecord)) {
    return 'unchanged';
  }
  const local = getRecord(remote.id);
  const localVector = local?.version_vector ?? {};
  const hasLocalNote = local !== undefined && !isTombstone(local);
  const comparison = compareNotes(local, remote);
  const {winner, loser} = comparison;
  const lockedNotebookId = findLockedNotebookId(context, snapshot, comparison);
  const isCopyNeeded = needsCopy(context, comparison);
  if (
    winner === local &&
    coversVector(localVector, remote.version_vector) &&
    !isCopyNeeded &&
    !lockedNotebookId
  ) {
    return 'unchanged';
  }

  const {note, pages} =
    winner === local || isTombstone(winner)
      ? {note: winner}
      : await readVersion(context, snapshot, winner);
  const copy =
    isCopyNeeded &&
    createConflictCopy(
      await readVersion(context, snapshot, loser),
      context.formatCopyTitle,
    );

  // The transaction below cannot yield, and it takes longer the more strokes the note has.
  await context.waitForIdlePen();
  // Nothing from here on is asynchronous, so no edit can come between the checks and the write.
  await context.yieldControl();
  if (
    !areVectorsEqual(getRecord(remote.id)?.version_vector ?? {}, localVector)
  ) {
    return mergeNote(context, snapshot, remote, isProtected);
  }
  const isMoved = lockedNotebookId && lockedNotebookId !== local.notebook_id;
  if (hasLocalNote && (winner === remote || isMoved) && isProtected()) {
    return 'protected';
  }
  const version_vector = joinVectors(localVector, remote.version_vector);
  const versions = [{note: {...note, version_vector}, pages}, copy];
  context.repositories.runInTransaction(() => {
    for (const version of versions.filter(Boolean)) {
      saveVersion(context, snapshot.manifest, version, lockedNotebookId);
    }
  });

  if (copy && !copy.note.deleted_at) {
    return 'conflict';
  }
  const isVisibleChange =
    winner === remote && (hasLocalNote || !isTombstone(remote));
  return isVisibleChange ? 'updated' : 'unchanged';
}
