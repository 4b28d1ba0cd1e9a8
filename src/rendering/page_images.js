import {PAGE_BOUNDS} from '../ink/page_size';
import {getPageRenderer} from './page_renderer';
import {
  createAreaImage,
  createAreaSurface,
  evictStrokePath,
  expandToPixels,
} from './skia_objects';
import {drawStrokeCenterline} from './stroke_centerline';
import {createTimeSlicer} from './time_slicing';

// A narrower stroke shows no variation of pressure.
const MIN_OUTLINE_WIDTH_PX = 2;
const CENTERLINE_SPACING_PX = 0.75;
const MAX_SELECTION_PIXEL_COUNT = 6e6;
// Below the smallest texture size limit of phone GPUs.
const MAX_SELECTION_EDGE_PX = 4000;

function drawItemOnce(renderer, canvas, item, scale) {
  if (item.kind === 'stroke' && item.width * scale < MIN_OUTLINE_WIDTH_PX) {
    drawStrokeCenterline(canvas, item, CENTERLINE_SPACING_PX / scale);
  } else {
    renderer.drawItems(canvas, [item]);
    // Its path would push one of the editor's out of the cache.
    evictStrokePath(item);
  }
}

// Resolves to the PNG bytes of a thumbnail, or of a crop if bounds is given. It draws a few
// milliseconds at a time, so it may run while the user writes. services is {fonts, files}.
export async function renderPagePng(
  services,
  {background, items},
  {widthPx, bounds = PAGE_BOUNDS},
) {
  const renderer = getPageRenderer(services);
  const scale = widthPx / bounds.w;
  await renderer.loadImages(items);
  const yieldIfDue = createTimeSlicer();
  const surface = createAreaSurface(bounds, scale);
  try {
    const canvas = surface.getCanvas();
    await yieldIfDue();
    renderer.drawBackground(canvas, background);
    for (const item of items) {
      await yieldIfDue();
      drawItemOnce(renderer, canvas, item, scale);
    }
    await yieldIfDue();
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes();
    image.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}

// Draws items (at least one) without chips on a transparent image, for a selection that is being
// dragged. Returns {image, bounds}: draw image into bounds, and dispose it after unmounting it.
export function renderSelectionImage(services, items, scale) {
  const renderer = getPageRenderer(services);
  const paintBounds = renderer.getUnionPaintBounds(items);
  const imageScale = Math.min(
    scale,
    Math.sqrt(MAX_SELECTION_PIXEL_COUNT / (paintBounds.w * paintBounds.h)),
    MAX_SELECTION_EDGE_PX / Math.max(paintBounds.w, paintBounds.h),
  );
  // On the tiles' pixel grid, the ink looks the same after it is lifted.
  const bounds = expandToPixels(paintBounds, imageScale);
  const image = createAreaImage(bounds, imageScale, canvas =>
    renderer.drawItems(canvas, items, {hidesChips: true}),
  );
  return {image, bounds};
}
