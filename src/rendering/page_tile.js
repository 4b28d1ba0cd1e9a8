import {getUnionBounds} from '../ink/item_bounds';
import {replaceItems} from '../ink/item_list';
import {compareContents} from './page_content';
import {Tile} from './tile';
import {TileDraft} from './tile_draft';

// More items than this, as in a paste, are drawn within the time budget.
const MAX_APPENDED_ITEM_COUNT = 4;

// A tile of a TiledPage, which tracks the least that it must draw to show the page's content.
export class PageTile extends Tile {
  constructor(position, page) {
    super(position);
    this.page = page;
    // The visible items that touch the tile, in z order, or null until they are searched.
    this.items = null;
    // The tile's content from before items was last set to null.
    this.previousContent = null;
    // The items that the image shows once draft is in it, or null if they would now look different.
    this.drawnItems = null;
    // The area to redraw from the background up, or null.
    this.dirtyBounds = this.bounds;
    // Items to draw over the image. Empty while there are dirtyBounds.
    this.appendedItems = [];
    // An unfinished redraw, or null. Later changes wait for it, so they cannot starve it.
    this.draft = null;
  }

  needsRedraw() {
    return Boolean(!this.items || this.dirtyBounds || this.draft);
  }

  isCurrent() {
    return !this.needsRedraw() && this.appendedItems.length === 0;
  }

  // The area that changed since the last update began, or null.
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

  // For a change of any items since the page had previousContent.
  invalidateItems(previousContent) {
    if (this.items) {
      this.previousContent = {...previousContent, items: this.items};
      this.items = null;
    }
  }

  // Finds the items, and invalidates the area of those that differ from previousContent.
  searchItems() {
    const {page, previousContent} = this;
    this.items = page.findTileItems(this);
    this.previousContent = null;
    if (previousContent) {
      const {removedItems, addedItems} = compareContents(previousContent, {
        ...page.content,
        items: this.items,
      });
      const bounds = page.renderer.getUnionPaintBounds(
        removedItems.concat(addedItems),
      );
      if (bounds) {
        this.invalidateArea(bounds);
      }
    }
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
      !this.needsRedraw() &&
      this.appendedItems.length + items.length <= MAX_APPENDED_ITEM_COUNT &&
      items[0].z > (this.items.at(-1)?.z ?? -Infinity)
    );
  }

  discardHistory() {
    this.drawnItems = null;
    this.page.history.discardEntries(this);
  }

  // Call before drawing inside bounds while the surface shows items.
  savePixels(items, bounds) {
    if (this.drawnItems) {
      this.page.history.savePixels(this, items, bounds);
    }
  }

  // Does one step of work on an outdated tile, until about the time deadline. Returns whether the
  // image changed.
  updateContent(deadline) {
    if (!this.draft && !this.items) {
      this.searchItems();
      if (this.isCurrent() || performance.now() >= deadline) {
        return false;
      }
    }
    if (!this.draft) {
      this.beginUpdate();
    }
    this.draft?.continueDrawing(deadline);
    if (this.draft && !this.draft.isComplete()) {
      return false;
    }
    this.draft = null;
    this.updateImage();
    return true;
  }

  beginUpdate() {
    const {page} = this;
    if (!page.history.restorePixels(this, this.items)) {
      const bounds = this.getOutdatedBounds();
      this.savePixels(this.drawnItems, bounds);
      if (this.dirtyBounds) {
        this.draft = new TileDraft(this, bounds);
      } else {
        this.drawInBounds(bounds, canvas =>
          page.drawItems(canvas, this.appendedItems),
        );
      }
    }
    this.drawnItems = this.items;
    this.dirtyBounds = null;
    this.appendedItems = [];
  }

  dispose() {
    this.discardHistory();
    super.dispose();
  }
}
