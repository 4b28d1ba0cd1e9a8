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
  createAreaImage,
  expandToPixels,
  toSkiaRect,
} from './skia_objects';

const TILE_SIZE_PX = 256;
const PIXEL_BOUNDS = {x: 0, y: 0, w: TILE_SIZE_PX, h: TILE_SIZE_PX};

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

  // Makes a canvas in the tile's pixels take page points.
  applyPageTransform(canvas) {
    canvas.translate(-this.leftPx, -this.topPx);
    canvas.scale(this.scale, this.scale);
  }

  // Replaces the image with a copy on which drawContent(canvas) has drawn, in the tile's pixels.
  updatePixels(drawContent) {
    const {surface, canvas, copyPaint} = getWorkspace();
    if (this.image) {
      canvas.drawImage(this.image, 0, 0, copyPaint);
    } else {
      canvas.clear(Skia.Color('transparent'));
    }
    const saveCount = canvas.save();
    try {
      drawContent(canvas);
    } finally {
      canvas.restoreToCount(saveCount);
    }
    this.replaceImage(surface.makeImageSnapshot());
  }

  // A picture that recorded the previous image keeps its pixels alive for as long as it needs them.
  replaceImage(image) {
    this.image?.dispose();
    this.image = image;
  }

  // Calls drawContent(canvas) to draw, in page points, over the pixels that bounds touches.
  updateImage(bounds, drawContent) {
    this.updatePixels(canvas => {
      clipToBounds(canvas, this.getPixelBounds(bounds));
      this.applyPageTransform(canvas);
      drawContent(canvas);
    });
  }

  // Returns {image, x, y, w, h}, a copy of the pixels that bounds touches. The caller disposes image.
  createPatch(bounds) {
    const pixelBounds = this.getPixelBounds(bounds);
    const image = createAreaImage(pixelBounds, 1, canvas =>
      canvas.drawImage(this.image, 0, 0, getWorkspace().copyPaint),
    );
    return {image, ...pixelBounds};
  }

  applyPatches(patches) {
    this.updatePixels(canvas =>
      patches.forEach(({image, x, y}) =>
        canvas.drawImage(image, x, y, getWorkspace().copyPaint),
      ),
    );
  }

  // Like applyPatches, but takes ownership of the image, which saves copying a whole tile.
  adoptPatch(patch) {
    if (patch.w === TILE_SIZE_PX && patch.h === TILE_SIZE_PX) {
      this.replaceImage(patch.image);
    } else {
      this.applyPatches([patch]);
      patch.image.dispose();
    }
  }

  drawImage(canvas, {isOpaque}) {
    const {copyPaint, blendPaint} = getWorkspace();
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
    this.replaceImage(null);
  }
}
