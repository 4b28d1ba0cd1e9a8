import {getDeletionLevel} from './versions';

// A merge compares two libraries, each {getRecord(tableName, id), listNoteIds(notebookId)}. The
// local one is the snapshots repository.

// The rows and the tombstones of one table.
export function listRecords(manifest, tableName) {
  return [
    ...manifest.tombstones.filter(({table_name}) => table_name === tableName),
    ...manifest[tableName],
  ];
}

export function createManifestLibrary(manifest) {
  const indexRecords = tableName =>
    new Map(
      listRecords(manifest, tableName).map(record => [record.id, record]),
    );
  const tables = {
    folders: indexRecords('folders'),
    notebooks: indexRecords('notebooks'),
    notes: indexRecords('notes'),
  };
  return {
    getRecord: (tableName, id) => tables[tableName].get(id),
    listNoteIds: notebookId =>
      manifest.notes
        .filter(note => note.notebook_id === notebookId)
        .map(note => note.id),
  };
}

// Whether record is a note of library that is outside Recently Deleted.
export function isLiveNote(library, record) {
  return (
    record !== undefined &&
    getDeletionLevel(record) === 0 &&
    getDeletionLevel(library.getRecord('notebooks', record.notebook_id)) === 0
  );
}
