import {comparer} from 'mobx';
import {editRecord, mergeFields} from './fields';
import {isUnseenLiveNote} from './library';
import {addSurvivalCounts} from './notebook_survival';
import {
  coversVector,
  getDeletionLevel,
  isTombstone,
  joinVectors,
  rankConcurrentRecords,
} from './versions';

// A container is a folder or a notebook.

function mergeRecords(local, remote) {
  if (!local) {
    return remote;
  }
  const isLocalSeen = coversVector(remote.version_vector, local.version_vector);
  const isRemoteSeen = coversVector(
    local.version_vector,
    remote.version_vector,
  );
  if (isLocalSeen !== isRemoteSeen) {
    return isLocalSeen
      ? mergeFields(remote, local)
      : mergeFields(local, remote);
  }
  // The times are all that the rank still chooses, so any order of them would do.
  const [winner, loser] = rankConcurrentRecords(
    local,
    remote,
    record => `${record.deleted_at} ${record.updated_at}`,
  );
  return {
    ...mergeFields(winner, loser),
    ...((local.locked === 1 || remote.locked === 1) && {locked: 1}),
    version_vector: joinVectors(local.version_vector, remote.version_vector),
  };
}

// For a note of the snapshot that survives although its notebook is a local tombstone.
export function reviveNotebookIfPurged(context, notebookId) {
  const {snapshots, manifestRecords} = context.repositories;
  const local = snapshots.getRecord('notebooks', notebookId);
  if (isTombstone(local)) {
    const notebook = {
      ...manifestRecords.getRecord('notebooks', notebookId),
      version_vector: local.version_vector,
    };
    snapshots.saveRecord('notebooks', editRecord(context, notebook, {}));
    repairFolderTree(context);
  }
}

// For a note that a merge puts into the notebook, where it has to stay visible.
export function reviveNotebookIfDeleted({repositories}, notebookId) {
  if (repositories.notebooks.getNotebook(notebookId).deleted_at) {
    repositories.deletedItems.markRestored({kind: 'notebook', id: notebookId});
  }
}

// Whether the merge leaves a note in the notebook that one side changed without the other's knowledge.
function hasEditedNote(localLibrary, remoteLibrary, notebookId) {
  function isEdited(noteId, library, otherLibrary) {
    const note = library.getRecord('notes', noteId);
    return (
      isUnseenLiveNote(note, library, otherLibrary) &&
      mergeFields(note, otherLibrary.getRecord('notes', noteId)).notebook_id ===
        notebookId
    );
  }
  return [localLibrary, remoteLibrary]
    .flatMap(library => library.listNoteIds(notebookId))
    .some(
      noteId =>
        isEdited(noteId, localLibrary, remoteLibrary) ||
        isEdited(noteId, remoteLibrary, localLibrary),
    );
}

// Returns [{tableName, local, remote, merged}] for the snapshot's containers.
function planChanges(context) {
  const {snapshots, manifestRecords} = context.repositories;
  return ['folders', 'notebooks'].flatMap(tableName =>
    manifestRecords.listIds(tableName).map(id => {
      const local = snapshots.getRecord(tableName, id);
      const remote = manifestRecords.getRecord(tableName, id);
      let merged = mergeRecords(local, remote);
      // An edit to a note wins over the concurrent deletion of its notebook.
      if (
        getDeletionLevel(merged) > 0 &&
        hasEditedNote(snapshots, manifestRecords, id)
      ) {
        const notebook = [merged, local, remote].find(
          record => !isTombstone(record),
        );
        const {version_vector} = merged;
        merged = editRecord(
          context,
          {...notebook, version_vector},
          {deleted_at: null},
        );
      }
      return {tableName, local, remote, merged};
    }),
  );
}

// Returns the ids from folderId up to the top level, or up to where they would repeat.
function listAncestry(foldersById, folderId) {
  const ids = [];
  let id = folderId;
  while (foldersById.has(id) && !ids.includes(id)) {
    ids.push(id);
    id = foldersById.get(id).parent_id;
  }
  return ids;
}

function findMisplacedFolder({maxFolderLevel}, foldersById) {
  const folders = [...foldersById.values()];
  const hasNoRoot = ({id, parent_id}) =>
    parent_id !== null &&
    (!foldersById.has(parent_id) ||
      listAncestry(foldersById, parent_id).includes(id));
  const isOneLevelTooDeep = ({id}) =>
    listAncestry(foldersById, id).length === maxFolderLevel + 1;
  return folders.find(hasNoRoot) ?? folders.find(isOneLevelTooDeep);
}

// Changes that are valid on each device can combine into a deleted parent, a cycle or too many
// levels. The affected folder or notebook moves to the top level.
function repairFolderTree(context) {
  const {snapshots} = context.repositories;
  const {folders, notebooks} = snapshots.readContainers();
  const foldersById = new Map(folders.map(folder => [folder.id, folder]));
  let folder = findMisplacedFolder(context, foldersById);
  while (folder) {
    const movedFolder = editRecord(context, folder, {parent_id: null});
    snapshots.saveRecord('folders', movedFolder);
    foldersById.set(folder.id, movedFolder);
    folder = findMisplacedFolder(context, foldersById);
  }
  for (const notebook of notebooks) {
    if (notebook.folder_id !== null && !foldersById.has(notebook.folder_id)) {
      snapshots.saveRecord(
        'notebooks',
        editRecord(context, notebook, {folder_id: null}),
      );
    }
  }
}

function applyChanges(context, changes) {
  const {snapshots, runInTransaction} = context.repositories;
  const isDifferent = ({local, merged}) => !comparer.structural(local, merged);
  runInTransaction(() => {
    for (const {tableName, merged} of changes.filter(isDifferent)) {
      if (isTombstone(merged)) {
        snapshots.saveTombstone(merged);
      } else {
        snapshots.saveRecord(tableName, merged);
      }
    }
    repairFolderTree(context);
  });
}

function isDeletion({local, merged}) {
  return (
    local !== undefined && getDeletionLevel(merged) > getDeletionLevel(local)
  );
}

function isUnlock({local, merged}) {
  return local?.locked === 1 && merged.locked === 0;
}

// The notebook still holds the notes that the other device removed from it before the unlock. Until
// they have merged, its only change is a return from Recently Deleted.
function deferUnlock(change) {
  const {local, merged} = change;
  return isUnlock(change)
    ? {...change, merged: {...local, deleted_at: merged.deleted_at}}
    : change;
}

// Runs before the notes merge, so that each finds its notebook, already locked if it is to be.
export function mergeContainerUpdates(context) {
  const {snapshots, manifestRecords, runInTransaction} = context.repositories;
  const updates = planChanges(context)
    .filter(change => !isDeletion(change))
    .map(deferUnlock);
  runInTransaction(() => {
    applyChanges(context, updates);
    updates
      .flatMap(update => addSurvivalCounts(snapshots, manifestRecords, update))
      .forEach(note => snapshots.saveRecord('notes', note));
  });
}

// Runs after the notes merge, which moves them out of deleted and unlocked notebooks. A notebook is
// unchanged while isProtected(noteId) is true for one of its notes, and is purged only once it is empty.
export function mergeDeletionsAndUnlocks(context, isProtected) {
  const {snapshots} = context.repositories;
  const isAllowed = ({merged}) =>
    !snapshots
      .listNoteIds(merged.id)
      .some(noteId => isTombstone(merged) || isProtected(noteId));
  const changes = planChanges(context).filter(
    change => isDeletion(change) || isUnlock(change),
  );
  applyChanges(context, changes.filter(isAllowed));
}
