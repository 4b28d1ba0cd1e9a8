import {listVersionedFields} from '../utils/versioned_fields';
import {getVectorSortKey, incrementVector, isTombstone} from './versions';

// Empty for a field that has not changed since its row was created.
export function getFieldVector(row, field) {
  return row.field_vectors[field] ?? {};
}

// The value breaks a tie, such as between conflict copies that two devices made independently. It
// also lets a lock that a merge kept win over the unlock whose vector it took.
function getFieldSortKey(row, field) {
  return getVectorSortKey(getFieldVector(row, field)) + row[field];
}

// Returns record with each field that otherRecord has in a higher version. The fields of the result
// depend neither on the order of the arguments nor on the order of several merges.
export function mergeFields(record, otherRecord) {
  if (!otherRecord || isTombstone(otherRecord) || isTombstone(record)) {
    return record;
  }
  const merged = {...record, field_vectors: {...record.field_vectors}};
  for (const field of listVersionedFields(record)) {
    if (getFieldSortKey(otherRecord, field) > getFieldSortKey(record, field)) {
      merged[field] = otherRecord[field];
      if (field in otherRecord.field_vectors) {
        merged.field_vectors[field] = otherRecord.field_vectors[field];
      }
    }
  }
  return merged;
}

// A change by this installation, which other devices therefore adopt.
export function editRecord({installationId}, record, changes) {
  const version_vector = incrementVector(record.version_vector, installationId);
  const field_vectors = {...record.field_vectors};
  for (const field of listVersionedFields(changes)) {
    field_vectors[field] = version_vector;
  }
  return {...record, ...changes, version_vector, field_vectors};
}
