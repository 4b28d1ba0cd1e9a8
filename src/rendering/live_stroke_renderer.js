import {getUnionBounds} from '../ink/item_bounds';
import {PAGE_BOUNDS} from '../ink/page_size';
import {
  clipToBounds,
  createOutlinePath,
  expandToPixels,
  getPaint,
} from './skia_objects';
import {getStrokeStyle} from './stroke_style';
import {listTilePositions, Tile} from './tile';

function getPathBounds(path) {
  const {x, y, width, height} = path.getBounds();
  return {x, y, w: width, h: height};
}

// A transparent tile. Only the area that has ink is blended onto the screen.
class LiveTile extends Tile {
  constructor(position) {
    super(position);
    this.inkBounds = null;
  }

  addPath(path, paint) {
    const bounds = expandToPixels(getPathBounds(path), this.scale);
    this.inkBounds = getUnionBounds([bounds, this.inkBounds ?? bounds]);
    this.drawInBounds(bounds, canvas => canvas.drawPath(path, paint));
    this.updateImage();
  }

  drawInk(canvas) {
    canvas.save();
    clipToBounds(canvas, this.inkBounds);
    this.drawImage(canvas, {isOpaque: false});
    canvas.restore();
  }
}

// Draws a StrokeRecorder's stroke. Its finished parts are drawn once onto transparent tiles, so
// a frame builds one short path however long the stroke is.
export class LiveStrokeRenderer {
  // scale is in pixels per page point.
  constructor(recorder, scale) {
    this.recorder = recorder;
    this.scale = scale;
    this.style = getStrokeStyle(recorder);
    this.tiles = new Map();
    this.finishedCount = 0;
    this.finishedBounds = null;
  }

  // Draws the whole stroke, in page points, clipped to the page.
  drawStroke(canvas) {
    const {finishedOutlines} = this.recorder;
    while (this.finishedCount < finishedOutlines.length) {
      this.drawOnTiles(finishedOutlines[this.finishedCount++]);
    }
    const outline = this.recorder.getActiveOutline();
    if (outline.length === 0) {
      return;
    }

    const path = createOutlinePath(outline);
    const saveCount = canvas.save();
    clipToBounds(canvas, PAGE_BOUNDS);
    clipToBounds(canvas, expandToPixels(this.getBoundsWith(path), this.scale));
    // A translucent stroke's parts are joined in an opaque layer, or their overlaps would be darker.
    const needsLayer = this.style.opacity < 1 && this.finishedCount > 0;
    if (needsLayer) {
      canvas.saveLayer(getPaint(this.style));
    }
    this.tiles.forEach(tile => tile.drawInk(canvas));
    const paint = needsLayer ? this.getOpaquePaint() : getPaint(this.style);
    canvas.drawPath(path, paint);
    canvas.restoreToCount(saveCount);
    path.dispose();
  }

  // The bounds of the finished parts and path together.
  getBoundsWith(path) {
    const bounds = getPathBounds(path);
    return getUnionBounds([bounds, this.finishedBounds ?? bounds]);
  }

  getOpaquePaint() {
    return getPaint({color: this.style.color});
  }

  drawOnTiles(outline) {
    const path = createOutlinePath(outline);
    const bounds = getPathBounds(path);
    listTilePositions(bounds, this.scale).forEach(position => {
      if (!this.tiles.has(position.key)) {
        this.tiles.set(position.key, new LiveTile(position));
      }
      this.tiles.get(position.key).addPath(path, this.getOpaquePaint());
    });
    this.finishedBounds = this.getBoundsWith(path);
    path.dispose();
  }

  dispose() {
    this.tiles.forEach(tile => tile.dispose());
    this.tiles.clear();
  }
}
