import {expect} from '@playwright/test';
import {pressButton} from './preview.js';

// The label of a notebook, note or row is its title, then details after a comma.
export function getByTitle(page, title) {
  return page.getByRole('button', {name: `${title},`}).last();
}

export async function submitName(page, label, text, submitLabel = 'Create') {
  const field = page.getByRole('textbox', {name: label, exact: true});
  await field.fill(text);
  await pressButton(page, submitLabel);
  await expect(field).toBeHidden();
}

async function createNotebook(page, title) {
  await pressButton(page, 'New notebook');
  await submitName(page, 'Title', title);
}

// Starts on the Library screen and ends in the editor, on a note titled "Untitled note".
export async function createAndOpenNote(page, notebookTitle = 'Algebra') {
  await createNotebook(page, notebookTitle);
  await getByTitle(page, notebookTitle).click();
  await pressButton(page, 'New note');
}

export async function openNoteFromLibrary(
  page,
  notebookTitle = 'Algebra',
  noteTitle = 'Untitled note',
) {
  await getByTitle(page, notebookTitle).click();
  await getByTitle(page, noteTitle).click();
}
