import {createStroke} from './item_factories';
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
  const stroke = createStroke([
    [100, y],
    [200, y],
  ]);
  editor.addStroke(editor.current_page.id, stroke);
  return editor.current_page.items.at(-1);
}
