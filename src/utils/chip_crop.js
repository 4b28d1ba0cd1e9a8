import {getItemBounds, getUnionBounds} from '../ink/item_bounds';
import {getCenter, getItemsBounds} from '../ink/item_transforms';
import {POINT_STRIDE} from '../ink/stroke_points';
import {
  isOnSameLine,
  measureDistance,
  measureGaps,
  measureLetterHeight,
  sortByDistance,
  splitIntoRuns,
} from './text_runs';

export const CROP_ASPECT_RATIO = 5;
// Fractions are of the crop's height.
const PADDING_FRACTION = 0.1;
// Large writing would otherwise shrink to hairlines.
const MIN_STROKE_WIDTH_FRACTION = 0.02;

// These lengths are page points.
const MIN_CROP_HEIGHT = 64;
// Writing that is further than this from a chip is unrelated to it.
const MAX_CHIP_DISTANCE = 160;
const LATER_WRITING_PENALTY = 16;
// A chip is inserted at most this far from the last stroke.
const MAX_PEN_DISTANCE = 24;
const MAX_FIGURE_GAP = 12;
const MAX_FIGURE_HEIGHT = 200;

// These lengths are multiples of the letter height.
const MIN_WORD_WIDTH = 2.2;
const MAX_WORD_DISTANCE = 2.5;
const MAX_RUN_GAP = 3;
const MAX_LABEL_WIDTH = 20;
const MAX_LABEL_HEIGHT = 6;
const MAX_LINE_GAP = 1;
const MAX_DECORATION_MARGIN = 2.5;

function getRunsBounds(runs) {
  return getUnionBounds(runs.map(run => run.bounds));
}

// The item that was written just before the chip, unless one of them has moved. Otherwise prefers
// the line beside a chip to the line under it, and earlier writing to later writing.
function findAnchorItem(items, chip) {
  const previousItem = items.findLast(item => item.z < chip.z);
  if (
    previousItem &&
    measureDistance(getItemBounds(previousItem), chip) <= MAX_PEN_DISTANCE
  ) {
    return previousItem;
  }
  const chipAxis = {x: chip.x, y: getCenter(chip).y, w: chip.w, h: 0};
  function getDistance(item) {
    const {x, y} = measureGaps(getItemBounds(item), chipAxis);
    return x + 2 * y + (item.z > chip.z ? LATER_WRITING_PENALTY : 0);
  }
  return sortByDistance(items, getDistance).find(
    item => getDistance(item) <= MAX_CHIP_DISTANCE,
  );
}

// The point at which a stroke ends, or all of an element.
function getEndBounds(item) {
  if (item.kind !== 'stroke') {
    return getItemBounds(item);
  }
  const [x, y] = item.points.subarray(-POINT_STRIDE);
  return {x, y, w: 0, h: 0};
}

// An arrow, a box or a lone symbol says less than the word next to it.
function findWordRun(runs, anchorItem, letterHeight) {
  const getDistance = ({items, bounds}) =>
    items.includes(anchorItem)
      ? -1
      : measureDistance(bounds, getEndBounds(anchorItem));
  return sortByDistance(runs, getDistance).find(
    run =>
      run.bounds.w >= MIN_WORD_WIDTH * letterHeight &&
      getDistance(run) <= MAX_WORD_DISTANCE * letterHeight,
  );
}

// Returns firstRun and the runs that extend its line, except much taller ones.
function listLineRuns(runs, firstRun, letterHeight) {
  let line = firstRun.bounds;
  const maxHeight = Math.max(2 * line.h, MIN_CROP_HEIGHT);
  const isPartOfLine = ({bounds}) =>
    bounds.h <= maxHeight &&
    isOnSameLine(line, bounds, MAX_RUN_GAP * letterHeight);
  for (const run of sortByDistance(
    runs,
    ({bounds}) => measureGaps(line, bounds).x,
  )) {
    if (isPartOfLine(run)) {
      const {x, w} = getUnionBounds([line, run.bounds]);
      line = {...line, x, w};
    }
  }
  return runs.filter(isPartOfLine);
}

// A label in a diagram is a few short lines that were written one after another.
function listLabelRuns(runs, lineRuns, firstRun, letterHeight) {
  const labelRuns = [...lineRuns];
  function extendsLabel(run) {
    const bounds = getRunsBounds(labelRuns);
    const gaps = measureGaps(bounds, run.bounds);
    const {w, h} = getUnionBounds([bounds, run.bounds]);
    return (
      gaps.x === 0 &&
      gaps.y <= MAX_LINE_GAP * letterHeight &&
      w <= MAX_LABEL_WIDTH * letterHeight &&
      h <= MAX_LABEL_HEIGHT * letterHeight
    );
  }
  for (const step of [-1, 1]) {
    let index = runs.indexOf(firstRun) + step;
    while (runs[index] && extendsLabel(runs[index])) {
      labelRuns.push(runs[index]);
      index += step;
    }
  }
  return labelRuns;
}

// A highlight, an underline, a box or a tall letter: centred on the text and not much larger.
function isPartOfText({bounds}, textBounds, letterHeight) {
  const center = {...getCenter(bounds), w: 0, h: 0};
  return (
    measureDistance(center, textBounds) <= letterHeight / 2 &&
    getUnionBounds([textBounds, bounds]).h <=
      textBounds.h + MAX_DECORATION_MARGIN * letterHeight
  );
}

// Returns the drawings that touch anchorItem, directly or through each other, with the writing in
// and next to them.
function listFigureRuns({textRuns, drawingRuns}, anchorItem) {
  let bounds = getItemBounds(anchorItem);
  const touchesFigure = run =>
    measureDistance(run.bounds, bounds) <= MAX_FIGURE_GAP;
  for (const drawing of sortByDistance(drawingRuns, run =>
    measureDistance(run.bounds, bounds),
  )) {
    const union = getUnionBounds([bounds, drawing.bounds]);
    if (touchesFigure(drawing) && union.h <= MAX_FIGURE_HEIGHT) {
      bounds = union;
    }
  }
  return [...textRuns, ...drawingRuns].filter(touchesFigure);
}

function listCropRuns(items, anchorItem) {
  const letterHeight = measureLetterHeight(items, getItemBounds(anchorItem));
  const {textRuns, drawingRuns} = splitIntoRuns(items, letterHeight);
  const wordRun = findWordRun(textRuns, anchorItem, letterHeight);
  if (!wordRun) {
    return listFigureRuns({textRuns, drawingRuns}, anchorItem);
  }
  const lineRuns = listLineRuns(textRuns, wordRun, letterHeight);
  const labelRuns = listLabelRuns(textRuns, lineRuns, wordRun, letterHeight);
  const textBounds = getRunsBounds(labelRuns);
  return [
    ...labelRuns,
    ...drawingRuns.filter(run => isPartOfText(run, textBounds, letterHeight)),
  ];
}

function listCropItems(items, chip) {
  const anchorItem = findAnchorItem(items, chip);
  const runs = anchorItem ? listCropRuns(items, anchorItem) : [];
  const cropItems = new Set(runs.flatMap(run => run.items));
  return items.filter(item => cropItems.has(item));
}

function thickenStroke(item, minWidth) {
  return item.kind === 'stroke'
    ? {...item, width: Math.max(item.width, minWidth)}
    : item;
}

// Returns {items, bounds}: the line, label or figure next to chip, and a box of CROP_ASPECT_RATIO
// that holds all of it. pageItems are those of the chip's page, in z order.
export function computeChipCrop(chip, pageItems) {
  const items = listCropItems(
    pageItems.filter(item => item.kind !== 'timestamp'),
    chip,
  );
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
