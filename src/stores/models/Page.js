import {createAtom} from 'mobx';
import {getItemBounds} from '../../ink/item_bounds';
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
    // The batch reader of a load that loadItems has not finished.
    this.batch_reader = null;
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
    if (!this.is_loaded) {
      this.setLoadedItems(this.storage.readItems(this.id));
    }
    return this.loaded_items;
  }

  get strokes() {
    return this.items.filter(item => item.kind === 'stroke');
  }

  // Does not load the page's strokes.
  get chips() {
    this.observeContent();
    const items = this.loaded_items ?? this.storage.readElements(this.id);
    return items.filter(item => item.kind === 'timestamp');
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

  setLoadedItems(items) {
    this.loaded_items = items;
    this.batch_reader = null;
  }

  // Continues loading until the time deadline, and caches the bounds that drawing will need.
  loadItems(deadline) {
    while (!this.is_loaded && performance.now() < deadline) {
      this.batch_reader ??= this.storage.createBatchReader(this.id, strokes =>
        strokes.forEach(getItemBounds),
      );
      const items = this.batch_reader();
      if (items) {
        this.setLoadedItems(items);
      }
    }
  }

  unloadItems() {
    this.setLoadedItems(null);
  }
}
