import {
  getItemBounds,
  inflateBounds,
  intersectsBounds,
} from '../../ink/item_bounds';
import {getCenter} from '../../ink/item_transforms';

const SEARCH_STEP = 32;
const CLEARANCE = 8;

// The multiples of SEARCH_STEP by which a centred length can move and stay inside areaLength.
function listOffsets(length, areaLength) {
  const freeLength = Math.max(areaLength - length - 2 * SEARCH_STEP, 0);
  const stepCount = Math.floor(freeLength / 2 / SEARCH_STEP);
  return Array.from(
    {length: 2 * stepCount + 1},
    (_, index) => (stepCount - index) * SEARCH_STEP,
  );
}

// Returns the {x, y} nearest to the centre of area at which a new element covers none of items,
// or the centre if there is no such position.
export function findFreePosition({w, h}, area, items) {
  const center = getCenter(area);
  const obstacles = items
    .map(item => inflateBounds(getItemBounds(item), CLEARANCE))
    .filter(bounds => intersectsBounds(bounds, area));
  const candidates = listOffsets(h, area.h)
    .flatMap(dy =>
      listOffsets(w, area.w).map(dx => ({
        x: center.x - w / 2 + dx,
        y: center.y - h / 2 + dy,
        w,
        h,
        distance: Math.hypot(dx, dy),
      })),
    )
    .sort((first, second) => first.distance - second.distance);
  const {x, y} =
    candidates.find(
      box => !obstacles.some(bounds => intersectsBounds(bounds, box)),
    ) ?? candidates[0];
  return {x, y};
}
