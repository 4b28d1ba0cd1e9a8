// Drawn between two readings of the clock.
export const BATCH_ITEM_COUNT = 8;

// A redraw of the part of a PageTile inside bounds that can continue in a later frame. It draws the
// content that the page had when it began.
export class TileDraft {
  constructor(tile, bounds) {
    const {page} = tile;
    this.tile = tile;
    this.bounds = bounds;
    this.content = page.content;
    this.items = page.renderer.findItemsInBounds(
      tile.items,
      tile.getPageBounds(tile.getPixelBounds(bounds)),
    );
    this.drawnCount = 0;
    // A new tile, as after a zoom, saves the pixels under each item from this index on, for undo.
    this.undoableIndex = tile.image
      ? this.items.length
      : page.history.findUndoableIndex(this.items);
    tile.drawInBounds(bounds, canvas => page.drawBackground(canvas));
  }

  isComplete() {
    return this.drawnCount === this.items.length;
  }

  // Draws at least one batch, and more until the time deadline.
  continueDrawing(deadline) {
    const {tile, content} = this;
    tile.drawInBounds(this.bounds, canvas => {
      do {
        const batchItems = this.prepareBatch();
        tile.page.drawItems(canvas, batchItems, content);
        this.drawnCount += batchItems.length;
      } while (!this.isComplete() && performance.now() < deadline);
    });
  }

  // Returns the items to draw next.
  prepareBatch() {
    const {tile, items, drawnCount, undoableIndex} = this;
    if (drawnCount < undoableIndex || this.isComplete()) {
      const endIndex = Math.min(drawnCount + BATCH_ITEM_COUNT, undoableIndex);
      return items.slice(drawnCount, endIndex);
    }
    const item = items[drawnCount];
    tile.savePixels(
      items.slice(0, drawnCount),
      tile.page.renderer.getPaintBounds(item),
    );
    return [item];
  }
}
