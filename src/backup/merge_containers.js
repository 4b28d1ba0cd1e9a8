import {listUnseenNotes} from './conflict_copies';
import {addSurvivalCounts} from './notebook_survival';
import {
  coversVector,
  getDeletionLevel,
  incrementVector,
  indexRecords,
  isTombstone,
  joinVectors,
  rankConcurrentRecords,
  serializeSorted,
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
    return isLocalSeen ? remote : local;
  }
  const [winner, loser] = rankConcurrentRecords(local, remote, serializeSorted);
  return {
    ...winner,
    ...(loser.locked === 1 && {locked: 1}),
    version_vector: joinVectors(local.version_vector, remote.version_vector),
  };
}

// A change by this installation, which other devices therefore adopt.
function editRecord({installationId}, record, changes) {
  const editedRecord = {...record, ...changes};
  return {
    ...editedRecord,
    version_vector: incrementVector(
      editedRecord.version_vector,
      installationId,
    ),
  };
}

// For a note of the manifest that survives although its notebook is a local tombstone.
export function reviveNotebookIfPurged(context, manifest, notebookId) {
  const {snapshots} = context.repositories;
  const tombstone = snapshots.getTombstone(notebookId);
  if (tombstone) {
    const notebook = manifest.notebooks.find(({id}) => id === notebookId);
    const {version_vector} = tombstone;
    snapshots.saveRecord(
      'notebooks',
      editRecord(context, notebook, {version_vector}),
    );
  }
}

// For a note that a merge moves into the notebook, where it has to stay visible.
export function reviveNotebookIfDeleted({repositories}, notebookId) {
  if (repositories.notebooks.getNotebook(notebookId).deleted_at) {
    repositories.notebooks.updateNotebook(notebookId, {deleted_at: null});
  }
}

// Returns [{tableName, local, remote, merged}] for the manifest's containers.
function planChanges(context, library, manifest) {
  const editedNotebookIds = new Set(
    [
      ...listUnseenNotes(library, manifest),
      ...listUnseenNotes(manifest, library),
    ].map(note => note.notebook_id),
  );
  return ['folders', 'notebooks'].flatMap(tableName => {
    const localRecords = indexRecords(library, tableName);
    return [...indexRecords(manifest, tableName).values()].map(remote => {
      const local = localRecords.get(remote.id);
      let merged = mergeRecords(local, remote);
      // An edit to a note wins over the concurrent deletion of its notebook.
      if (getDeletionLevel(merged) > 0 && editedNotebookIds.has(merged.id)) {
        const notebook = [merged, local, remote].find(
          record => !isTombstone(record),
        );
        merged = editRecord(context, notebook, {
          deleted_at: null,
          version_vector: merged.version_vector,
        });
      }
      return {tableName, local, remote, merged};
    });
  });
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
  const {folders, notebooks} = snapshots.readLibrary();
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
  runInTransaction(() => {
    for (const {tableName, merged} of changes) {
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

// Runs before the notes merge, so that each finds its notebook, already locked if it is to be.
export function mergeContainerUpdates(context, manifest) {
  const {snapshots, runInTransaction} = context.repositories;
  const library = snapshots.readLibrary();
  const updates = planChanges(context, library, manifest).filter(
    change => !isDeletion(change),
  );
  runInTransaction(() => {
    applyChanges(context, updates);
    updates
      .flatMap(update => addSurvivalCounts(library, manifest, update))
      .forEach(snapshots.saveNote);
  });
}

// Runs after the notes merge, which moves them out of deleted notebooks. A notebook stays while it
// holds a note for which isProtected(noteId) is true, and is purged only once it is empty.
export function mergeContainerDeletions(context, manifest, isProtected) {
  const library = context.repositories.snapshots.readLibrary();
  const isAllowed = ({merged}) =>
    !library.notes.some(
      note =>
        note.notebook_id === merged.id &&
        (isTombstone(merged) || isProtected(note.id)),
    );
  const changes = planChanges(context, library, manifest);
  applyChanges(context, changes.filter(isDeletion).filter(isAllowed));
}
