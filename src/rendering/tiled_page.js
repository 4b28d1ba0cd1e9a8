import {getUnionBounds, intersectsBounds} from '../ink/item_bounds';
import {PAGE_BOUNDS, PAGE_WIDTH} from '../ink/page_size';
import {compareContents, hasSameFade, selectVisibleItems} from './page_content';
import {PageTile} from './page_tile';
import {clipToBounds} from './skia_objects';
import {listTilePositions} from './tile';

// After a larger change, tiles search their items again within the time budget.
const MAX_TRACKED_ITEM_COUNT = 200;

// One page's content and its tiles at every scale. TileCache decides which to draw and to keep.
export class TiledPage {
  constructor(content, {renderer, history, onImageLoad}) {
    this.renderer = renderer;
    this.history = history;
    this.content = content;
    this.onImageLoad = onImageLoad;
    this.tiles = new Map();
    // The visible items of each row of tiles that was searched since the content last changed.
    this.itemsByRow = new Map();
    // Files being loaded, and those that turned out to be unreadable.
    this.requestedFileNames = new Set();
  }

  // Returns the bounds of the changed items and of the tiles that they touch, or null for none.
  setContent(content) {
    const previousContent = this.content;
    this.content = content;
    if (content.background !== previousContent.background) {
      this.discardHistory();
      this.tiles.forEach(tile => tile.invalidateArea(tile.bounds));
    } else if (!hasSameFade(previousContent, content)) {
      this.discardHistory();
    }
    const {removedItems, addedItems} = compareContents(
      previousContent,
      content,
    );
    if (removedItems.length === 0 && addedItems.length === 1) {
      this.history.recordAddedItem(addedItems[0]);
    }
    if (removedItems.length === 0 && addedItems.length === 0) {
      return null;
    }
    this.itemsByRow.clear();
    return this.replaceItems(removedItems, addedItems, previousContent);
  }

  replaceItems(removedItems, addedItems, previousContent) {
    const {renderer} = this;
    const changedBounds = renderer.getUnionPaintBounds(
      removedItems.concat(addedItems),
    );
    const changedTiles = this.findTiles(changedBounds);
    changedTiles.forEach(tile => {
      if (removedItems.length + addedItems.length > MAX_TRACKED_ITEM_COUNT) {
        tile.invalidateItems(previousContent);
      } else {
        tile.replaceItems(
          renderer.findItemsInBounds(removedItems, tile.bounds),
          renderer.findItemsInBounds(addedItems, tile.bounds),
        );
      }
    });
    return getUnionBounds([
      changedBounds,
      ...changedTiles.map(tile => tile.bounds),
    ]);
  }

  // For a change after which the same items look different.
  discardHistory() {
    this.tiles.forEach(tile => tile.discardHistory());
  }

  findTiles(bounds) {
    return [...this.tiles.values()].filter(tile =>
      intersectsBounds(tile.bounds, bounds),
    );
  }

  // Returns the visible items that touch tile. The whole page is searched once per row of tiles.
  findTileItems({bounds}) {
    const {renderer, content, itemsByRow} = this;
    const rowKey = `${bounds.y} ${bounds.h}`;
    if (!itemsByRow.has(rowKey)) {
      const rowBounds = {...bounds, x: 0, w: PAGE_WIDTH + bounds.w};
      const items = renderer.findItemsInBounds(content.items, rowBounds);
      itemsByRow.set(rowKey, selectVisibleItems(items, content));
    }
    return renderer.findItemsInBounds(itemsByRow.get(rowKey), bounds);
  }

  // Returns the tiles that cover bounds, creating those that do not exist.
  getTiles(bounds, scale) {
    return listTilePositions(bounds, scale).map(position => {
      if (!this.tiles.has(position.key)) {
        this.tiles.set(position.key, new PageTile(position, this));
      }
      return this.tiles.get(position.key);
    });
  }

  drawBackground(canvas) {
    this.renderer.drawBackground(canvas, this.content.background);
  }

  drawItems(canvas, items, content = this.content) {
    this.renderer.drawItems(canvas, items, content);
    items
      .filter(item => item.kind === 'image')
      .forEach(item => this.requestImage(item.payload.fileName));
  }

  async requestImage(fileName) {
    const {images} = this.renderer;
    if (images.hasImage(fileName) || this.requestedFileNames.has(fileName)) {
      return;
    }
    this.requestedFileNames.add(fileName);
    if (await images.loadImage(fileName)) {
      this.requestedFileNames.delete(fileName);
      const elements = selectVisibleItems(
        this.content.items.filter(item => item.payload?.fileName === fileName),
        this.content,
      );
      this.discardHistory();
      elements.forEach(element => {
        const bounds = this.renderer.getPaintBounds(element);
        this.findTiles(bounds).forEach(tile => tile.invalidateArea(bounds));
      });
      if (this.tiles.size > 0) {
        this.onImageLoad();
      }
    }
  }

  drawTiles(canvas, bounds, scale) {
    const tiles = listTilePositions(bounds, scale).map(({key}) =>
      this.tiles.get(key),
    );
    const drawnTiles = tiles.filter(tile => tile?.image);
    canvas.save();
    clipToBounds(canvas, PAGE_BOUNDS);
    if (drawnTiles.length < tiles.length) {
      this.drawFallback(canvas, bounds, scale);
    }
    drawnTiles.forEach(tile => tile.drawImage(canvas, {isOpaque: true}));
    canvas.restore();
  }

  // Shows, where tiles are missing, the paper and whatever earlier zoom levels left.
  drawFallback(canvas, bounds, scale) {
    this.drawBackground(canvas);
    this.findTiles(bounds)
      .filter(tile => tile.scale !== scale && tile.isCurrent())
      .sort((first, second) => first.scale - second.scale)
      .forEach(tile => tile.drawImage(canvas, {isOpaque: true}));
  }

  removeTile(tile) {
    this.tiles.delete(tile.key);
    tile.dispose();
  }
}
