import {getItemBounds, getUnionBounds} from '../ink/item_bounds';
import {getCenter, getItemsBounds} from '../ink/item_transforms';

export const CROP_ASPECT_RATIO = 6;
// Fractions are of the crop's height.
const PADDING_FRACTION = 0.15;
// Large writing would otherwise shrink to hairlines.
const MIN_STROKE_WIDTH_FRACTION = 0.025;

// All lengths are page points.
const MIN_CROP_HEIGHT = 64;
// Writing that is further than this from a chip is unrelated to it.
const MAX_CHIP_DISTANCE = 160;
const LATER_WRITING_PENALTY = 16;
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

function continuesRun(run, item) {
  const previousItem = run.items.at(-1);
  if (item.kind !== 'stroke' || previousItem.kind !== 'stroke') {
    return false;
  }
  const bounds = getItemBounds(item);
  // A dot or an underline can belong to any letter of the run.
  const neighbor =
    bounds.h <= MAX_MARK_GAP ? run.bounds : getItemBounds(previousItem);
  return (
    isOnSameLine(run.bounds, bounds) ||
    measureDistance(neighbor, bounds) <= MAX_MARK_GAP
  );
}

// A run is {items, bounds} for one element, or for strokes written one after another on one line.
// Position alone cannot separate lines, because their ascenders and descenders overlap.
function splitIntoRuns(items) {
  const runs = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continuesRun(run, item)) {
      run.items.push(item);
      run.bounds = getUnionBounds([run.bounds, getItemBounds(item)]);
    } else {
      runs.push({items: [item], bounds: getItemBounds(item)});
    }
  }
  return runs;
}

// Prefers the line beside a chip to the line under it, and earlier writing to later writing.
function findNearestRun(runs, chip) {
  const chipAxis = {x: chip.x, y: getCenter(chip).y, w: chip.w, h: 0};
  function getDistance({items, bounds}) {
    const {x, y} = measureGaps(bounds, chipAxis);
    return x + 2 * y + (items[0].z > chip.z ? LATER_WRITING_PENALTY : 0);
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

function thickenStroke(item, minWidth) {
  return item.kind === 'stroke'
    ? {...item, width: Math.max(item.width, minWidth)}
    : item;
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
    inkBounds.h / (1 - 2 * PADDING_FRACTION),
    inkBounds.w / (CROP_ASPECT_RATIO - 2 * PADDING_FRACTION),
    MIN_CROP_HEIGHT,
  );
  const bounds = {
    x: inkBounds.x - h * PADDING_FRACTION,
    y: getCenter(inkBounds).y - h / 2,
    w: h * CROP_ASPECT_RATIO,
    h,
  };
  return {
    items: items.map(item =>
      thickenStroke(item, h * MIN_STROKE_WIDTH_FRACTION),
    ),
    bounds,
  };
}
