import {getUnionBounds, intersectsBounds} from '../ink/item_bounds';
import {PAGE_BOUNDS} from '../ink/page_size';
import {compareContents} from './page_content';
import {clipToBounds} from './skia_objects';
import {listTilePositions, Tile} from './tile';

// More items than this, as in a paste, are drawn within the time budget.
const MAX_APPENDED_ITEM_COUNT = 4;

class PageTile extends Tile {
  constructor(position, page) {
    super(position);
    this.page = page;
    // The area to redraw from the background up, or null.
    this.dirtyBounds = this.bounds;
    // Items to draw over the image. Empty while dirtyBounds is set.
    this.appendedItems = [];
    // The image was replaced by a snapshot, which the next update must report as a change.
    this.isRestored = false;
  }

  isCurrent() {
    return (
      !this.dirtyBounds && !this.isRestored && this.appendedItems.length === 0
    );
  }
}

// One page's content and its tiles at every scale. TileCache decides which to draw and to keep.
export class TiledPage {
  constructor(content, {renderer, snapshots, onImageLoad}) {
    this.renderer = renderer;
    this.snapshots = snapshots;
    this.content = content;
    this.onImageLoad = onImageLoad;
    this.tiles = new Map();
    // Files being loaded, and those that turned out to be unreadable.
    this.requestedFileNames = new Set();
  }

  setContent(content) {
    const previousContent = this.content;
    this.content = content;
    if (content.background !== previousContent.background) {
      this.tiles.forEach(tile => this.invalidateTile(tile, [tile.bounds]));
      return;
    }
    const {changedItems, appendedItems} = compareContents(
      previousContent,
      content,
    );
    if (changedItems.length === 1 && !content.items.includes(changedItems[0])) {
      this.removeItem(changedItems[0]);
    } else {
      this.invalidateItems(changedItems);
    }
    if (appendedItems.length > MAX_APPENDED_ITEM_COUNT) {
      this.invalidateItems(appendedItems);
    } else {
      appendedItems.forEach(item => this.appendItem(item));
    }
  }

  findTiles(bounds) {
    return [...this.tiles.values()].filter(tile =>
      intersectsBounds(tile.bounds, bounds),
    );
  }

  appendItem(item) {
    const bounds = this.renderer.getPaintBounds(item);
    this.findTiles(bounds).forEach(tile => {
      if (
        tile.dirtyBounds ||
        tile.appendedItems.length >= MAX_APPENDED_ITEM_COUNT
      ) {
        this.invalidateTile(tile, [bounds]);
      } else {
        tile.appendedItems.push(item);
      }
    });
  }

  removeItem(item) {
    const bounds = this.renderer.getPaintBounds(item);
    this.findTiles(bounds).forEach(tile => {
      const image = this.snapshots.takeImage(tile, item);
      if (image) {
        tile.image.dispose();
        tile.image = image;
        tile.isRestored = true;
      } else {
        this.invalidateTile(tile, [bounds]);
      }
    });
  }

  listPaintBounds(items) {
    return items.map(item => this.renderer.getPaintBounds(item));
  }

  invalidateItems(items) {
    const boundsList = this.listPaintBounds(items);
    this.tiles.forEach(tile => {
      const overlappingBounds = boundsList.filter(bounds =>
        intersectsBounds(tile.bounds, bounds),
      );
      if (overlappingBounds.length > 0) {
        this.invalidateTile(tile, overlappingBounds);
      }
    });
  }

  invalidateTile(tile, boundsList) {
    this.snapshots.discardSnapshots(tile);
    tile.dirtyBounds = getUnionBounds(
      boundsList.concat(
        tile.dirtyBounds ?? this.listPaintBounds(tile.appendedItems),
      ),
    );
    tile.appendedItems = [];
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

  updateTile(tile) {
    if (tile.dirtyBounds) {
      this.redrawDirtyArea(tile);
    }
    tile.appendedItems.forEach(item => {
      const previousImage = tile.updateImage(tile.bounds, canvas =>
        this.drawItems(canvas, [item]),
      );
      this.snapshots.addSnapshot(tile, item, previousImage);
    });
    tile.dirtyBounds = null;
    tile.appendedItems = [];
    tile.isRestored = false;
  }

  redrawDirtyArea(tile) {
    const {renderer, content} = this;
    const previousImage = tile.updateImage(
      tile.dirtyBounds,
      (canvas, bounds) => {
        renderer.drawBackground(canvas, content.background);
        this.drawItems(
          canvas,
          renderer.findItemsInBounds(content.items, bounds),
        );
      },
    );
    previousImage?.dispose();
  }

  drawItems(canvas, items) {
    this.renderer.drawItems(canvas, items, this.content);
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
      this.invalidateItems(
        this.content.items.filter(item => item.payload?.fileName === fileName),
      );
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
    this.renderer.drawBackground(canvas, this.content.background);
    this.findTiles(bounds)
      .filter(tile => tile.scale !== scale && tile.isCurrent())
      .sort((first, second) => first.scale - second.scale)
      .forEach(tile => tile.drawImage(canvas, {isOpaque: true}));
  }

  removeTile(tile) {
    this.tiles.delete(tile.key);
    this.snapshots.discardSnapshots(tile);
    tile.dispose();
  }
}
