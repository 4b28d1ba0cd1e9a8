import {LRUCache} from 'lru-cache';
import {getImageByteCount} from './skia_objects';

const MAX_BYTE_COUNT = 16 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2048;
const MAX_RECENT_ITEM_COUNT = 100;

function hasSameItems(firstItems, secondItems) {
  return (
    firstItems.length === secondItems.length &&
    firstItems.every((item, index) => item === secondItems[index])
  );
}

// The pixels that recent edits drew over, so that undoing an edit does not redraw the ink around it.
export class TileHistory {
  constructor() {
    // Each tile's {items, patch} entries, newest first. The patches up to an entry turn the tile's
    // image back into the one that showed the entry's items.
    this.entriesByTile = new WeakMap();
    // Entries are never read through this cache, so it evicts the oldest first.
    this.tilesByEntry = new LRUCache({
      max: MAX_ENTRY_COUNT,
      maxSize: MAX_BYTE_COUNT,
      sizeCalculation: (_tile, entry) => getImageByteCount(entry.patch.image),
      dispose: (tile, entry) => {
        entry.patch.image.dispose();
        this.entriesByTile.set(
          tile,
          this.getEntries(tile).filter(other => other !== entry),
        );
      },
    });
    // The items that the latest edits added, which undo would remove.
    this.recentItems = new LRUCache({max: MAX_RECENT_ITEM_COUNT});
  }

  recordAddedItem(item) {
    this.recentItems.set(item, true);
  }

  // Returns the index from which all of items were added recently.
  findUndoableIndex(items) {
    let index = items.length;
    while (index > 0 && this.recentItems.has(items[index - 1])) {
      index--;
    }
    return index;
  }

  getEntries(tile) {
    return this.entriesByTile.get(tile) ?? [];
  }

  savePixels(tile, items, bounds) {
    const entry = {items, patch: tile.createPatch(bounds)};
    this.entriesByTile.set(tile, [entry, ...this.getEntries(tile)]);
    this.tilesByEntry.set(entry, tile);
  }

  // Returns false, and changes nothing, unless tile showed exactly these items recently.
  restorePixels(tile, items) {
    const entries = this.getEntries(tile);
    const index = entries.findIndex(entry => hasSameItems(entry.items, items));
    if (index < 0) {
      return false;
    }
    entries.slice(0, index + 1).forEach(entry => {
      tile.drawPatch(entry.patch);
      this.tilesByEntry.delete(entry);
    });
    return true;
  }

  discardEntries(tile) {
    this.getEntries(tile).forEach(entry => this.tilesByEntry.delete(entry));
  }
}
