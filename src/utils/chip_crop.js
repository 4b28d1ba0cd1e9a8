import {getItemBounds, getUnionBounds} from '../ink/item_bounds';
import {getCenter, getItemsBounds} from '../ink/item_transforms';

export const CROP_ASPECT_RATIO = 6;

// All lengths are page points.
const MIN_CROP_HEIGHT = 64;
const CROP_PADDING = 10;
// Writing that is further than this from a chip is unrelated to it.
const MAX_CHIP_DISTANCE = 160;
const MAX_WORD_GAP = 80;
// Between a letter and its dot, accent, subscript or comma.
const MAX_MARK_GAP = 8;

function measureGaps(first, second) {
  return {
    x: Math.max(first.x - second.x - second.w, second.x - first.x - first.w, 0),
    y: Math.max(first.y - second.y - second.h, second.y - first.y - first.h, 0),
  };
}

function measureDistance(first, second) {
  const {x, y} = measureGaps(first, second);
  return Math.hypot(x, y);
}

// The middle of the shorter box is level with the taller box, and no wide gap separates them.
function isOnSameLine(first, second) {
  const height = Math.max(first.h, second.h);
  return (
    Math.abs(getCenter(first).y - getCenter(second).y) <= height / 2 &&
    measureGaps(first, second).x <= Math.max(MAX_WORD_GAP, height)
  );
}

function sortByDistance(runs, getDistance) {
  return [...runs].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
}

// A run is {items, bounds} for items that were written one after another on one line. Position
// alone cannot separate lines, because their ascenders and descenders overlap.
function splitIntoRuns(items) {
  const runs = [];
  for (const item of items) {
    const bounds = getItemBounds(item);
    const run = runs.at(-1);
    const continuesRun =
      run &&
      (isOnSameLine(run.bounds, bounds) ||
        measureDistance(getItemBounds(run.items.at(-1)), bounds) <=
          MAX_MARK_GAP);
    if (continuesRun) {
      run.items.push(item);
      run.bounds = getUnionBounds([run.bounds, bounds]);
    } else {
      runs.push({items: [item], bounds});
    }
  }
  return runs;
}

// Vertical distance counts double, so that the line beside a chip wins over the line under it.
function findNearestRun(runs, chip) {
  const chipAxis = {x: chip.x, y: getCenter(chip).y, w: chip.w, h: 0};
  function getDistance({bounds}) {
    const {x, y} = measureGaps(bounds, chipAxis);
    return x + 2 * y;
  }
  return sortByDistance(runs, getDistance).find(
    run => getDistance(run) <= MAX_CHIP_DISTANCE,
  );
}

// Returns the items of firstRun and of the runs that extend its line, except much taller ones.
function listLineItems(runs, firstRun) {
  let line = firstRun.bounds;
  const maxHeight = Math.max(2 * line.h, MIN_CROP_HEIGHT);
  const isPartOfLine = ({bounds}) =>
    bounds.h <= maxHeight && isOnSameLine(line, bounds);
  for (const run of sortByDistance(
    runs,
    ({bounds}) => measureGaps(line, bounds).x,
  )) {
    if (isPartOfLine(run)) {
      const {x, w} = getUnionBounds([line, run.bounds]);
      line = {...line, x, w};
    }
  }
  return runs.filter(isPartOfLine).flatMap(run => run.items);
}

// Returns {items, bounds}: the writing next to chip, and a box of CROP_ASPECT_RATIO that holds all
// of it. pageItems are those of the chip's page, in z order.
export function computeChipCrop(chip, pageItems) {
  const runs = splitIntoRuns(
    pageItems.filter(item => item.kind !== 'timestamp'),
  );
  const nearestRun = findNearestRun(runs, chip);
  const items = nearestRun ? listLineItems(runs, nearestRun) : [];
  const inkBounds = getItemsBounds(items) ?? chip;
  const h = Math.max(
    inkBounds.h + 2 * CROP_PADDING,
    (inkBounds.w + 2 * CROP_PADDING) / CROP_ASPECT_RATIO,
    MIN_CROP_HEIGHT,
  );
  const bounds = {
    x: inkBounds.x - CROP_PADDING,
    y: getCenter(inkBounds).y - h / 2,
    w: h * CROP_ASPECT_RATIO,
    h,
  };
  return {items, bounds};
}
