import {getItemBounds, getUnionBounds} from '../ink/item_bounds';
import {getCenter} from '../ink/item_transforms';
import {POINT_STRIDE} from '../ink/stroke_points';

const LETTER_SAMPLE_COUNT = 40;
// In page points. Lower strokes are dots and dashes.
const MIN_LETTER_HEIGHT = 8;
// Of a line's length to the distance between its ends.
const MAX_LINE_DETOUR_RATIO = 1.3;

// These lengths are multiples of the letter height.
const MAX_LETTER_HEIGHT = 4;
const MIN_LINE_WIDTH = 2.2;
const MAX_WORD_GAP = 4.5;
// Between a letter and its dot, accent, subscript or comma.
const MAX_MARK_GAP = 0.4;

export function measureGaps(first, second) {
  return {
    x: Math.max(first.x - second.x - second.w, second.x - first.x - first.w, 0),
    y: Math.max(first.y - second.y - second.h, second.y - first.y - first.h, 0),
  };
}

export function measureDistance(first, second) {
  const {x, y} = measureGaps(first, second);
  return Math.hypot(x, y);
}

export function sortByDistance(values, getDistance) {
  return values
    .map(value => ({value, distance: getDistance(value)}))
    .sort((first, second) => first.distance - second.distance)
    .map(({value}) => value);
}

// The median height of the pen strokes around bounds.
export function measureLetterHeight(items, bounds) {
  const letterBounds = items
    .filter(item => item.tool === 'pen')
    .map(getItemBounds)
    .filter(({h}) => h >= MIN_LETTER_HEIGHT);
  const heights = sortByDistance(letterBounds, other =>
    measureDistance(other, bounds),
  )
    .slice(0, LETTER_SAMPLE_COUNT)
    .map(({h}) => h)
    .sort((first, second) => first - second);
  return heights[Math.floor(heights.length / 2)] ?? MIN_LETTER_HEIGHT;
}

function measurePointDistance(points, firstIndex, secondIndex) {
  return Math.hypot(
    points[secondIndex] - points[firstIndex],
    points[secondIndex + 1] - points[firstIndex + 1],
  );
}

function isStraight({points}) {
  const lastIndex = points.length - POINT_STRIDE;
  let length = 0;
  for (let index = 0; index < lastIndex; index += POINT_STRIDE) {
    length += measurePointDistance(points, index, index + POINT_STRIDE);
  }
  return (
    length <= measurePointDistance(points, 0, lastIndex) * MAX_LINE_DETOUR_RATIO
  );
}

// A highlight, outline, arrow or connecting line, as opposed to a letter or a word.
function isDrawing(item, letterHeight) {
  if (item.kind !== 'stroke') {
    return item.kind === 'shape';
  }
  const {w, h} = getItemBounds(item);
  return (
    item.tool === 'highlighter' ||
    h > MAX_LETTER_HEIGHT * letterHeight ||
    (w > MIN_LINE_WIDTH * letterHeight && isStraight(item))
  );
}

// The middle of the shorter box is level with the taller box, and they are at most maxGap apart.
export function isOnSameLine(first, second, maxGap) {
  return (
    Math.abs(getCenter(first).y - getCenter(second).y) <=
      Math.max(first.h, second.h) / 2 && measureGaps(first, second).x <= maxGap
  );
}

function createRun(item) {
  return {items: [item], bounds: getItemBounds(item)};
}

function continuesRun(run, item, letterHeight) {
  const previousItem = run.items.at(-1);
  if (item.kind !== 'stroke' || previousItem.kind !== 'stroke') {
    return false;
  }
  const bounds = getItemBounds(item);
  const maxMarkGap = MAX_MARK_GAP * letterHeight;
  // A dot or a dash can belong to any letter of the run.
  const neighbor =
    bounds.h <= maxMarkGap ? run.bounds : getItemBounds(previousItem);
  return (
    isOnSameLine(run.bounds, bounds, MAX_WORD_GAP * letterHeight) ||
    measureDistance(neighbor, bounds) <= maxMarkGap
  );
}

// Position alone cannot separate lines, because their ascenders and descenders overlap.
function joinTextRuns(items, letterHeight) {
  const runs = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continuesRun(run, item, letterHeight)) {
      run.items.push(item);
      run.bounds = getUnionBounds([run.bounds, getItemBounds(item)]);
    } else {
      runs.push(createRun(item));
    }
  }
  return runs;
}

// Returns two lists of runs, each {items, bounds}. A text run is one element, or strokes written one
// after another on one line. A drawing run is one item.
export function splitIntoRuns(items, letterHeight) {
  const drawings = new Set(items.filter(item => isDrawing(item, letterHeight)));
  return {
    textRuns: joinTextRuns(
      items.filter(item => !drawings.has(item)),
      letterHeight,
    ),
    drawingRuns: [...drawings].map(createRun),
  };
}
