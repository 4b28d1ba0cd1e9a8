import {LRUCache} from 'lru-cache';
import {getImageByteCount} from './skia_objects';

const MAX_BYTE_COUNT = 16 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2048;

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
  }

  getEntries(tile) {
    return this.entriesByTile.get(tile) ?? [];
  }

  // Call before drawing inside bounds on a tile that shows items.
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
    const restoredEntries = entries.slice(0, index + 1);
    tile.applyPatches(restoredEntries.map(entry => entry.patch));
    restoredEntries.forEach(entry => this.tilesByEntry.delete(entry));
    return true;
  }

  discardEntries(tile) {
    this.getEntries(tile).forEach(entry => this.tilesByEntry.delete(entry));
  }
}
