import {
  areVectorsEqual,
  coversVector,
  getContentVector,
  getEditVector,
  isTombstone,
  serializeSorted,
} from './versions';

// Of two concurrent versions of a note, one keeps the id and the other becomes a conflict copy.
// The copy's id derives from that version alone, so every device makes the same copy.

export const COPY_ID_INFIX = '-copy-';
const COPY_ID_PATTERN = /^(.+)-copy-[0-9a-f]+$/;

// 32-bit FNV-1a. It only has to tell one note's versions apart, and SHA-256 is asynchronous.
function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

function getCopySuffix(contentVector) {
  return COPY_ID_INFIX + hashText(serializeSorted(contentVector));
}

export function getCopyId(note) {
  return note.id + getCopySuffix(note.content_vector);
}

export function isCopyId(noteId) {
  return COPY_ID_PATTERN.test(noteId);
}

export function createConflictCopy({formatCopyTitle}, note) {
  return {
    ...note,
    id: getCopyId(note),
    title: formatCopyTitle(note.title),
    last_page_id: null,
    opened_at: null,
    version_vector: note.content_vector,
    field_vectors: {},
  };
}

// A tombstone that any version of the copy replaces. It records that the copy exists but could not
// be read, because a copy that is merely absent counts as superseded.
export function createCopyPlaceholder(copyId) {
  return {id: copyId, table_name: 'notes', version_vector: {}};
}

export function isCopyPlaceholder(record) {
  return isTombstone(record) && areVectorsEqual(record.version_vector, {});
}

// Returns library's record of the note that copy was made from, or undefined unless copy is a
// conflict copy that nobody has changed.
export function findSourceOfUnchangedCopy(copy, library) {
  const sourceId = copy.id.match(COPY_ID_PATTERN)?.[1];
  const isUnchangedCopy =
    sourceId && copy.id === sourceId + getCopySuffix(copy.version_vector);
  return isUnchangedCopy ? library.getRecord('notes', sourceId) : undefined;
}

// Whether library holds the version in copy under the source's id.
export function isCopyRedundant(copy, library) {
  const source = findSourceOfUnchangedCopy(copy, library);
  return (
    source !== undefined &&
    areVectorsEqual(getContentVector(source), copy.version_vector)
  );
}

// Whether library has seen the version in copy and holds it nowhere, which means that the user has
// since edited or deleted that version.
export function isCopySuperseded(copy, library) {
  const source = findSourceOfUnchangedCopy(copy, library);
  return (
    source !== undefined &&
    coversVector(source.version_vector, copy.version_vector) &&
    !isCopyRedundant(copy, library) &&
    library.getRecord('notes', copy.id) === undefined
  );
}

// Whether note has a change that library has never merged.
export function hasUnseenChange(note, library) {
  const record =
    library.getRecord('notes', note.id) ??
    findSourceOfUnchangedCopy(note, library);
  return !record || !coversVector(record.version_vector, getEditVector(note));
}
