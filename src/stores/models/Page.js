import {createAtom} from 'mobx';
import {replaceItems} from '../../ink/item_list';

// An observable page of the open note. It is a class because opening a note creates up to 500 of
// them, which as state tree nodes would dominate the time to open.
export class Page {
  constructor({id, background, revision = null}, storage) {
    this.id = id;
    this.storage = storage;
    this.current_background = background;
    this.initial_revision = revision;
    this.loaded_items = null;
    this.content_atom = null;
  }

  get background() {
    this.observeContent();
    return this.current_background;
  }

  get revision() {
    return this.storage.saved_revisions.get(this.id) ?? this.initial_revision;
  }

  // In ascending z order. The first read loads them from the database.
  get items() {
    this.observeContent();
    this.loaded_items ??= this.storage.readItems(this.id);
    return this.loaded_items;
  }

  get strokes() {
    return this.items.filter(item => item.kind === 'stroke');
  }

  get is_loaded() {
    return this.loaded_items !== null;
  }

  observeContent() {
    this.content_atom ??= createAtom('Page.content');
    this.content_atom.reportObserved();
  }

  setBackground(background) {
    this.current_background = background;
    this.content_atom?.reportChanged();
  }

  replaceItems(removedItems, addedItems) {
    this.loaded_items = replaceItems(this.items, removedItems, addedItems);
    this.content_atom.reportChanged();
  }

  unloadItems() {
    this.loaded_items = null;
  }
}
