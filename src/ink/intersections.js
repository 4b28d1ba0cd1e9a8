import {
  getItemBounds,
  inflateBounds,
  intersectsBounds,
  toElementPoint,
} from './item_bounds';
import {getPointRadius, POINT_STRIDE} from './stroke_points';

function containsPoint(bounds, {x, y}) {
  return intersectsBounds(bounds, {x, y, w: 0, h: 0});
}

// The sign tells on which side of the line from start to end the point is.
function computeCrossProduct(start, end, point) {
  return (
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x)
  );
}

function crossesSegment(firstStart, firstEnd, secondStart, secondEnd) {
  return (
    computeCrossProduct(firstStart, firstEnd, secondStart) *
      computeCrossProduct(firstStart, firstEnd, secondEnd) <
      0 &&
    computeCrossProduct(secondStart, secondEnd, firstStart) *
      computeCrossProduct(secondStart, secondEnd, firstEnd) <
      0
  );
}

// All three arguments are circles {x, y, radius}; start and end are the capsule's ends.
function intersectsCapsule(circle, start, end) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection =
    ((circle.x - start.x) * dx + (circle.y - start.y) * dy) /
    (dx * dx + dy * dy || 1);
  const fraction = Math.max(0, Math.min(projection, 1));
  const distance = Math.hypot(
    start.x + fraction * dx - circle.x,
    start.y + fraction * dy - circle.y,
  );
  const capsuleRadius = start.radius + fraction * (end.radius - start.radius);
  return distance <= circle.radius + capsuleRadius;
}

function isSegmentBesideBounds({x, y, w, h}, start, end, margin) {
  return (
    (start.y < y - margin && end.y < y - margin) ||
    (start.y > y + h + margin && end.y > y + h + margin) ||
    (start.x < x - margin && end.x < x - margin) ||
    (start.x > x + w + margin && end.x > x + w + margin)
  );
}

function getStrokeCircle({points, width}, index) {
  return {
    x: points[index],
    y: points[index + 1],
    radius: getPointRadius(points[index + 2], width),
  };
}

// Whether an eraser that moves from segmentStart to segmentEnd touches stroke {points, width}.
export function intersectsEraserSegment(
  stroke,
  segmentStart,
  segmentEnd,
  eraserRadius,
) {
  const bounds = getItemBounds(stroke);
  if (isSegmentBesideBounds(bounds, segmentStart, segmentEnd, eraserRadius)) {
    return false;
  }
  const eraserStart = {...segmentStart, radius: eraserRadius};
  const eraserEnd = {...segmentEnd, radius: eraserRadius};
  let previous = getStrokeCircle(stroke, 0);
  for (let index = 0; index < stroke.points.length; index += POINT_STRIDE) {
    const current = getStrokeCircle(stroke, index);
    if (
      intersectsCapsule(current, eraserStart, eraserEnd) ||
      intersectsCapsule(eraserStart, previous, current) ||
      intersectsCapsule(eraserEnd, previous, current) ||
      crossesSegment(previous, current, eraserStart, eraserEnd)
    ) {
      return true;
    }
    previous = current;
  }
  return false;
}

function intersectsSegment(bounds, start, end) {
  if (isSegmentBesideBounds(bounds, start, end, 0)) {
    return false;
  }
  const {x, y, w, h} = bounds;
  const cornerSides = [
    {x, y},
    {x: x + w, y},
    {x, y: y + h},
    {x: x + w, y: y + h},
  ].map(corner => computeCrossProduct(start, end, corner));
  return Math.min(...cornerSides) <= 0 && Math.max(...cornerSides) >= 0;
}

// Whether bounds overlaps the area of the closed polygon lassoPoints. The non-zero rule keeps
// an area that the lasso circles twice inside.
export function intersectsLassoPolygon(bounds, lassoPoints) {
  const top = bounds.y;
  const bottom = bounds.y + bounds.h;
  const pointCount = lassoPoints.length;
  let windingNumber = 0;
  let end = lassoPoints[pointCount - 1];
  for (let index = 0; index < pointCount; index++) {
    const start = end;
    end = lassoPoints[index];
    if (
      (start.y < top && end.y < top) ||
      (start.y > bottom && end.y > bottom)
    ) {
      continue;
    }
    if (intersectsSegment(bounds, start, end)) {
      return true;
    }
    const direction = Number(end.y > top) - Number(start.y > top);
    if (direction * computeCrossProduct(start, end, bounds) > 0) {
      windingNumber += direction;
    }
  }
  return windingNumber !== 0;
}

function isItemAtPoint(item, point, tolerance) {
  if (item.kind === 'stroke') {
    return intersectsEraserSegment(item, point, point, tolerance);
  }
  return containsPoint(
    inflateBounds({x: 0, y: 0, w: item.w, h: item.h}, tolerance),
    toElementPoint(item, point),
  );
}

// Returns the item with the highest z whose ink or rotated box is within tolerance of point, or null.
export function findItemAtPoint(items, point, tolerance) {
  return items
    .filter(item => isItemAtPoint(item, point, tolerance))
    .reduce((top, item) => (top && top.z > item.z ? top : item), null);
}
