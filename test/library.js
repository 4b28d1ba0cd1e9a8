import {pressButton} from './screens';

// Matches the label of a notebook, note or row: its title, then details after a comma.
export function matchTitle(title) {
  return new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')},`);
}

// Starts on the Library screen, with the notebook in the selected folder.
export async function openNoteFromLibrary(notebookTitle, noteTitle) {
  await pressButton(matchTitle(notebookTitle));
  await pressButton(matchTitle(noteTitle));
}
