import {listLiveNotes} from './manifest';
import {
  areVectorsEqual,
  coversVector,
  indexRecords,
  isTombstone,
  serializeSorted,
} from './versions';

// Of two concurrent versions of a note, one keeps the id and the other becomes a conflict copy.
// The copy's id derives from that version alone, so every device makes the same copy.

const COPY_ID_PATTERN = /^(.+)-copy-[0-9a-f]+$/;

// 32-bit FNV-1a. It only has to tell one note's versions apart, and SHA-256 is asynchronous.
function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

// The vector of the change that produced the record's content.
export function getContentVector(record) {
  return record.content_vector ?? record.version_vector;
}

function getCopySuffix(contentVector) {
  return `-copy-${hashText(serializeSorted(contentVector))}`;
}

export function getCopyId(note) {
  return note.id + getCopySuffix(note.content_vector);
}

export function isCopyId(noteId) {
  return COPY_ID_PATTERN.test(noteId);
}

// Takes and returns {note, pages}.
export function createConflictCopy({note, pages}, formatCopyTitle) {
  const suffix = getCopySuffix(note.content_vector);
  return {
    note: {
      ...note,
      id: note.id + suffix,
      title: formatCopyTitle(note.title),
      last_page_id: null,
      opened_at: null,
      version_vector: note.content_vector,
    },
    pages: pages.map(page => ({...page, id: page.id + suffix})),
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

// Returns the record of the note that copy was made from, or undefined unless copy is a conflict
// copy that nobody has changed. getRecord(id) looks a note or a tombstone up in one library.
function findSourceOfUnchangedCopy(copy, getRecord) {
  const sourceId = copy.id.match(COPY_ID_PATTERN)?.[1];
  const isUnchangedCopy =
    sourceId && copy.id === sourceId + getCopySuffix(copy.version_vector);
  return isUnchangedCopy ? getRecord(sourceId) : undefined;
}

// Whether the library of getRecord holds the version in copy under the source's id.
export function isCopyRedundant(copy, getRecord) {
  const source = findSourceOfUnchangedCopy(copy, getRecord);
  return (
    source !== undefined &&
    areVectorsEqual(getContentVector(source), copy.version_vector)
  );
}

// Whether the library of getRecord has seen the version in copy and holds it nowhere, which means
// that the user has since edited or deleted that version.
export function isCopySuperseded(copy, getRecord) {
  const source = findSourceOfUnchangedCopy(copy, getRecord);
  return (
    source !== undefined &&
    coversVector(source.version_vector, copy.version_vector) &&
    !isCopyRedundant(copy, getRecord) &&
    getRecord(copy.id) === undefined
  );
}

// The live notes of library that have a change which otherLibrary has never merged.
export function listUnseenNotes(library, otherLibrary) {
  const otherRecords = indexRecords(otherLibrary, 'notes');
  const getRecord = id => otherRecords.get(id);
  return listLiveNotes(library).filter(note => {
    const other =
      getRecord(note.id) ?? findSourceOfUnchangedCopy(note, getRecord);
    return !other || !coversVector(other.version_vector, note.content_vector);
  });
}
