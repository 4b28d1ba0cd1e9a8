import {createAreaSurface} from './skia_objects';

// Drawn between two readings of the clock.
export const BATCH_ITEM_COUNT = 24;

// A redraw of the part of a PageTile inside bounds, off screen, that can continue in a later frame.
// It draws the content that the page had when it began.
export class TileDraft {
  constructor(tile, bounds) {
    const {page} = tile;
    this.page = page;
    this.content = page.content;
    this.pixelBounds = tile.getPixelBounds(bounds);
    this.remainingItems = page.renderer.findItemsInBounds(
      tile.items,
      tile.getPageBounds(this.pixelBounds),
    );
    this.surface = createAreaSurface(this.pixelBounds, 1);
    this.canvas = this.surface.getCanvas();
    tile.applyPageTransform(this.canvas);
    page.drawBackground(this.canvas);
  }

  isComplete() {
    return this.remainingItems.length === 0;
  }

  // Draws at least one batch, and more until the time deadline.
  continueDrawing(deadline) {
    const {page, canvas, content, remainingItems} = this;
    do {
      page.drawItems(
        canvas,
        remainingItems.splice(0, BATCH_ITEM_COUNT),
        content,
      );
    } while (!this.isComplete() && performance.now() < deadline);
  }

  // The caller disposes the patch's image.
  createPatch() {
    return {image: this.surface.makeImageSnapshot(), ...this.pixelBounds};
  }

  dispose() {
    this.surface.dispose();
  }
}
