import {PAGE_BOUNDS} from '../ink/page_size';
import {getPageRenderer} from './page_renderer';
import {TileHistory} from './tile_history';
import {TiledPage} from './tiled_page';

// 80 MB. The screen of a 13-inch tablet takes about 120 tiles.
const MAX_TILE_COUNT = 320;

// Screen-resolution images of the pages' committed content, without chips.
export class TileCache {
  // services is {fonts, files}. onInvalidate is called when an image file has loaded and
  // updateTiles has work again.
  constructor(
    services,
    {onInvalidate = () => {}, maxTileCount = MAX_TILE_COUNT} = {},
  ) {
    this.renderer = getPageRenderer(services);
    this.onInvalidate = onInvalidate;
    this.maxTileCount = maxTileCount;
    this.pages = new Map();
    this.history = new TileHistory();
    // In order of last use, oldest first.
    this.tiles = new Set();
    this.scale = 1;
  }

  // Compares content (see page_content.js) with the page's previous content and invalidates the
  // areas that differ. Replace content.items and content.hiddenIds; never change them in place.
  // Returns the bounds to update before the change of items shows whole, or null for no change.
  setPage(pageId, content) {
    const tileContent = {...content, hidesChips: true};
    if (this.pages.has(pageId)) {
      return this.pages.get(pageId).setContent(tileContent);
    }
    const {renderer, history, onInvalidate} = this;
    const page = new TiledPage(tileContent, {
      renderer,
      history,
      onImageLoad: onInvalidate,
    });
    this.pages.set(pageId, page);
    return PAGE_BOUNDS;
  }

  // Frees every page whose id is not in pageIds.
  retainPages(pageIds) {
    this.pages.forEach((page, pageId) => {
      if (!pageIds.includes(pageId)) {
        page.tiles.forEach(tile => this.removeTile(tile));
        this.pages.delete(pageId);
      }
    });
  }

  // Draws the outdated and missing tiles of areas, [{pageId, bounds}] in order of priority, at
  // scale pixels per page point. It stops after budgetMs, except that it always makes progress
  // and always draws a newly added stroke whole. Returns {drawnTileCount, isComplete}.
  updateTiles(areas, scale, budgetMs = Infinity) {
    const deadline = performance.now() + budgetMs;
    this.setScale(scale);
    const neededTiles = new Set(
      areas.flatMap(({pageId, bounds}) =>
        this.pages.get(pageId).getTiles(bounds, scale),
      ),
    );
    this.markTilesUsed(neededTiles);

    let drawnTileCount = 0;
    let hasTime = true;
    neededTiles.forEach(tile => {
      while (!tile.isCurrent() && (hasTime || !tile.needsRedraw())) {
        drawnTileCount += Number(tile.updateContent(deadline));
        hasTime = performance.now() < deadline;
      }
    });
    const isComplete = [...neededTiles].every(tile => tile.isCurrent());
    return {drawnTileCount, isComplete};
  }

  // Draws the page's part inside bounds, in page points, from the tiles that exist.
  drawPage(canvas, pageId, bounds = PAGE_BOUNDS) {
    this.pages.get(pageId).drawTiles(canvas, bounds, this.scale);
  }

  // Tiles that became outdated at another zoom level would show old content until their turn.
  setScale(scale) {
    if (scale === this.scale) {
      return;
    }
    this.scale = scale;
    this.tiles.forEach(tile => {
      if (!tile.isCurrent()) {
        this.removeTile(tile);
      }
    });
  }

  markTilesUsed(neededTiles) {
    // A view that needs more than maxTileCount keeps its tiles while only a part is updated.
    const maxCount = Math.max(this.maxTileCount, this.tiles.size);
    neededTiles.forEach(tile => {
      this.tiles.delete(tile);
      this.tiles.add(tile);
    });
    for (const tile of this.tiles) {
      if (this.tiles.size <= maxCount || neededTiles.has(tile)) {
        break;
      }
      this.removeTile(tile);
    }
  }

  removeTile(tile) {
    this.tiles.delete(tile);
    tile.page.removeTile(tile);
  }

  dispose() {
    this.retainPages([]);
  }
}
