import {getPointRadius, POINT_STRIDE} from './stroke_points';

// Bounds are axis-aligned {x, y, w, h} in page points.

const boundsByItem = new WeakMap();

function computeStrokeBounds({points, width}) {
  const {length} = points;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  let maxPressure = 0;
  // On Hermes, comparisons are several times faster than calls of Math.min and Math.max.
  for (let index = 0; index < length; index += POINT_STRIDE) {
    const x = points[index];
    const y = points[index + 1];
    const pressure = points[index + 2];
    left = x < left ? x : left;
    right = x > right ? x : right;
    top = y < top ? y : top;
    bottom = y > bottom ? y : bottom;
    maxPressure = pressure > maxPressure ? pressure : maxPressure;
  }
  return inflateBounds(
    {x: left, y: top, w: right - left, h: bottom - top},
    getPointRadius(maxPressure, width),
  );
}

function computeElementBounds({x, y, w, h, rotation}) {
  const angle = (rotation * Math.PI) / 180;
  const cosine = Math.abs(Math.cos(angle));
  const sine = Math.abs(Math.sin(angle));
  const rotatedWidth = w * cosine + h * sine;
  const rotatedHeight = w * sine + h * cosine;
  return {
    x: x + (w - rotatedWidth) / 2,
    y: y + (h - rotatedHeight) / 2,
    w: rotatedWidth,
    h: rotatedHeight,
  };
}

// Includes a stroke's width and an element's rotation. Cached by the item's identity.
export function getItemBounds(item) {
  let bounds = boundsByItem.get(item);
  if (!bounds) {
    bounds = item.points
      ? computeStrokeBounds(item)
      : computeElementBounds(item);
    boundsByItem.set(item, bounds);
  }
  return bounds;
}

// Returns null for an empty list.
export function getUnionBounds(boundsList) {
  if (boundsList.length === 0) {
    return null;
  }
  return boundsList.reduce((union, bounds) => {
    const x = Math.min(union.x, bounds.x);
    const y = Math.min(union.y, bounds.y);
    return {
      x,
      y,
      w: Math.max(union.x + union.w, bounds.x + bounds.w) - x,
      h: Math.max(union.y + union.h, bounds.y + bounds.h) - y,
    };
  });
}

// first and second must intersect.
export function getIntersectionBounds(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    w: Math.min(first.x + first.w, second.x + second.w) - x,
    h: Math.min(first.y + first.h, second.y + second.h) - y,
  };
}

// Adds margin on every side.
export function inflateBounds({x, y, w, h}, margin) {
  return {x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin};
}

// Bounds that only touch also intersect.
export function intersectsBounds(first, second) {
  return (
    first.y <= second.y + second.h &&
    second.y <= first.y + first.h &&
    first.x <= second.x + second.w &&
    second.x <= first.x + first.w
  );
}

// Converts a page point to the element's unrotated box, whose top left corner is (0, 0).
export function toElementPoint({x, y, w, h, rotation}, point) {
  const angle = (rotation * Math.PI) / 180;
  const dx = point.x - (x + w / 2);
  const dy = point.y - (y + h / 2);
  return {
    x: w / 2 + dx * Math.cos(angle) + dy * Math.sin(angle),
    y: h / 2 - dx * Math.sin(angle) + dy * Math.cos(angle),
  };
}
