import {
  getItemBounds,
  inflateBounds,
  intersectsBounds,
} from '../ink/item_bounds';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../ink/page_size';
import {getDistance} from '../ink/pointer_track';
import {clampValue} from './numbers';

// All lengths are page points.
const PAGE_MARGIN = 8;
const PEN_GAP = 12;
// Keeps one chip's touch target off the next chip when the page is fitted to a phone.
const CHIP_GAP = 30;
// A chip that another chip displaces from the pen moves at most this far to avoid ink.
const MAX_INK_AVOIDANCE_DISTANCE = 160;

function clampToPage({x, y, w, h}) {
  return {
    x: clampValue(x, PAGE_MARGIN, PAGE_WIDTH - PAGE_MARGIN - w),
    y: clampValue(y, PAGE_MARGIN, PAGE_HEIGHT - PAGE_MARGIN - h),
    w,
    h,
  };
}

// Right of the pen, left of it (for right-to-left writing), and below it.
function listBoxesBesidePen({x, y}, {w, h}) {
  return [
    {x: x + PEN_GAP, y: y - h / 2, w, h},
    {x: x - PEN_GAP - w, y: y - h / 2, w, h},
    {x: x - w / 2, y: y + PEN_GAP, w, h},
  ].map(clampToPage);
}

// A grid of boxes that covers the page, nearest to origin first, and below before above.
function listBoxesAround(origin) {
  const stepX = origin.w + CHIP_GAP + 2;
  const stepY = origin.h + CHIP_GAP + 2;
  const rowCount = Math.ceil(PAGE_HEIGHT / stepY);
  const columnCount = Math.ceil(PAGE_WIDTH / stepX);
  const boxes = [];
  for (let row = rowCount; row >= -rowCount; row--) {
    for (let column = columnCount; column >= -columnCount; column--) {
      const x = origin.x + column * stepX;
      const y = origin.y + row * stepY;
      boxes.push(clampToPage({...origin, x, y}));
    }
  }
  const getBoxDistance = box => Math.round(getDistance(origin, box));
  return boxes.sort(
    (first, second) => getBoxDistance(first) - getBoxDistance(second),
  );
}

function findFreeBox(boxes, obstacles) {
  const isFree = box => !obstacles.some(other => intersectsBounds(box, other));
  return boxes.find(isFree);
}

// Returns the {x, y, w, h} of a new chip: beside penPosition, on the side that has no ink, or at
// the page centre if penPosition is null. It then moves as little as it must to clear other chips.
export function placeChip(size, penPosition, items) {
  const itemAreas = items.map(getItemBounds);
  const preferredBoxes = penPosition
    ? listBoxesBesidePen(penPosition, size)
    : [{x: (PAGE_WIDTH - size.w) / 2, y: (PAGE_HEIGHT - size.h) / 2, ...size}];
  const preferredBox =
    findFreeBox(preferredBoxes, itemAreas) ?? preferredBoxes[0];
  const chipAreas = items
    .filter(item => item.kind === 'timestamp')
    .map(chip => inflateBounds(getItemBounds(chip), CHIP_GAP));
  const boxes = listBoxesAround(preferredBox);
  const nearbyBoxes = penPosition
    ? boxes.filter(
        box => getDistance(preferredBox, box) <= MAX_INK_AVOIDANCE_DISTANCE,
      )
    : boxes;
  return (
    findFreeBox([preferredBox], chipAreas) ??
    findFreeBox(nearbyBoxes, [...chipAreas, ...itemAreas]) ??
    findFreeBox(boxes, chipAreas) ??
    preferredBox
  );
}

// Returns the {x, w} of chip for a new text. The sizes are unscaled. At the page's edge the label
// is cut rather than moving the chip over the handwriting; the chip moves only to fit minSize.
export function fitChipWidth(chip, fullSize, minSize) {
  const scale = chip.h / fullSize.h;
  const w = Math.min(
    Math.max(PAGE_WIDTH - PAGE_MARGIN - chip.x, minSize.w * scale),
    fullSize.w * scale,
    PAGE_WIDTH,
  );
  return {x: clampValue(chip.x, 0, PAGE_WIDTH - w), w};
}
