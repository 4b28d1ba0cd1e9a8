import {Tile} from './tile';

// Drawn between two readings of the clock.
export const BATCH_ITEM_COUNT = 24;

// A redraw of one area of a tile, off screen, that can stop and continue in a later frame.
export class TileDraft extends Tile {
  // page is a TiledPage, and items are those of its current content that touch area.
  constructor(position, page, area, items) {
    super(position);
    this.page = page;
    this.content = page.content;
    this.area = area;
    this.remainingItems = [...items];
  }

  isComplete() {
    return this.remainingItems.length === 0;
  }

  // Draws at least one batch, and more until the time deadline.
  continueDrawing(deadline) {
    const {page, content, remainingItems} = this;
    this.updateImage(this.area, canvas => {
      if (!this.image) {
        page.renderer.drawBackground(canvas, content.background);
      }
      do {
        page.drawItems(
          canvas,
          remainingItems.splice(0, BATCH_ITEM_COUNT),
          content,
        );
      } while (!this.isComplete() && performance.now() < deadline);
    });
  }
}
