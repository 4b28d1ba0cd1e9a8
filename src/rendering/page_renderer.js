import {FilterMode, MipmapMode} from '@shopify/react-native-skia';
import {
  getItemBounds,
  getUnionBounds,
  inflateBounds,
  intersectsBounds,
} from '../ink/item_bounds';
import {PAGE_BOUNDS} from '../ink/page_size';
import {getBackground} from './backgrounds';
import {measureElementHeight} from './element_layout';
import {
  createElementPrimitives,
  createPlaceholderPrimitives,
  getArrowheadLength,
} from './element_primitives';
import {ImageCache} from './image_cache';
import {getItemOpacity} from './page_content';
import {layoutParagraph} from './paragraph';
import {
  clipToBounds,
  getPaint,
  getStrokePath,
  getSvgPath,
} from './skia_objects';
import {getStrokeStyle} from './stroke_style';

// Covers borders and shadows, in page points.
const MIN_ELEMENT_OVERFLOW = 4;

// Draws on an SkCanvas whose units are page points. page_content.js describes `content`.
class PageRenderer {
  constructor({fonts, files}) {
    this.fonts = fonts;
    this.images = new ImageCache(files);
    this.paintBoundsByElement = new WeakMap();
  }

  // Resolves once the files of the image elements are loaded. Until then they draw as placeholders.
  async loadImages(items) {
    await Promise.all(
      items
        .filter(item => item.kind === 'image')
        .map(item => this.images.loadImage(item.payload.fileName)),
    );
  }

  // The item's bounds, plus whatever it paints outside them: arrowheads and overflowing text.
  getPaintBounds(item) {
    if (item.kind === 'stroke') {
      return getItemBounds(item);
    }
    if (!this.paintBoundsByElement.has(item)) {
      const {strokeWidth, fontSize = 0} = item.payload;
      const overflow = strokeWidth
        ? getArrowheadLength(strokeWidth)
        : Math.max(measureElementHeight(item, this.fonts) - item.h, fontSize);
      this.paintBoundsByElement.set(
        item,
        inflateBounds(getItemBounds(item), overflow + MIN_ELEMENT_OVERFLOW),
      );
    }
    return this.paintBoundsByElement.get(item);
  }

  // Returns null for no items.
  getUnionPaintBounds(items) {
    return getUnionBounds(items.map(item => this.getPaintBounds(item)));
  }

  findItemsInBounds(items, bounds) {
    return items.filter(item =>
      intersectsBounds(this.getPaintBounds(item), bounds),
    );
  }

  // Fills the canvas's clip with the background, then draws the items that reach into bounds.
  drawPage(canvas, content, bounds = PAGE_BOUNDS) {
    this.drawBackground(canvas, content.background);
    const items = this.findItemsInBounds(content.items, bounds);
    this.drawItems(canvas, items, content);
  }

  // Fills the canvas's clip.
  drawBackground(canvas, backgroundName) {
    const {paperColor, primitives} = getBackground(backgroundName);
    canvas.drawPaint(getPaint({color: paperColor}));
    this.drawPrimitives(canvas, primitives);
  }

  // options may have content's hiddenIds, hidesChips and fade.
  drawItems(canvas, items, options = {}) {
    items.forEach(item => {
      const opacity = getItemOpacity(item, options);
      if (opacity === 0) {
        return;
      }
      if (item.kind === 'stroke') {
        const style = getStrokeStyle(item);
        style.opacity *= opacity;
        canvas.drawPath(getStrokePath(item), getPaint(style));
      } else {
        this.drawElement(canvas, item, opacity);
      }
    });
  }

  drawElement(canvas, element, opacity) {
    const saveCount = canvas.save();
    if (opacity < 1) {
      // The clip sizes the layer. The native saveLayer reads its own bounds argument after freeing it.
      clipToBounds(canvas, this.getPaintBounds(element));
      canvas.saveLayer(getPaint({color: '#000000', opacity}));
    }
    canvas.translate(element.x, element.y);
    canvas.rotate(element.rotation, element.w / 2, element.h / 2);
    this.drawPrimitives(canvas, createElementPrimitives(element, this.fonts));
    canvas.restoreToCount(saveCount);
  }

  drawPrimitives(canvas, primitives) {
    primitives.forEach(primitive => {
      const {type, x, y} = primitive;
      if (type === 'path') {
        this.drawPath(canvas, primitive);
      } else if (type === 'text') {
        layoutParagraph(primitive, this.fonts).paint(canvas, x, y);
      } else if (type === 'image') {
        this.drawImage(canvas, primitive);
      } else {
        canvas.save();
        canvas.translate(x, y);
        canvas.scale(primitive.scale, primitive.scale);
        this.drawPrimitives(canvas, primitive.primitives);
        canvas.restore();
      }
    });
  }

  drawPath(canvas, {path, fill, stroke, strokeWidth = 1, opacity}) {
    if (fill) {
      canvas.drawPath(getSvgPath(path), getPaint({color: fill, opacity}));
    }
    if (stroke) {
      const paint = getPaint({color: stroke, opacity, strokeWidth});
      canvas.drawPath(getSvgPath(path), paint);
    }
  }

  drawImage(canvas, {fileName, w, h}) {
    const image = this.images.getImage(fileName);
    if (!image) {
      this.drawPrimitives(canvas, createPlaceholderPrimitives({w, h}));
      return;
    }
    canvas.drawImageRectOptions(
      image,
      {x: 0, y: 0, width: image.width(), height: image.height()},
      {x: 0, y: 0, width: w, height: h},
      FilterMode.Linear,
      MipmapMode.Linear,
      getPaint({color: '#000000'}),
    );
  }
}

const renderersByFiles = new WeakMap();

// Returns the one renderer of these services, so that all callers share its image cache.
export function getPageRenderer({fonts, files}) {
  if (!renderersByFiles.has(files)) {
    renderersByFiles.set(files, new PageRenderer({fonts, files}));
  }
  return renderersByFiles.get(files);
}
