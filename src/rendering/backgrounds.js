import {PAGE_HEIGHT, PAGE_WIDTH} from '../ink/page_size';
import {createEllipsePath, createRectPath} from './path_data';

const GRID_SPACING = 24;
const LINE_SPACING = 32;
const FIRST_LINE_Y = 96;
const MARGIN_LINE_X = 72;
const RULE_WIDTH = 0.75;
const DOT_DIAMETER = 2;

function listPositions(first, limit, spacing) {
  const count = Math.ceil((limit - first) / spacing);
  return Array.from({length: count}, (_, index) => first + index * spacing);
}

const GRID_XS = listPositions(GRID_SPACING, PAGE_WIDTH, GRID_SPACING);
const GRID_YS = listPositions(
  GRID_SPACING + (PAGE_HEIGHT % GRID_SPACING) / 2,
  PAGE_HEIGHT - GRID_SPACING,
  GRID_SPACING,
);
const LINE_YS = listPositions(FIRST_LINE_Y, PAGE_HEIGHT, LINE_SPACING);

function createHorizontalRule(y) {
  const top = y - RULE_WIDTH / 2;
  return createRectPath({x: 0, y: top, w: PAGE_WIDTH, h: RULE_WIDTH});
}

function createVerticalRule(x) {
  const left = x - RULE_WIDTH / 2;
  return createRectPath({x: left, y: 0, w: RULE_WIDTH, h: PAGE_HEIGHT});
}

function createDot(x, y) {
  return createEllipsePath({
    x: x - DOT_DIAMETER / 2,
    y: y - DOT_DIAMETER / 2,
    w: DOT_DIAMETER,
    h: DOT_DIAMETER,
  });
}

function createFill(subpaths, fill) {
  return {type: 'path', path: subpaths.join(''), fill};
}

function createGrid(color) {
  return [
    createFill(GRID_YS.map(createHorizontalRule), color),
    createFill(GRID_XS.map(createVerticalRule), color),
  ];
}

function createLines() {
  return [
    createFill(LINE_YS.map(createHorizontalRule), '#C5D3E8'),
    createFill([createVerticalRule(MARGIN_LINE_X)], '#F0B4B4'),
  ];
}

// One path per row, so that Skia skips the rows outside a tile.
function createDots() {
  return GRID_YS.map(y =>
    createFill(
      GRID_XS.map(x => createDot(x, y)),
      '#B4BCCB',
    ),
  );
}

const BACKGROUND_FACTORIES = {
  plain: () => ({paperColor: '#FFFFFF', primitives: []}),
  yellowGrid: () => ({
    paperColor: '#FDF6D3',
    primitives: createGrid('#E3D79C'),
  }),
  whiteGrid: () => ({paperColor: '#FFFFFF', primitives: createGrid('#D9DFEA')}),
  lined: () => ({paperColor: '#FFFFFF', primitives: createLines()}),
  dotGrid: () => ({paperColor: '#FFFFFF', primitives: createDots()}),
};
const backgroundsByName = {};

export const BACKGROUND_NAMES = Object.keys(BACKGROUND_FACTORIES);

// Returns {paperColor, primitives}, where each primitive is {type: 'path', path, fill} in page points.
export function getBackground(name) {
  backgroundsByName[name] ??= BACKGROUND_FACTORIES[name]();
  return backgroundsByName[name];
}
