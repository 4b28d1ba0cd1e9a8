import {
  countChanges,
  coversVector,
  getDeletionLevel,
  isTombstone,
  joinVectors,
} from './versions';

// A merge can keep a notebook that another device still has in Recently Deleted. When it expires
// there, that device purges its notes, and their tombstones would empty the notebook here. So each
// note's version_vector gains a survival count, keyed by the notebook's id, which a tombstone has
// to cover. The content_vector stays, so the count never causes a conflict copy.

// local, remote and merged are the versions of one notebook. Returns the local notes to save.
export function addSurvivalCounts(
  localLibrary,
  remoteLibrary,
  {local, remote, merged},
) {
  const deletedVersion = [local, remote].find(record => record?.deleted_at);
  if (!deletedVersion || getDeletionLevel(merged) > 0) {
    return [];
  }
  // The same on every device, and higher for each later deletion.
  const survivalCount = countChanges(deletedVersion.version_vector) + 1;
  return localLibrary
    .listNoteIds(merged.id)
    .filter(id => {
      const record = remoteLibrary.getRecord('notes', id);
      return record !== undefined && !isTombstone(record);
    })
    .map(id => localLibrary.getRecord('notes', id))
    .map(note => ({
      ...note,
      version_vector: joinVectors(note.version_vector, {
        [merged.id]: survivalCount,
      }),
    }));
}

export function coversSurvivalCount(tombstone, {notebook_id, version_vector}) {
  return coversVector(tombstone.version_vector, {
    [notebook_id]: version_vector[notebook_id] ?? 0,
  });
}
