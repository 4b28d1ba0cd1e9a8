import {
  moveItemsWithinPage,
  transformBox,
  transformItems,
} from '../../ink/item_transforms';
import {
  computeElementSize,
  computeMoveTransform,
  computeRotateTransform,
  computeScaleTransform,
  isFreelyResizable,
  resizeElement,
} from '../../ink/selection_geometry';
import {measureElementHeight} from '../../rendering/element_layout';
import {renderSelectionImage} from '../../rendering/page_images';
import {getPageRenderer} from '../../rendering/page_renderer';
import {getPaint, toSkiaRect} from '../../rendering/skia_objects';
import {LIGHT_COLORS} from '../theme/palette';
import {drawSelectionOutline} from './outlines';

// A larger selection is dragged as one image, so a frame's cost does not grow with it.
const MAX_VECTOR_ITEM_COUNT = 40;

const TRANSFORM_FUNCTIONS = {
  move: computeMoveTransform,
  resize: computeScaleTransform,
  rotate: computeRotateTransform,
};

// Moves, scales or rotates the whole selection. Both drag classes are live layers of PagePainter.
class TransformDrag {
  constructor(editor, services, computeTransform, pixelScale) {
    const {page_id, items} = editor.selection;
    const usesImage = items.length > MAX_VECTOR_ITEM_COUNT;
    this.editor = editor;
    this.page = editor.getPage(page_id);
    this.items = items;
    this.frame = editor.selection_frame;
    this.computeTransform = computeTransform;
    this.renderer = getPageRenderer(services);
    this.snapshot = usesImage
      ? renderSelectionImage(services, items, pixelScale)
      : null;
    this.vectorItems = usesImage
      ? items.filter(item => item.kind === 'timestamp')
      : items;
  }

  updateDrag(drag) {
    this.transform = this.computeTransform(this.frame, drag);
  }

  getResultItems() {
    return transformItems(this.items, this.transform);
  }

  getHiddenIds() {
    return this.editor.lifted_item_ids;
  }

  drawLayer(canvas, viewScale) {
    const {origin, scale, rotation, dx, dy} = this.transform;
    canvas.save();
    canvas.translate(origin.x + dx, origin.y + dy);
    canvas.rotate(rotation, 0, 0);
    canvas.scale(scale, scale);
    canvas.translate(-origin.x, -origin.y);
    if (this.snapshot) {
      const {image, bounds} = this.snapshot;
      const sourceRect = {
        x: 0,
        y: 0,
        width: image.width(),
        height: image.height(),
      };
      canvas.drawImageRect(
        image,
        sourceRect,
        toSkiaRect(bounds),
        getPaint({color: LIGHT_COLORS.text}),
      );
    }
    this.renderer.drawItems(canvas, this.vectorItems);
    canvas.restore();
    drawSelectionOutline(
      canvas,
      transformBox(this.frame, this.transform),
      viewScale,
    );
  }

  dispose() {
    this.snapshot?.image.dispose();
  }
}

// Changes one element's width and height independently. Its text rewraps and always fits.
class ElementResizeDrag {
  constructor(editor, services) {
    const {page_id, items} = editor.selection;
    this.editor = editor;
    this.services = services;
    this.page = editor.getPage(page_id);
    this.element = items[0];
  }

  updateDrag(drag) {
    const {element} = this;
    const {w, h} = computeElementSize(element, drag);
    const minHeight = measureElementHeight(
      {...element, w, h},
      this.services.fonts,
    );
    const size = {
      w,
      h: element.kind === 'text' ? minHeight : Math.max(h, minHeight),
    };
    this.resultItems = moveItemsWithinPage([resizeElement(element, size)]);
  }

  getResultItems() {
    return this.resultItems;
  }

  getHiddenIds() {
    return this.editor.lifted_item_ids;
  }

  drawLayer(canvas, viewScale) {
    getPageRenderer(this.services).drawItems(canvas, this.resultItems);
    drawSelectionOutline(canvas, this.resultItems[0], viewScale);
  }
}

// mode is 'move', 'resize' or 'rotate'. Call updateDrag({start, end}) before drawing the result.
export function createSelectionDrag(mode, editor, services, pixelScale) {
  return mode === 'resize' && isFreelyResizable(editor.selection.items)
    ? new ElementResizeDrag(editor, services)
    : new TransformDrag(
        editor,
        services,
        TRANSFORM_FUNCTIONS[mode],
        pixelScale,
      );
}
