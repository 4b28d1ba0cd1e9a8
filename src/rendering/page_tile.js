import {getUnionBounds} from '../ink/item_bounds';
import {replaceItems} from '../ink/item_list';
import {expandToPixels} from './skia_objects';
import {Tile} from './tile';

// More items than this, as in a paste, are drawn within the time budget.
const MAX_APPENDED_ITEM_COUNT = 4;

// A tile of a TiledPage, which tracks the least that it must draw to show the page's content.
export class PageTile extends Tile {
  constructor(position, page) {
    super(position);
    this.page = page;
    // The visible items that touch the tile, in z order, or null until they are searched.
    this.items = null;
    // The items that the image shows, or null if they would now look different.
    this.drawnItems = null;
    // The area to redraw from the background up, or null.
    this.dirtyBounds = this.bounds;
    // Items to draw over the image. Empty while dirtyBounds is set.
    this.appendedItems = [];
  }

  isCurrent() {
    return !this.dirtyBounds && this.appendedItems.length === 0;
  }

  // Returns null if the tile is current.
  getOutdatedBounds() {
    return (
      this.dirtyBounds ??
      this.page.renderer.getUnionPaintBounds(this.appendedItems)
    );
  }

  invalidateArea(bounds) {
    this.dirtyBounds = getUnionBounds([
      bounds,
      this.getOutdatedBounds() ?? bounds,
    ]);
    this.appendedItems = [];
  }

  // For a change of any items inside bounds.
  invalidateItems(bounds) {
    this.items = null;
    this.invalidateArea(bounds);
  }

  // Both lists hold only items that touch the tile, in z order.
  replaceItems(removedItems, addedItems) {
    const changedItems = removedItems.concat(addedItems);
    if (changedItems.length === 0) {
      return;
    }
    if (removedItems.length === 0 && this.canAppendItems(addedItems)) {
      this.appendedItems.push(...addedItems);
    } else {
      this.invalidateArea(this.page.renderer.getUnionPaintBounds(changedItems));
    }
    this.items &&= replaceItems(this.items, removedItems, addedItems);
  }

  canAppendItems(items) {
    return (
      !this.dirtyBounds &&
      this.appendedItems.length + items.length <= MAX_APPENDED_ITEM_COUNT &&
      items[0].z > (this.items.at(-1)?.z ?? -Infinity)
    );
  }

  discardHistory() {
    this.drawnItems = null;
    this.page.history.discardEntries(this);
  }

  // Makes an outdated tile current.
  updateContent() {
    const {history} = this.page;
    this.items ??= this.page.findTileItems(this);
    if (!history.restorePixels(this, this.items)) {
      const bounds = this.getOutdatedBounds();
      if (this.drawnItems) {
        history.savePixels(this, this.drawnItems, bounds);
      }
      this.updateImage(bounds, canvas => this.drawChanges(canvas));
    }
    this.drawnItems = this.items;
    this.dirtyBounds = null;
    this.appendedItems = [];
  }

  drawChanges(canvas) {
    const {page, dirtyBounds} = this;
    if (dirtyBounds) {
      const bounds = expandToPixels(dirtyBounds, this.scale);
      page.drawBackground(canvas);
      page.drawItems(
        canvas,
        page.renderer.findItemsInBounds(this.items, bounds),
      );
    } else {
      page.drawItems(canvas, this.appendedItems);
    }
  }
}
