// A version vector maps an installation id to the number of changes that it made to one record.
// A record is a folder, a notebook, a note or the tombstone of one.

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

// The JSON of a flat object, the same on every device whatever the order of its keys.
export function serializeSorted(object) {
  return JSON.stringify(object, Object.keys(object).sort());
}

export function isTombstone(record) {
  return 'table_name' in record;
}

// 0 for a live record, 1 for one in Recently Deleted and 2 for a tombstone.
export function getDeletionLevel(record) {
  return isTombstone(record) ? 2 : Number(Boolean(record.deleted_at));
}

// Returns [winner, loser] of two concurrent records, the same on every device. An edit wins over a
// deletion, and the string getSortKey(record) breaks ties. local wins if the keys are equal.
export function rankConcurrentRecords(local, remote, getSortKey) {
  const getRank = record => `${getDeletionLevel(record)}${getSortKey(record)}`;
  return getRank(local) <= getRank(remote) ? [local, remote] : [remote, local];
}

// Maps each id of one table to its row or its tombstone. library is a manifest or the local library.
export function indexRecords(library, tableName) {
  const tombstones = library.tombstones.filter(
    tombstone => tombstone.table_name === tableName,
  );
  return new Map(
    [...tombstones, ...library[tableName]].map(record => [record.id, record]),
  );
}
