import {hasUnseenChange} from './conflict_copies';
import {getDeletionLevel} from './versions';

// A merge compares two libraries, each {getRecord(tableName, id), listNoteIds(notebookId)}: the
// repositories `snapshots`, which is the local one, and `manifestRecords`.

// Whether record is a note of library that is outside Recently Deleted.
export function isLiveNote(library, record) {
  return (
    record !== undefined &&
    getDeletionLevel(record) === 0 &&
    getDeletionLevel(library.getRecord('notebooks', record.notebook_id)) === 0
  );
}

// Whether record is a live note of library with a change that otherLibrary has never merged.
export function isUnseenLiveNote(record, library, otherLibrary) {
  return isLiveNote(library, record) && hasUnseenChange(record, otherLibrary);
}
