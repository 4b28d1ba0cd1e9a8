import {formatTimestamp} from '../utils/timestamps';
import {layoutParagraph, measureTextHeight} from './paragraph';

// All lengths are page points, and boxes are relative to the element's unrotated top left corner.

// The space between the text and the edge of its element or table cell, by element kind.
const TEXT_PADDINGS = {text: 6, sticky: 14, table: 8};

// The text colour of sticky notes and tables.
const DEFAULT_TEXT_COLOR = '#14181F';

// A chip is a pill with an icon and one line of text. A resized chip scales all of this by
// its h / CHIP_STYLE.height.
export const CHIP_STYLE = {
  height: 32,
  padding: 11,
  iconSize: 14,
  iconGap: 5,
  fontSize: 17,
  maxWidth: 360,
  color: '#C2410C',
  textColor: '#FFFFFF',
};

// Filled SVG paths in a CHIP_STYLE.iconSize square.
const PLAY_ICON_PATH =
  'M3 2.2Q3 1 4.1 1.6L12 6.2Q13.1 7 12 7.8L4.1 12.4Q3 13 3 11.8Z';
const TAG_ICON_PATHS = {
  important:
    'M7 .4L9 4.7L13.7 5.3L10.2 8.5L11.1 13.2L7 10.9L2.9 13.2L3.8 8.5L.3 5.3L5 4.7Z',
  question:
    'M2.8 4.4C2.9 1.9 4.6 .5 7.1 .5C9.5 .5 11.2 1.9 11.2 4C11.2 5.5 10.4 6.3 9.3 7C8.4 7.6 8.1 7.9 8.1 9.2H5.7' +
    'C5.7 7.3 6.1 6.5 7.4 5.7C8.3 5.1 8.7 4.8 8.7 4.1C8.7 3.2 8 2.7 7.1 2.7C6 2.7 5.3 3.3 5.2 4.4Z' +
    'M5.4 12a1.5 1.5 0 0 1 3 0a1.5 1.5 0 0 1 -3 0Z',
  exam: 'M7 1.5L14 5.2V9.8H12.8V5.9L7 8.9L0 5.2ZM2.7 8L7 10.3L11.3 8V10.6L7 12.9L2.7 10.6Z',
};

// tag is null, 'important', 'question' or 'exam'.
export function getChipIconPath(tag) {
  return TAG_ICON_PATHS[tag] ?? PLAY_ICON_PATH;
}

// The time, then the label if there is one.
export function getChipText({seconds, label}) {
  const time = formatTimestamp(seconds);
  return label ? `${time}  ${label}` : time;
}

// Returns the {w, h} of an unscaled chip with this payload.
export function measureChipSize(payload, fonts) {
  const {height, padding, iconSize, iconGap, fontSize, maxWidth} = CHIP_STYLE;
  const textWidth = layoutParagraph(
    {text: getChipText(payload), fontSize},
    fonts,
  ).getMaxIntrinsicWidth();
  const width = 2 * padding + iconSize + iconGap + Math.ceil(textWidth);
  return {w: Math.min(width, maxWidth), h: height};
}

// Returns layoutParagraph's first argument, with its x and y, for text inside box.
export function createTextBlock({kind, payload}, text, box) {
  const padding = TEXT_PADDINGS[kind];
  return {
    text,
    fontSize: payload.fontSize,
    color: kind === 'text' ? payload.color : DEFAULT_TEXT_COLOR,
    x: box.x + padding,
    y: box.y + padding,
    width: Math.max(box.w - 2 * padding, 1),
  };
}

function measurePaddedHeight(element, text, width, fonts) {
  const textBlock = createTextBlock(element, text, {x: 0, y: 0, w: width});
  return measureTextHeight(textBlock, fonts) + 2 * TEXT_PADDINGS[element.kind];
}

function measureRowHeights(table, fonts) {
  const columnWidth = table.w / table.payload.cols;
  return table.payload.cells.map(row =>
    Math.max(
      ...row.map(text => measurePaddedHeight(table, text, columnWidth, fonts)),
    ),
  );
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

// The least h at which the element's text fits its w. Kinds without wrapping text return their h.
export function measureElementHeight(element, fonts) {
  switch (element.kind) {
    case 'text':
    case 'sticky':
      return measurePaddedHeight(
        element,
        element.payload.text,
        element.w,
        fonts,
      );
    case 'table':
      return sumValues(measureRowHeights(element, fonts));
    default:
      return element.h;
  }
}

// Returns {x, y, w, h} boxes by row and column. Columns are equal. Each row fits its text, and
// the rows share what remains of the table's h.
export function getTableCellBoxes(table, fonts) {
  const {rows, cols, cells} = table.payload;
  const rowHeights = measureRowHeights(table, fonts);
  const extraHeight = Math.max(table.h - sumValues(rowHeights), 0) / rows;
  const w = table.w / cols;
  let bottom = 0;
  return cells.map((row, rowIndex) => {
    const y = bottom;
    const h = rowHeights[rowIndex] + extraHeight;
    bottom += h;
    return row.map((_, columnIndex) => ({x: columnIndex * w, y, w, h}));
  });
}
