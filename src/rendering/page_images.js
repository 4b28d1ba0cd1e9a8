import {getUnionBounds, inflateBounds} from '../ink/item_bounds';
import {PAGE_BOUNDS} from '../ink/page_size';
import {getPageRenderer} from './page_renderer';
import {createAreaImage, createAreaSurface} from './skia_objects';
import {forEachInTimeSlices} from './time_slicing';

const MAX_SELECTION_EDGE_PX = 2048;

// Resolves to the PNG bytes of a thumbnail, or of a crop if bounds is given. It draws a few
// milliseconds at a time, so it may run while the user writes. services is {fonts, files}.
export async function renderPagePng(
  services,
  content,
  {widthPx, bounds = PAGE_BOUNDS},
) {
  const renderer = getPageRenderer(services);
  const items = renderer.findItemsInBounds(content.items, bounds);
  await renderer.loadImages(items);
  const surface = createAreaSurface(bounds, widthPx / bounds.w);
  try {
    const canvas = surface.getCanvas();
    renderer.drawBackground(canvas, content.background);
    await forEachInTimeSlices(items, item =>
      renderer.drawItems(canvas, [item], content),
    );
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
  const bounds = inflateBounds(
    getUnionBounds(items.map(item => renderer.getPaintBounds(item))),
    1,
  );
  const maxScale = MAX_SELECTION_EDGE_PX / Math.max(bounds.w, bounds.h);
  const image = createAreaImage(bounds, Math.min(scale, maxScale), canvas =>
    renderer.drawItems(canvas, items, {hidesChips: true}),
  );
  return {image, bounds};
}
