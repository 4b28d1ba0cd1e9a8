import {
  CHIP_STYLE,
  createTextBlock,
  getChipIconPath,
  getChipText,
  getTableCellBoxes,
} from './element_layout';
import {LINE_HEIGHT} from './paragraph';
import {
  createEllipsePath,
  createRectPath,
  createRoundedRectPath,
} from './path_data';
import {STICKERS} from './stickers';

// The screen and the PDF both draw elements from these primitives:
//   {type: 'path', path, fill?, stroke?, strokeWidth?, opacity?}, with round caps and joins
//   {type: 'text', x, y, ...layoutParagraph's first argument}
//   {type: 'image', fileName, w, h}
//   {type: 'group', x, y, scale, primitives}

const STICKER_SIZE = 100;
const STICKY_FOLD_SIZE = 16;
const TABLE_LINE_COLOR = '#7C8698';
const ARROWHEAD_HALF_WIDTH_RATIO = 0.55;
const PLACEHOLDER_ICON_PATH =
  'M32 36H68V64H32ZM32 59L43 48L52 57L57 52L68 62M59 43.5a1 1 0 0 1 2 0a1 1 0 0 1 -2 0';

function getLocalBox({w, h}) {
  return {x: 0, y: 0, w, h};
}

function createText(element, text, box) {
  return {type: 'text', ...createTextBlock(element, text, box)};
}

// Centres artwork drawn in a STICKER_SIZE square in a box of size {w, h}.
function createFittedGroup({w, h}, layers) {
  const size = Math.min(w, h);
  return {
    type: 'group',
    x: (w - size) / 2,
    y: (h - size) / 2,
    scale: size / STICKER_SIZE,
    primitives: layers.map(layer => ({type: 'path', ...layer})),
  };
}

// Drawn for an image without a readable file and for an unknown sticker. size is {w, h}.
export function createPlaceholderPrimitives(size) {
  return [
    {type: 'path', path: createRectPath(getLocalBox(size)), fill: '#E6E9EF'},
    createFittedGroup(size, [
      {path: PLACEHOLDER_ICON_PATH, stroke: '#8A93A5', strokeWidth: 2.5},
    ]),
  ];
}

function createTextBoxPrimitives(element) {
  return [createText(element, element.payload.text, getLocalBox(element))];
}

function createStickyPrimitives(element) {
  const {w, h, payload} = element;
  const fold = Math.min(STICKY_FOLD_SIZE, w / 2, h / 2);
  const paper = `M0 0H${w}V${h - fold}L${w - fold} ${h}H0Z`;
  const corner = `M${w} ${h - fold}H${w - fold}V${h}Z`;
  const shadow = {type: 'path', path: paper, fill: '#000000', opacity: 0.1};
  return [
    {type: 'group', x: 0.5, y: 1.5, scale: 1, primitives: [shadow]},
    {type: 'path', path: paper, fill: payload.color},
    {type: 'path', path: corner, fill: '#000000', opacity: 0.14},
    ...createTextBoxPrimitives(element),
  ];
}

function createTablePrimitives(table, fonts) {
  const boxes = getTableCellBoxes(table, fonts);
  const lastBox = boxes[boxes.length - 1][0];
  const height = lastBox.y + lastBox.h;
  const lines = [
    createRectPath({x: 0, y: 0, w: table.w, h: height}),
    ...boxes.slice(1).map(([box]) => `M0 ${box.y}H${table.w}`),
    ...boxes[0].slice(1).map(box => `M${box.x} 0V${height}`),
  ];
  const texts = table.payload.cells.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) =>
      createText(table, text, boxes[rowIndex][columnIndex]),
    ),
  );
  const path = lines.join('');
  return [
    {type: 'path', path, stroke: TABLE_LINE_COLOR, strokeWidth: 1},
    ...texts,
  ];
}

// Nothing of a shape reaches farther than this outside its box.
export function getArrowheadLength(strokeWidth) {
  return 9 + 2.5 * strokeWidth;
}

function createLinePath({w, h}) {
  return `M0 ${h / 2}H${w}`;
}

function createArrowPath({w, h}, strokeWidth) {
  const length = Math.min(getArrowheadLength(strokeWidth), w / 2);
  const halfWidth = length * ARROWHEAD_HALF_WIDTH_RATIO;
  return (
    `${createLinePath({w, h})}M${w - length} ${h / 2 - halfWidth}` +
    `l${length} ${halfWidth}l${-length} ${halfWidth}`
  );
}

const SHAPE_PATH_FACTORIES = {
  rect: createRectPath,
  ellipse: createEllipsePath,
  line: createLinePath,
  arrow: createArrowPath,
};

function createShapePrimitives(shape) {
  const {type, color, strokeWidth} = shape.payload;
  const path = SHAPE_PATH_FACTORIES[type](getLocalBox(shape), strokeWidth);
  return [{type: 'path', path, stroke: color, strokeWidth}];
}

function createStickerPrimitives(sticker) {
  const layers = STICKERS[sticker.payload.stickerId];
  return layers
    ? [createFittedGroup(sticker, layers)]
    : createPlaceholderPrimitives(sticker);
}

function createImagePrimitives({w, h, payload}) {
  return [{type: 'image', fileName: payload.fileName, w, h}];
}

function createChipPrimitives({w, h, payload}) {
  const {height, padding, iconSize, iconGap, fontSize, color, textColor} =
    CHIP_STYLE;
  const scale = h / height;
  const box = {x: 0, y: 0, w: Math.max(w / scale, height), h: height};
  const textX = padding + iconSize + iconGap;
  const iconPath = getChipIconPath(payload.tag);
  const primitives = [
    {type: 'path', path: createRoundedRectPath(box, height / 2), fill: color},
    {
      type: 'group',
      x: padding,
      y: (height - iconSize) / 2,
      scale: 1,
      primitives: [{type: 'path', path: iconPath, fill: textColor}],
    },
    {
      type: 'text',
      text: getChipText(payload),
      fontSize,
      color: textColor,
      maxLines: 1,
      // The time stays beside the icon when the label is Arabic.
      forcesLeftToRight: true,
      x: textX,
      y: (height - fontSize * LINE_HEIGHT) / 2,
      // The text may use half of the padding: another device's font can be wider.
      width: Math.max(box.w - textX - padding / 2, 1),
    },
  ];
  return [{type: 'group', x: 0, y: 0, scale, primitives}];
}

const PRIMITIVE_FACTORIES = {
  text: createTextBoxPrimitives,
  sticky: createStickyPrimitives,
  table: createTablePrimitives,
  shape: createShapePrimitives,
  sticker: createStickerPrimitives,
  image: createImagePrimitives,
  timestamp: createChipPrimitives,
};

// Returns the primitives in drawing order, relative to the element's unrotated top left corner.
export function createElementPrimitives(element, fonts) {
  return PRIMITIVE_FACTORIES[element.kind](element, fonts).filter(
    primitive => primitive.type !== 'text' || primitive.text.trim() !== '',
  );
}
