import {
  createConflictCopy,
  getCopyId,
  isCopyPlaceholder,
} from './conflict_copies';
import {editRecord, getFieldVector, mergeFields} from './fields';
import {isLiveNote, isUnseenLiveNote} from './library';
import {coversSurvivalCount} from './notebook_survival';
import {
  areVectorsEqual,
  coversVector,
  getContentVector,
  getDeletionLevel,
  getEditVector,
  getVectorSortKey,
  isTombstone,
  joinVectors,
  rankConcurrentRecords,
} from './versions';

// Whether record can replace otherRecord. A deletion must also have seen a rename or a move.
function hasSeenVersion(record, otherRecord) {
  const requiredVector =
    getDeletionLevel(record) > getDeletionLevel(otherRecord)
      ? getEditVector(otherRecord)
      : getContentVector(otherRecord);
  return (
    coversVector(record.version_vector, requiredVector) &&
    (!isTombstone(record) || coversSurvivalCount(record, otherRecord))
  );
}

// Returns {winner, loser, isConflict}. Unless isConflict, the winner's side has seen the loser.
function compareContent(local, remote) {
  const isLocalSeen = hasSeenVersion(remote, local);
  if (isLocalSeen !== hasSeenVersion(local, remote)) {
    return isLocalSeen
      ? {winner: remote, loser: local}
      : {winner: local, loser: remote};
  }
  const [winner, loser] = rankConcurrentRecords(local, remote, record =>
    getVectorSortKey(getContentVector(record)),
  );
  return {winner, loser, isConflict: !isLocalSeen};
}

function needsCopy({repositories: {snapshots}}, {loser, isConflict}) {
  const existingCopy = snapshots.getRecord('notes', getCopyId(loser));
  return existingCopy ? isCopyPlaceholder(existingCopy) : Boolean(isConflict);
}

// The snapshot still has the lock of a notebook that is a local tombstone.
function isInLockedNotebook({repositories}, {notebook_id}) {
  const notebook =
    repositories.notebooks.getNotebook(notebook_id) ??
    repositories.manifestRecords.getRecord('notebooks', notebook_id);
  return Boolean(notebook.locked);
}

// Of two versions of a note in different notebooks, mergeFields chose the notebook of `chosen`.
// Returns the id of a notebook if the merge has to move the note there, as a change of its own.
function findForcedNotebookId(context, chosen, other) {
  const moveVector = getFieldVector(chosen, 'notebook_id');
  const otherMoveVector = getFieldVector(other, 'notebook_id');
  // A move out of a locked notebook reveals only what the user saw there.
  const isUnseenUnlock =
    isInLockedNotebook(context, other) &&
    !isInLockedNotebook(context, chosen) &&
    !coversVector(
      moveVector,
      joinVectors(other.content_vector, otherMoveVector),
    );
  if (isUnseenUnlock) {
    return other.notebook_id;
  }
  // Two devices made one conflict copy in different notebooks. Without a new change, deleting the
  // chosen notebook on the other device would delete the copy.
  return areVectorsEqual(moveVector, otherMoveVector)
    ? chosen.notebook_id
    : undefined;
}

// For two versions in different notebooks. Returns {record, needsLiveNotebook}.
function planMove(context, {local, remote, record, needsLiveNotebook}) {
  const {snapshots, manifestRecords} = context.repositories;
  const isLocalChosen = record.notebook_id === local.notebook_id;
  const [chosen, other] = isLocalChosen ? [local, remote] : [remote, local];
  const notebook_id = findForcedNotebookId(context, chosen, other);
  return notebook_id
    ? {
        record: editRecord(context, record, {notebook_id}),
        needsLiveNotebook:
          isLiveNote(snapshots, local) || isLiveNote(manifestRecords, remote),
      }
    : {
        record,
        needsLiveNotebook:
          isUnseenLiveNote(local, snapshots, manifestRecords) ||
          needsLiveNotebook,
      };
}

// Decides how remote, a note or a tombstone of the snapshot, merges. Returns:
// - local: the local note or tombstone, if any
// - winner: local or remote, whichever has the content that keeps the id
// - record: the merged note or tombstone
// - copy: the conflict copy to make of the other side's content, if any
// - needsLiveNotebook: whether the notebook of record has to be outside Recently Deleted
export function planNoteMerge(context, remote) {
  const {snapshots, manifestRecords} = context.repositories;
  const local = snapshots.getRecord('notes', remote.id);
  // The user can delete a notebook during the restore, before this change has arrived in it.
  const needsLiveNotebook = isUnseenLiveNote(
    remote,
    manifestRecords,
    snapshots,
  );
  if (!local) {
    return {winner: remote, record: remote, needsLiveNotebook};
  }
  const comparison = compareContent(local, remote);
  const {winner, loser, isConflict} = comparison;
  const version_vector = joinVectors(
    local.version_vector,
    remote.version_vector,
  );
  const plan = {
    local,
    winner,
    record: {...mergeFields(winner, loser), version_vector},
    needsLiveNotebook,
  };
  if (isTombstone(loser)) {
    return plan;
  }
  if (!isTombstone(winner) && winner.notebook_id !== loser.notebook_id) {
    Object.assign(plan, planMove(context, {...plan, remote}));
  }
  if (needsCopy(context, comparison)) {
    const {notebook_id} = isConflict ? plan.record : loser;
    plan.copy = createConflictCopy(context, {...loser, notebook_id});
  }
  return plan;
}
