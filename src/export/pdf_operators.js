import {PathVerb, Skia} from '@shopify/react-native-skia';
import {getSvgPath} from '../rendering/skia_objects';

// Content streams are written as text: pdf-lib's operator objects cost several allocations per
// vertex, and a page of handwriting has about 50,000 vertices.

// Outline vertices are integers in these units per page point.
const OUTLINE_UNITS = 50;

export function formatNumbers(...numbers) {
  return numbers.map(number => Number(number.toFixed(5))).join(' ');
}

// Returns the operands of rg and RG.
export function formatColor(color) {
  const [red, green, blue] = Skia.Color(color);
  return formatNumbers(red, green, blue);
}

// Fills a flat x, y polygon. Vertices are relative to the first one, which keeps the numbers short.
export function formatOutlineFill(outline) {
  const {round} = Math;
  const {length} = outline;
  const [originX, originY] = outline;
  const unit = 1 / OUTLINE_UNITS;
  let text = `q ${formatNumbers(unit, 0, 0, unit, originX, originY)} cm 0 0 m `;
  for (let index = 2; index < length; index += 2) {
    const x = round((outline[index] - originX) * OUTLINE_UNITS);
    const y = round((outline[index + 1] - originY) * OUTLINE_UNITS);
    text += `${x} ${y} l `;
  }
  return `${text}f Q`;
}

// PDF has only cubic curves. This is exact for a quadratic curve, whose weight is 1, and within
// 0.03% of the radius for a quarter circle.
function formatConic([startX, startY], [controlX, controlY, x, y, weight = 1]) {
  const reach = (4 * weight) / (3 * (1 + weight));
  return `${formatNumbers(
    startX + reach * (controlX - startX),
    startY + reach * (controlY - startY),
    x + reach * (controlX - x),
    y + reach * (controlY - y),
    x,
    y,
  )} c`;
}

// Skia parses the SVG path data, so the PDF has exactly the curves that the screen has.
export function formatPath(pathData) {
  const operatorsByVerb = {
    [PathVerb.Move]: 'm',
    [PathVerb.Line]: 'l',
    [PathVerb.Cubic]: 'c',
    [PathVerb.Close]: 'h',
  };
  const segments = [];
  let currentPoint;
  for (const [verb, ...operands] of getSvgPath(pathData).toCmds()) {
    if (verb in operatorsByVerb) {
      segments.push(`${formatNumbers(...operands)} ${operatorsByVerb[verb]}`);
      currentPoint = operands.slice(-2);
    } else {
      segments.push(formatConic(currentPoint, operands));
      currentPoint = operands.slice(2, 4);
    }
  }
  return segments.join(' ');
}
