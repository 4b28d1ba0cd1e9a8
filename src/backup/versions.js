// A version vector maps an installation id to the number of changes that it made to one record.
// A record is a folder, a notebook, a note or the tombstone of one.

const COUNT_DIGITS = 16;

// Whether vector includes every change that otherVector includes.
export function coversVector(vector, otherVector) {
  return Object.entries(otherVector).every(
    ([installationId, count]) => (vector[installationId] ?? 0) >= count,
  );
}

export function areVectorsEqual(first, second) {
  return coversVector(first, second) && coversVector(second, first);
}

export function joinVectors(first, second) {
  const joinedVector = {...first};
  for (const [installationId, count] of Object.entries(second)) {
    joinedVector[installationId] = Math.max(first[installationId] ?? 0, count);
  }
  return joinedVector;
}

export function incrementVector(vector, installationId) {
  return {...vector, [installationId]: (vector[installationId] ?? 0) + 1};
}

export function countChanges(vector) {
  return Object.values(vector).reduce((sum, count) => sum + count, 0);
}

// The JSON of a flat object, the same on every device whatever the order of its keys.
export function serializeSorted(object) {
  return JSON.stringify(object, Object.keys(object).sort());
}

// Orders all vectors, the same on every device. A vector sorts after those that it covers.
export function getVectorSortKey(vector) {
  return (
    String(countChanges(vector)).padStart(COUNT_DIGITS, '0') +
    serializeSorted(vector)
  );
}

export function isTombstone(record) {
  return 'table_name' in record;
}

// 0 for a live record, 1 for one in Recently Deleted and 2 for a tombstone.
export function getDeletionLevel(record) {
  return isTombstone(record) ? 2 : Number(Boolean(record.deleted_at));
}

// Returns [winner, loser] of two concurrent records, the same on every device. An edit wins over a
// deletion, and otherwise the higher string getSortKey(record) wins. local wins a tie.
export function rankConcurrentRecords(local, remote, getSortKey) {
  const isLocalWinner =
    getDeletionLevel(local) === getDeletionLevel(remote)
      ? getSortKey(local) >= getSortKey(remote)
      : getDeletionLevel(local) < getDeletionLevel(remote);
  return isLocalWinner ? [local, remote] : [remote, local];
}

// The vector of the change that produced a note's content, or a tombstone.
export function getContentVector(record) {
  return record.content_vector ?? record.version_vector;
}

// The changes that made a note what it is. Its version_vector also has those of its conflict copies.
export function getEditVector(note) {
  return Object.values(note.field_vectors).reduce(
    joinVectors,
    note.content_vector,
  );
}
