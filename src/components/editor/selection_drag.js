import {PixelRatio} from 'react-native';
import {FilterMode, MipmapMode} from '@shopify/react-native-skia';
import {
  getCenter,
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
import {getPageTop, toScreenPoint} from '../../ink/viewport_geometry';
import {measureElementHeight} from '../../rendering/element_layout';
import {renderSelectionImage} from '../../rendering/page_images';
import {getPageRenderer} from '../../rendering/page_renderer';
import {getPaint, toSkiaRect} from '../../rendering/skia_objects';
import {clampValue} from '../../utils/numbers';
import {LIGHT_COLORS} from '../theme/palette';
import {drawSelectionOutline} from './outlines';

// Each class here is a live layer of PagePainter. updateDrag({start, end}) takes points on the
// selection's page, and getResultItems() returns the items as they would be dropped on `page`.

// A larger selection is dragged as one image, so a frame's cost does not grow with it.
const MAX_VECTOR_ITEM_COUNT = 40;

function drawSnapshot(canvas, {image, bounds}) {
  canvas.drawImageRectOptions(
    image,
    {x: 0, y: 0, width: image.width(), height: image.height()},
    toSkiaRect(bounds),
    FilterMode.Linear,
    MipmapMode.None,
    getPaint({color: LIGHT_COLORS.text}),
  );
}

// Moves, scales or rotates the whole selection.
class TransformDrag {
  constructor({editor, services}, computeTransform) {
    this.services = services;
    this.page = editor.getPage(editor.selection.page_id);
    this.items = editor.selection.items;
    this.chips = this.items.filter(item => item.kind === 'timestamp');
    this.frame = editor.selection_frame;
    this.computeTransform = computeTransform;
    this.snapshot = null;
  }

  updateDrag(drag) {
    this.transform = this.computeTransform(this.frame, drag);
  }

  getResultItems() {
    return transformItems(this.items, this.transform);
  }

  drawItems(canvas, viewScale) {
    const {services, items} = this;
    const renderer = getPageRenderer(services);
    if (items.length <= MAX_VECTOR_ITEM_COUNT) {
      renderer.drawItems(canvas, items);
      return;
    }
    const pixelScale = viewScale * PixelRatio.get();
    this.snapshot ??= renderSelectionImage(services, items, pixelScale);
    drawSnapshot(canvas, this.snapshot);
    renderer.drawItems(canvas, this.chips);
  }

  drawLayer(canvas, viewScale) {
    const {origin, scale, rotation, dx, dy} = this.transform;
    canvas.save();
    canvas.translate(origin.x + dx, origin.y + dy);
    canvas.rotate(rotation, 0, 0);
    canvas.scale(scale, scale);
    canvas.translate(-origin.x, -origin.y);
    this.drawItems(canvas, viewScale);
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

// Keeps the selection inside the visible page that is nearest to its dragged centre.
class MoveDrag extends TransformDrag {
  constructor({editor, camera, services}) {
    super({editor, services}, computeMoveTransform);
    this.camera = camera;
    this.pages = editor.pages;
    this.sourceIndex = this.pages.indexOf(this.page);
  }

  updateDrag({start, end}) {
    const {camera, sourceIndex} = this;
    const {x, y} = getCenter(this.frame);
    const center = toScreenPoint(camera.view, sourceIndex, {
      x,
      y: y + end.y - start.y,
    });
    const targetIndex = camera.findPageIndex(
      clampValue(center.y, 0, camera.view.height),
    );
    const pageOffset = getPageTop(targetIndex) - getPageTop(sourceIndex);
    this.page = this.pages[targetIndex];
    super.updateDrag({start, end: {x: end.x, y: end.y - pageOffset}});
  }
}

// Changes one element's width and height independently. Its text rewraps and always fits.
class ElementResizeDrag {
  constructor({editor, services}) {
    this.services = services;
    this.page = editor.getPage(editor.selection.page_id);
    this.element = editor.selection.items[0];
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

  drawLayer(canvas, viewScale) {
    getPageRenderer(this.services).drawItems(canvas, this.resultItems);
    drawSelectionOutline(canvas, this.resultItems[0], viewScale);
  }
}

// mode is 'move', 'resize' or 'rotate', and context is {editor, camera, services}.
export function createSelectionDrag(mode, context) {
  if (mode === 'move') {
    return new MoveDrag(context);
  }
  if (mode === 'rotate') {
    return new TransformDrag(context, computeRotateTransform);
  }
  return isFreelyResizable(context.editor.selection.items)
    ? new ElementResizeDrag(context)
    : new TransformDrag(context, computeScaleTransform);
}
