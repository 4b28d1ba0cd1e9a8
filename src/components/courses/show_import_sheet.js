import {showSheet} from '../sheets/sheet';

// Resolves to the imported course if the user chooses to open it, and to undefined otherwise.
export async function showImportSheet(imports, text) {
  if (imports.draft?.is_open) {
    return undefined;
  }
  const draft = imports.openDraft(text);
  return showSheet('importLink', {draft});
}
