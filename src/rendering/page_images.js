import {PAGE_BOUNDS} from '../ink/page_size';
import {getPageRenderer} from './page_renderer';
import {
  createAreaImage,
  createAreaSurface,
  evictStrokePath,
  expandToPixels,
} from './skia_objects';
import {forEachInTimeSlices} from './time_slicing';

const MAX_SELECTION_PIXEL_COUNT = 6e6;
// Below the smallest texture size limit of phone GPUs.
const MAX_SELECTION_EDGE_PX = 4000;

// Resolves to the PNG bytes of a thumbnail, or of a crop if bounds is given. It draws a few
// milliseconds at a time, so it may run while the user writes. services is {fonts, files}.
export async function renderPagePng(
  services,
  content,
  {widthPx, bounds = PAGE_BOUNDS},
) {
  const renderer = getPageRenderer(services);
  const images = content.items.filter(item => item.kind === 'image');
  await renderer.loadImages(renderer.findItemsInBounds(images, bounds));
  const surface = createAreaSurface(bounds, widthPx / bounds.w);
  try {
    const canvas = surface.getCanvas();
    renderer.drawBackground(canvas, content.background);
    await forEachInTimeSlices(content.items, item => {
      renderer.drawItems(
        canvas,
        renderer.findItemsInBounds([item], bounds),
        content,
      );
      // These records are drawn once, and their paths would push the editor's out of the cache.
      evictStrokePath(item);
    });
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
