import {replaceItems} from '../ink/item_list';

// The changes to one note that the database does not hold yet. They describe a state, not steps,
// so writing them twice is harmless.
export class NoteChanges {
  constructor(noteId) {
    this.noteId = noteId;
    // Every page's {id, background} in order, or null if the stored list is current.
    this.pages = null;
    this.deletedPageIds = [];
    this.defaultBackground = null;
    // Maps a page id to a Map from an item id to {item, isDeleted}.
    this.itemChangesByPage = new Map();
  }

  isEmpty() {
    return !this.pages && this.itemChangesByPage.size === 0;
  }

  recordPageList({pages, deletedPageIds = [], defaultBackground}) {
    this.pages = pages.map(({id, background}) => ({id, background}));
    this.defaultBackground = defaultBackground ?? this.defaultBackground;
    this.deletedPageIds.push(...deletedPageIds);
    deletedPageIds.forEach(pageId => this.itemChangesByPage.delete(pageId));
  }

  recordItems(pageId, {before, after}) {
    const changes = this.itemChangesByPage.get(pageId) ?? new Map();
    before.forEach(item => changes.set(item.id, {item, isDeleted: true}));
    after.forEach(item => changes.set(item.id, {item, isDeleted: false}));
    this.itemChangesByPage.set(pageId, changes);
  }

  retainPageEdits(pages) {
    this.listEditedPageIds()
      .filter(pageId => !pages.some(page => page.id === pageId))
      .forEach(pageId => this.itemChangesByPage.delete(pageId));
  }

  listEditedPageIds() {
    return [...this.itemChangesByPage.keys()];
  }

  // Returns the page's changes as one edit: before lists deleted items, and after saved ones.
  getPageEdit(pageId) {
    const edit = {before: [], after: []};
    this.itemChangesByPage.get(pageId)?.forEach(({item, isDeleted}) => {
      (isDeleted ? edit.before : edit.after).push(item);
    });
    return edit;
  }

  applyToItems(pageId, storedItems) {
    const {before, after} = this.getPageEdit(pageId);
    return replaceItems(storedItems, before, after);
  }

  // Writes everything in one transaction.
  writeToDatabase({runInTransaction, notes, pages, items}) {
    runInTransaction(() => {
      this.deletedPageIds.forEach(pageId => pages.deletePage(pageId));
      if (this.pages) {
        pages.savePageList(this.noteId, this.pages);
      }
      if (this.defaultBackground) {
        pages.setDefaultBackground(this.noteId, this.defaultBackground);
      }
      for (const pageId of this.listEditedPageIds()) {
        const {before, after} = this.getPageEdit(pageId);
        before.forEach(item => items.deleteItem(pageId, item));
        after.forEach(item => items.saveItem(pageId, item));
        pages.renewRevision(pageId);
      }
      notes.markNoteChanged(this.noteId);
    });
  }
}
