import {fromByteArray, toByteArray} from 'base64-js';
import {decodePoints, encodePoints} from '../ink/stroke_codec';
import {NoteChanges} from './note_changes';

// A recovery copy is a JSON file of the NoteChanges that the database refused.
const RECOVERY_DIRECTORY = 'documents/recovery';
const FILE_EXTENSION = '.json';

function getRecoveryPath(noteId) {
  return `${RECOVERY_DIRECTORY}/${noteId}${FILE_EXTENSION}`;
}

function encodeJsonValue(key, value) {
  return key === 'points' ? fromByteArray(encodePoints(value)) : value;
}

function decodeJsonValue(key, value) {
  return key === 'points' ? decodePoints(toByteArray(value)) : value;
}

// A copy's id is its note's id.
export async function listRecoveryCopyIds(files) {
  return (await files.listFiles(RECOVERY_DIRECTORY))
    .filter(fileName => fileName.endsWith(FILE_EXTENSION))
    .map(fileName => fileName.slice(0, -FILE_EXTENSION.length));
}

export async function writeRecoveryCopy(files, changes) {
  const {noteId, pages, deletedPageIds, defaultBackground} = changes;
  const pageList = pages && {pages, deletedPageIds, defaultBackground};
  const edits = changes
    .listEditedPageIds()
    .map(pageId => ({pageId, ...changes.getPageEdit(pageId)}));
  const json = JSON.stringify({pageList, edits}, encodeJsonValue);
  await files.writeBytes(
    getRecoveryPath(noteId),
    new TextEncoder().encode(json),
  );
}

export async function readRecoveryCopy(files, noteId) {
  const bytes = await files.readBytes(getRecoveryPath(noteId));
  const {pageList, edits} = JSON.parse(
    new TextDecoder().decode(bytes),
    decodeJsonValue,
  );
  const changes = new NoteChanges(noteId);
  if (pageList) {
    changes.recordPageList(pageList);
  }
  edits.forEach(edit => changes.recordItems(edit.pageId, edit));
  return changes;
}

export function deleteRecoveryCopy(files, noteId) {
  return files.deletePath(getRecoveryPath(noteId));
}
