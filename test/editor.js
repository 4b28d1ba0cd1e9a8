import {createLine} from './rendering';
import {seedNote} from './repositories';
import {launchTestStore, terminateStore} from './store';

// Takes seedNote's options and pageCount. The pages after the first are empty.
export function seedPages(
  {store, repositories},
  {pageCount = 1, ...noteOptions} = {},
) {
  const ids = seedNote(repositories, noteOptions);
  for (let position = 1; position < pageCount; position++) {
    repositories.pages.insertPage({
      id: `${ids.noteId}-${position}`,
      note_id: ids.noteId,
      position,
      background: 'lined',
    });
  }
  store.notifyDataChanged();
  return ids;
}

// Launches a store with one seeded note open. noteOptions are seedPages's.
export async function openTestEditor(noteOptions) {
  const app = await launchTestStore();
  const ids = seedPages(app, noteOptions);
  const editor = app.store.workspace.openNote({noteId: ids.noteId});
  return {...app, ...ids, editor};
}

// Ends the store as the system would, launches another on the same device, and opens the note.
export async function restartTestEditor(app) {
  terminateStore(app.store);
  const restartedApp = await launchTestStore(app.services);
  const editor = restartedApp.store.workspace.openNote({noteId: app.noteId});
  return {...app, ...restartedApp, editor};
}

export function reopenNote({store, noteId}) {
  store.workspace.closeNote();
  return store.workspace.openNote({noteId});
}

// Adds a horizontal pen stroke to the current page and returns it.
export function addLine(editor, y = 100) {
  editor.addStroke(editor.current_page.id, createLine(y));
  return editor.current_page.items.at(-1);
}

// Points that no simplification removes, and that need more than one new database page.
export function createZigzagPoints(pointCount = 4000) {
  return Array.from({length: pointCount}, (_, index) => [
    100 + index / 8,
    400 + (index % 2) * 100 + ((index * index) % 97),
  ]);
}

// Makes SQLite report a full disk for any write that needs another database page.
export function fillDatabase({database}) {
  const {page_count} = database.getFirstSync('PRAGMA page_count', []);
  database.execSync(`PRAGMA max_page_count = ${page_count}`);
}

export function freeDatabaseSpace({database}) {
  database.execSync('PRAGMA max_page_count = 1000000');
}

export function failFileWrites({files}) {
  return jest
    .spyOn(files, 'writeBytes')
    .mockRejectedValue(new Error('No space left on device'));
}

// gesture is a tool's gesture, and points is [[x, y, pressure?], ...] in page points.
export function performGesture(editor, gesture, points) {
  points.forEach(([x, y, pressure = 0.5]) =>
    gesture.addPoint({x, y}, pressure),
  );
  gesture.commitGesture(editor);
}
