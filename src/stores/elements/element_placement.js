import {
  getItemBounds,
  inflateBounds,
  intersectsBounds,
} from '../../ink/item_bounds';
import {getCenter} from '../../ink/item_transforms';
import {getDistance} from '../../ink/pointer_track';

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

function listBoxes({w, h}, area) {
  const center = getCenter(area);
  return listOffsets(h, area.h).flatMap(dy =>
    listOffsets(w, area.w).map(dx => ({
      x: center.x - w / 2 + dx,
      y: center.y - h / 2 + dy,
      w,
      h,
    })),
  );
}

// Returns the box of the given size inside area that is nearest to point and covers none of items,
// or undefined if there is none.
export function findFreeBox(size, area, point, items) {
  const getBoxDistance = box => getDistance(getCenter(box), point);

  const obstacles = items
    .map(item => inflateBounds(getItemBounds(item), CLEARANCE))
    .filter(bounds => intersectsBounds(bounds, area));
  return listBoxes(size, area)
    .sort((first, second) => getBoxDistance(first) - getBoxDistance(second))
    .find(box => !obstacles.some(bounds => intersectsBounds(bounds, box)));
}
