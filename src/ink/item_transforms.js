import {clampValue} from '../utils/numbers';
import {getItemBounds, getUnionBounds} from './item_bounds';
import {PAGE_HEIGHT, PAGE_WIDTH} from './page_size';
import {quantizePosition} from './stroke_codec';
import {POINT_STRIDE} from './stroke_points';

// A transform scales and rotates (degrees clockwise) about origin, then moves by dx and dy.
export const IDENTITY_TRANSFORM = {
  origin: {x: 0, y: 0},
  scale: 1,
  rotation: 0,
  dx: 0,
  dy: 0,
};

export function getCenter({x, y, w, h}) {
  return {x: x + w / 2, y: y + h / 2};
}

export function getItemsBounds(items) {
  return getUnionBounds(items.map(getItemBounds));
}

// Returns a function from x and y to the transformed {x, y}.
export function createPointMapper(transform) {
  const {origin, scale, rotation, dx, dy} = {
    ...IDENTITY_TRANSFORM,
    ...transform,
  };
  const cosine = scale * Math.cos((rotation * Math.PI) / 180);
  const sine = scale * Math.sin((rotation * Math.PI) / 180);
  return (x, y) => ({
    x: origin.x + dx + (x - origin.x) * cosine - (y - origin.y) * sine,
    y: origin.y + dy + (x - origin.x) * sine + (y - origin.y) * cosine,
  });
}

function transformStroke(stroke, {scale = 1}, mapPoint) {
  const points = stroke.points.slice();
  for (let index = 0; index < points.length; index += POINT_STRIDE) {
    const {x, y} = mapPoint(points[index], points[index + 1]);
    points[index] = quantizePosition(x);
    points[index + 1] = quantizePosition(y);
  }
  return {...stroke, points, width: stroke.width * scale};
}

// box is {x, y, w, h, rotation}.
export function transformBox(box, transform) {
  const {scale = 1, rotation = 0} = transform;
  const {x, y} = getCenter(box);
  const center = createPointMapper(transform)(x, y);
  const w = box.w * scale;
  const h = box.h * scale;
  return {
    x: center.x - w / 2,
    y: center.y - h / 2,
    w,
    h,
    rotation: (((box.rotation + rotation) % 360) + 360) % 360,
  };
}

function transformElement(element, transform) {
  const {scale = 1} = transform;
  const {payload} = element;
  return {
    ...element,
    ...transformBox(element, transform),
    payload: payload.fontSize
      ? {...payload, fontSize: payload.fontSize * scale}
      : payload,
  };
}

// transform may omit properties of IDENTITY_TRANSFORM.
export function transformItems(items, transform) {
  const mapPoint = createPointMapper(transform);
  return items.map(item =>
    item.kind === 'stroke'
      ? transformStroke(item, transform, mapPoint)
      : transformElement(item, transform),
  );
}

// Bounds that are longer than the page may move for as long as they cover it.
function clampAxisOffset(offset, start, length, pageLength) {
  const freeLength = pageLength - length;
  return clampValue(
    offset,
    Math.min(freeLength, 0) - start,
    Math.max(freeLength, 0) - start,
  );
}

// Returns the {dx, dy} nearest to the given offset that leaves bounds inside the page.
export function clampOffsetToPage(bounds, {dx, dy}) {
  return {
    dx: clampAxisOffset(dx, bounds.x, bounds.w, PAGE_WIDTH),
    dy: clampAxisOffset(dy, bounds.y, bounds.h, PAGE_HEIGHT),
  };
}

// Moves items (at least one) together by offset, or as far as the page allows.
export function moveItemsWithinPage(items, offset = {dx: 0, dy: 0}) {
  const {dx, dy} = clampOffsetToPage(getItemsBounds(items), offset);
  return dx === 0 && dy === 0 ? items : transformItems(items, {dx, dy});
}
