import {FORMAT_VERSION, IMAGE_PATH_PATTERN} from './file_format';
import {getLocalImagePath} from './images';
import {assertValidValues} from './manifest';
import {encodeNoteFile} from './note_file';
import {readStoredNote} from './stored_pages';
import {areVectorsEqual, isTombstone} from './versions';

// A directory is {sizesByPath, readFile(path), writeFile(path, bytes)}: one installation's part of
// the cloud, or an archive.

async function writeFileIfAbsent(directory, path, bytes) {
  if (directory.sizesByPath.get(path) !== bytes.length) {
    await directory.writeFile(path, bytes);
  }
}

// Resolves to the note's manifest entry, or to undefined if the note has been purged.
async function writeNote(context, directory, noteId) {
  const {note, pages} = await readStoredNote(context, noteId);
  if (isTombstone(note)) {
    return undefined;
  }
  const {path, bytes, imagePaths} = await encodeNoteFile(context, pages);
  await writeFileIfAbsent(directory, path, bytes);
  const image_paths = imagePaths.filter(name => IMAGE_PATH_PATTERN.test(name));
  note.file = {path, size: bytes.length, image_paths};
  return note;
}

function isEntryCurrent(entry, note, directory) {
  return (
    entry !== undefined &&
    areVectorsEqual(entry.content_vector, note.content_vector) &&
    directory.sizesByPath.get(entry.file.path) === entry.file.size
  );
}

function isNotebookCurrent({repositories}, library, notebookId) {
  const notebook = library.notebooks.find(({id}) => id === notebookId);
  const current = repositories.snapshots.getRecord('notebooks', notebookId);
  return (
    notebook !== undefined &&
    areVectorsEqual(notebook.version_vector, current.version_vector)
  );
}

// Resolves to the library, with a file for each note. entriesById holds the entries written so far.
async function writeLibrary(context, directory, entriesById) {
  await context.yieldControl();
  const library = context.repositories.snapshots.readLibrary();
  const {notes} = library;
  for (const [index, note] of notes.entries()) {
    const previousEntry = entriesById.get(note.id);
    if (isEntryCurrent(previousEntry, note, directory)) {
      note.file = previousEntry.file;
      continue;
    }
    context.onProgress(index / notes.length);
    await context.yieldControl();
    const entry = await writeNote(context, directory, note.id);
    entriesById.set(note.id, entry);
    // The note may have been purged, or its notebook created or locked, since library was read.
    if (!entry || !isNotebookCurrent(context, library, entry.notebook_id)) {
      return writeLibrary(context, directory, entriesById);
    }
    notes[index] = entry;
  }
  return library;
}

// Resolves to the size of each image that directory now holds, by path. An image whose local file
// is missing does not stop the backup of its note.
async function writeImages(context, directory, notes, previousSizes) {
  const {files, yieldControl} = context;
  const imageSizes = {};
  for (const path of new Set(notes.flatMap(note => note.file.image_paths))) {
    const isCurrent =
      path in previousSizes &&
      directory.sizesByPath.get(path) === previousSizes[path];
    if (!isCurrent && (await files.hasFile(getLocalImagePath(path)))) {
      await yieldControl();
      const bytes = await files.readBytes(getLocalImagePath(path));
      await writeFileIfAbsent(directory, path, bytes);
    }
    if (directory.sizesByPath.has(path)) {
      imageSizes[path] = directory.sizesByPath.get(path);
    }
  }
  return imageSizes;
}

// Writes the note and image files that directory lacks, with one in memory at a time. Resolves to
// their manifest, which the caller writes last. Notes that previousManifest has are not read.
export async function writeSnapshotFiles(context, directory, previousManifest) {
  const {repositories, clock, deviceName, settings} = context;
  const library = await writeLibrary(
    context,
    directory,
    new Map(previousManifest?.notes.map(entry => [entry.id, entry])),
  );
  const image_sizes = await writeImages(
    context,
    directory,
    library.notes,
    previousManifest?.image_sizes ?? {},
  );
  await context.yieldControl();
  const manifest = {
    format_version: FORMAT_VERSION,
    created_at: clock.getWallTimeMs(),
    device_name: deviceName,
    settings,
    ...library,
    ...repositories.snapshots.readCourseData(),
    image_sizes,
  };
  await assertValidValues(context, manifest);
  return manifest;
}
