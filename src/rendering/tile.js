import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import {getIntersectionBounds, inflateBounds} from '../ink/item_bounds';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../ink/page_size';
import {
  clipToBounds,
  createAreaSurface,
  expandToPixels,
  toSkiaRect,
} from './skia_objects';

const TILE_SIZE_PX = 256;
const PIXEL_BOUNDS = {x: 0, y: 0, w: TILE_SIZE_PX, h: TILE_SIZE_PX};

let tilePaints;

// Anti-aliased edges would show as seams between tiles.
function createTilePaint(blendMode) {
  const paint = Skia.Paint();
  paint.setBlendMode(blendMode);
  paint.setAntiAlias(false);
  return paint;
}

function getTilePaints() {
  tilePaints ??= {
    copyPaint: createTilePaint(BlendMode.Src),
    blendPaint: createTilePaint(BlendMode.SrcOver),
  };
  return tilePaints;
}

function listTileIndices(start, end, pageLength, scale) {
  const tileLength = TILE_SIZE_PX / scale;
  const first = Math.floor(Math.max(start, 0) / tileLength);
  const count = Math.ceil(Math.min(end, pageLength) / tileLength) - first;
  return Array.from({length: count}, (_, offset) => first + offset);
}

// Returns the {key, column, row, scale} of each tile that covers the part of bounds on the page.
export function listTilePositions({x, y, w, h}, scale) {
  const columns = listTileIndices(x, x + w, PAGE_WIDTH, scale);
  return listTileIndices(y, y + h, PAGE_HEIGHT, scale).flatMap(row =>
    columns.map(column => ({
      key: `${scale} ${column} ${row}`,
      column,
      row,
      scale,
    })),
  );
}

// A square of pixels on a page's pixel grid at scale pixels per point. Drawing changes its CPU
// surface, and the screen shows its image, a snapshot. Skia shares their pixels until they differ.
export class Tile {
  constructor({key, column, row, scale}) {
    const size = TILE_SIZE_PX / scale;
    this.key = key;
    this.scale = scale;
    this.leftPx = column * TILE_SIZE_PX;
    this.topPx = row * TILE_SIZE_PX;
    this.bounds = {x: column * size, y: row * size, w: size, h: size};
    this.surface = null;
    this.image = null;
  }

  // The tile's own pixels that bounds touches. A margin of one pixel keeps the result from being
  // empty when bounds only touches the tile's edge.
  getPixelBounds({x, y, w, h}) {
    const {scale, leftPx, topPx} = this;
    const pixelBounds = {
      x: x * scale - leftPx,
      y: y * scale - topPx,
      w: w * scale,
      h: h * scale,
    };
    return getIntersectionBounds(
      inflateBounds(expandToPixels(pixelBounds, 1), 1),
      PIXEL_BOUNDS,
    );
  }

  getPageBounds({x, y, w, h}) {
    const {scale, leftPx, topPx} = this;
    return {
      x: (x + leftPx) / scale,
      y: (y + topPx) / scale,
      w: w / scale,
      h: h / scale,
    };
  }

  // The canvas's units are the tile's pixels.
  getCanvas() {
    this.surface ??= createAreaSurface(PIXEL_BOUNDS, 1);
    return this.surface.getCanvas();
  }

  // Calls drawContent(canvas) to draw, in page points, over the pixels that bounds touches.
  drawInBounds(bounds, drawContent) {
    const canvas = this.getCanvas();
    const saveCount = canvas.save();
    try {
      clipToBounds(canvas, this.getPixelBounds(bounds));
      canvas.translate(-this.leftPx, -this.topPx);
      canvas.scale(this.scale, this.scale);
      drawContent(canvas);
    } finally {
      canvas.restoreToCount(saveCount);
    }
  }

  // Returns {image, x, y}, a copy of the pixels that bounds touches. The caller disposes image.
  createPatch(bounds) {
    const rect = toSkiaRect(this.getPixelBounds(bounds));
    return {image: this.surface.makeImageSnapshot(rect), x: rect.x, y: rect.y};
  }

  drawPatch({image, x, y}) {
    this.getCanvas().drawImage(image, x, y, getTilePaints().copyPaint);
  }

  // Makes the drawing so far visible. A picture that recorded the previous image keeps its pixels
  // alive for as long as it needs them.
  updateImage() {
    this.image?.dispose();
    this.image = this.surface.makeImageSnapshot();
  }

  drawImage(canvas, {isOpaque}) {
    const {copyPaint, blendPaint} = getTilePaints();
    canvas.drawImageRectOptions(
      this.image,
      toSkiaRect(PIXEL_BOUNDS),
      toSkiaRect(this.bounds),
      FilterMode.Linear,
      MipmapMode.None,
      isOpaque ? copyPaint : blendPaint,
    );
  }

  dispose() {
    this.image?.dispose();
    this.surface?.dispose();
    this.image = null;
    this.surface = null;
  }
}
