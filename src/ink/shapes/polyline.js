import {clampValue} from '../../utils/numbers';
import {createPointMapper} from '../item_transforms';
import {getDistance} from '../pointer_track';

// A polyline is an array of {x, y}. Angles are in radians.
export const DEGREE = Math.PI / 180;

export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values) {
  return getSum(values) / values.length;
}

export function getMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(values.length / 2)];
}

export function findMaximum(values, getScore) {
  const scores = values.map(getScore);
  return values[scores.indexOf(Math.max(...scores))];
}

export function createSegment(start, end) {
  return {
    start,
    end,
    length: getDistance(start, end),
    angle: Math.atan2(end.y - start.y, end.x - start.x),
  };
}

export function listSegments(points) {
  return points.slice(1).map((end, index) => createSegment(points[index], end));
}

export function getTotalLength(segments) {
  return getSum(segments.map(segment => segment.length));
}

// From 0 to π.
export function getAngleBetween(firstSegment, secondSegment) {
  return Math.acos(Math.cos(firstSegment.angle - secondSegment.angle));
}

// Keeps end's other properties.
function interpolatePoint(start, end, fraction) {
  return {
    ...end,
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function getDistanceToSegment(point, {start, end, length}) {
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) +
    (point.y - start.y) * (end.y - start.y);
  const fraction = length > 0 ? clampValue(dotProduct / length ** 2, 0, 1) : 0;
  return getDistance(point, interpolatePoint(start, end, fraction));
}

export function rotatePoints(points, origin, angle) {
  const mapPoint = createPointMapper({origin, rotation: angle / DEGREE});
  return points.map(({x, y}) => mapPoint(x, y));
}

export function getEnclosedArea(points) {
  const crossProducts = listSegments([...points, points[0]]).map(
    ({start, end}) => start.x * end.y - end.x * start.y,
  );
  return Math.abs(getSum(crossProducts)) / 2;
}

export function getPolylineBounds(points) {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y};
}

// Returns points that are `spacing` apart. Smaller movements, such as a held pen's tremor, vanish.
export function resamplePoints(points, spacing) {
  const result = [points[0]];
  for (const point of points) {
    let distance = getDistance(result.at(-1), point);
    for (; distance >= spacing; distance -= spacing) {
      result.push(interpolatePoint(result.at(-1), point, spacing / distance));
    }
  }
  return result;
}
