import {createElement, createStroke} from './item_factories';
import {seedNote} from './repositories';

// Every note has one stroke and one text box.
export function seedNotebooks(repositories, notebookCount, notesPerNotebook) {
  const items = [createStroke([[10, 10]]), createElement('text')];
  repositories.runInTransaction(() => {
    for (let number = 1; number <= notebookCount; number++) {
      const notebookId = repositories.notebooks.createNotebook({
        title: `Subject ${number}`,
      });
      for (let week = 1; week <= notesPerNotebook; week++) {
        seedNote(repositories, {notebookId, title: `Week ${week}`, items});
      }
    }
  });
}
