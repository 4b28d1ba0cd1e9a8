import {pressButton, pressControl} from './screens';

export async function choosePageAction(pageNumber, actionTitle) {
  await pressButton(`Actions for page ${pageNumber}`);
  await pressControl('menuitem', actionTitle);
}

export function listStoredPageIds({repositories, noteId}) {
  return repositories.pages.listPages(noteId).map(page => page.id);
}
