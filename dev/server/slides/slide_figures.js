// SVG fragments for a 240 × 240 box whose origin is at its centre.
const YELLOW = '#FFD166';
const BLUE = '#7CC6FE';
const PINK = '#FF8FA3';
const WHITE = '#FFFFFF';

function drawLine([x1, y1], [x2, y2], color, attributes = '') {
  return `<line x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}" stroke="${color}" ${attributes}/>`;
}

function drawGuide(start, end) {
  return drawLine(
    start,
    end,
    WHITE,
    'stroke-width="1.5" stroke-dasharray="3 7" opacity=".7"',
  );
}

function drawArrow(start, [x, y], color) {
  const degrees = (Math.atan2(y - start[1], x - start[0]) * 180) / Math.PI;
  return `${drawLine(start, [x, y], color)}
    <path d="M5 0L-11 -7L-11 7Z" fill="${color}" transform="translate(${x} ${y}) rotate(${degrees})"/>`;
}

// getColor(row, column) returns a cell's colour, or null for a zero.
function drawMatrix(getColor) {
  const cells = Array.from({length: 16}, (_, index) => {
    const [row, column] = [Math.floor(index / 4), index % 4];
    const color = getColor(row, column);
    return `<rect x="${column * 42 - 80}" y="${row * 42 - 80}" width="34" height="34" rx="7"
      fill="${color ?? WHITE}" opacity="${color ? 1 : 0.12}"/>`;
  });
  return `${cells.join('')}<path d="M-84 -96H-98V96H-84M84 -96H98V96H84" fill="none" stroke="${WHITE}"/>`;
}

const GRID = [-120, -80, -40, 0, 40, 80, 120]
  .map(
    offset =>
      `<path d="M${offset} -120V120M-120 ${offset}H120" stroke="${WHITE}" stroke-width="1" opacity=".13"/>`,
  )
  .join('');
const CORNER = [-80, 80];
const SIDES =
  drawArrow(CORNER, [40, 40], YELLOW) + drawArrow(CORNER, [-40, -40], BLUE);
const DATA_POINTS = [
  [-90, 40],
  [-55, 62],
  [-20, -8],
  [15, 18],
  [50, -62],
  [88, -36],
];

export const SLIDE_FIGURES = {
  vectors: `${GRID}${drawGuide([40, 40], [80, -80])}${drawGuide([-40, -40], [80, -80])}
    ${SIDES}${drawArrow(CORNER, [80, -80], PINK)}`,
  lines: `${GRID}${drawLine([-110, 55], [110, -55], YELLOW)}${drawLine([-5, -110], [105, 110], BLUE)}
    <circle cx="40" cy="-20" r="9" fill="${PINK}"/>`,
  product: drawMatrix((row, column) => {
    if (row === 1) {
      return column === 2 ? PINK : YELLOW;
    }
    return column === 2 ? BLUE : null;
  }),
  triangular: drawMatrix((row, column) => {
    if (row === column) {
      return YELLOW;
    }
    return row < column ? BLUE : null;
  }),
  plane: `<path d="M-120 70L-50 -10H120L50 70Z" fill="${BLUE}" opacity=".3"/>
    ${drawArrow([0, 30], [76, 6], YELLOW)}${drawArrow([0, 30], [-70, 56], BLUE)}${drawArrow([0, 30], [0, -95], PINK)}`,
  projection: `${GRID}${drawLine([-110, 90], [115, 15], BLUE)}${drawGuide([10, -60], [43, 39])}
    ${drawArrow(CORNER, [10, -60], YELLOW)}${drawArrow(CORNER, [43, 39], PINK)}`,
  scatter: `${GRID}${drawLine([-110, 66], [110, -66], PINK)}
    ${DATA_POINTS.map(([x, y]) => `${drawGuide([x, y], [x, -0.6 * x])}<circle cx="${x}" cy="${y}" r="7" fill="${YELLOW}"/>`).join('')}`,
  area: `${GRID}<path d="M-80 80L40 40L80 -80L-40 -40Z" fill="${PINK}" opacity=".45"/>${SIDES}`,
  ellipse: `${GRID}<g transform="rotate(-35)">
    <ellipse rx="112" ry="56" fill="${PINK}" fill-opacity=".16" stroke="${PINK}"/>
    ${drawArrow([0, 0], [104, 0], YELLOW)}${drawArrow([0, 0], [0, -48], BLUE)}</g>`,
};
