import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import {getIntersectionBounds} from '../ink/item_bounds';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../ink/page_size';
import {clipToBounds, expandToPixels, toSkiaRect} from './skia_objects';

const TILE_SIZE_PX = 256;
const TILE_RECT = {x: 0, y: 0, width: TILE_SIZE_PX, height: TILE_SIZE_PX};

let workspace;

// Anti-aliased edges would show as seams between tiles.
function createTilePaint(blendMode) {
  const paint = Skia.Paint();
  paint.setBlendMode(blendMode);
  paint.setAntiAlias(false);
  return paint;
}

// All tiles are drawn on one CPU surface and keep only a snapshot of it.
function getWorkspace() {
  if (!workspace) {
    const surface = Skia.Surface.Make(TILE_SIZE_PX, TILE_SIZE_PX);
    workspace = {
      surface,
      canvas: surface.getCanvas(),
      copyPaint: createTilePaint(BlendMode.Src),
      blendPaint: createTilePaint(BlendMode.SrcOver),
    };
  }
  return workspace;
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

// A square of pixels on a page's pixel grid at scale pixels per point.
export class Tile {
  constructor({key, column, row, scale}) {
    const size = TILE_SIZE_PX / scale;
    this.key = key;
    this.scale = scale;
    this.leftPx = column * TILE_SIZE_PX;
    this.topPx = row * TILE_SIZE_PX;
    this.bounds = {x: column * size, y: row * size, w: size, h: size};
    this.image = null;
  }

  // Calls drawContent(canvas, clipBounds) to draw, in page points, over the pixels that bounds touches.
  // Returns the previous image, or null. The caller disposes it.
  updateImage(bounds, drawContent) {
    const {surface, canvas, copyPaint} = getWorkspace();
    const {scale} = this;
    if (this.image) {
      canvas.drawImage(this.image, 0, 0, copyPaint);
    } else {
      canvas.clear(Skia.Color('transparent'));
    }
    const clipBounds = getIntersectionBounds(
      expandToPixels(bounds, scale),
      this.bounds,
    );
    const saveCount = canvas.save();
    try {
      canvas.translate(-this.leftPx, -this.topPx);
      canvas.scale(scale, scale);
      clipToBounds(canvas, clipBounds);
      drawContent(canvas, clipBounds);
    } finally {
      canvas.restoreToCount(saveCount);
    }
    const previousImage = this.image;
    this.image = surface.makeImageSnapshot();
    return previousImage;
  }

  drawImage(canvas, {isOpaque}) {
    const {copyPaint, blendPaint} = getWorkspace();
    canvas.drawImageRectOptions(
      this.image,
      TILE_RECT,
      toSkiaRect(this.bounds),
      FilterMode.Linear,
      MipmapMode.None,
      isOpaque ? copyPaint : blendPaint,
    );
  }

  // A picture that recorded the image keeps the pixels alive for as long as it needs them.
  dispose() {
    this.image?.dispose();
    this.image = null;
  }
}
