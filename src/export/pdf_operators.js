import {PathVerb, Skia} from '@shopify/react-native-skia';
import {getSvgPath} from '../rendering/skia_objects';

// Content streams are written as text: pdf-lib's operator objects cost several allocations per
// vertex, and a page of handwriting has about 50,000 vertices.

// Outline vertices are integers in these units per page point.
const OUTLINE_UNITS = 32;

export function formatNumbers(...numbers) {
  return numbers.map(number => Number(number.toFixed(5))).join(' ');
}

// Returns the operands of rg and RG.
export function formatColor(color) {
  const [red, green, blue] = Skia.Color(color);
  return formatNumbers(red, green, blue);
}

export function formatGroupTransform({x, y, scale}) {
  return `${formatNumbers(scale, 0, 0, scale, x, y)} cm`;
}

// Moves the origin to the element's top left corner, and rotates about its centre.
export function formatElementTransform({x, y, w, h, rotation}) {
  const cosine = Math.cos((rotation * Math.PI) / 180);
  const sine = Math.sin((rotation * Math.PI) / 180);
  const centerMatrix = [cosine, sine, -sine, cosine, x + w / 2, y + h / 2];
  const corner = {x: -w / 2, y: -h / 2, scale: 1};
  return `${formatNumbers(...centerMatrix)} cm ${formatGroupTransform(corner)}`;
}

// Fills a flat x, y polygon, and leaves the transform changed. Time and size grow with the number
// of characters, so vertices are relative to the top left corner of bounds: short and unsigned.
export function formatOutlineFill(outline, {x: left, y: top}) {
  const {round} = Math;
  const {length} = outline;
  let text = formatGroupTransform({x: left, y: top, scale: 1 / OUTLINE_UNITS});
  for (let index = 0; index < length; index += 2) {
    const x = round((outline[index] - left) * OUTLINE_UNITS);
    const y = round((outline[index + 1] - top) * OUTLINE_UNITS);
    text += ` ${x} ${y} ${index === 0 ? 'm' : 'l'}`;
  }
  return `${text} f`;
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
