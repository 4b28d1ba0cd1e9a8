import {getCenter} from '../item_transforms';
import {getDistance} from '../pointer_track';
import {
  DEGREE,
  findMaximum,
  getMean,
  getMedian,
  getPolylineBounds,
  getSum,
  listSegments,
  rotatePoints,
} from './polyline';

// Each fit takes evenly spaced points, and returns two closed polylines: `outline` is the nearest
// shape of its type, and `snappedOutline` is that shape made level if it nearly is.

const RIGHT_ANGLE = 90 * DEGREE;
const LINE_SNAP_ANGLE = 4 * DEGREE;
const SHAPE_SNAP_ANGLE = 8 * DEGREE;
// An ellipse whose axes differ by less than this fraction becomes a circle.
const CIRCLE_TOLERANCE = 0.15;
const ELLIPSE_SEGMENT_COUNT = 180;

// Returns end, moved onto the horizontal or the vertical through start if it is near either.
export function snapLineEnd(start, end) {
  const dx = Math.abs(end.x - start.x);
  const dy = Math.abs(end.y - start.y);
  return {
    x: Math.atan2(dx, dy) < LINE_SNAP_ANGLE ? start.x : end.x,
    y: Math.atan2(dy, dx) < LINE_SNAP_ANGLE ? start.y : end.y,
  };
}

// Calls fitUpright with the points rotated so that `angle` lies on the nearest axis.
function fitAtAngle(points, angle, fitUpright) {
  const tilt = angle - RIGHT_ANGLE * Math.round(angle / RIGHT_ANGLE);
  const center = getCenter(getPolylineBounds(points));
  const uprightOutline = fitUpright(rotatePoints(points, center, -tilt));
  const outline = rotatePoints(uprightOutline, center, tilt);
  const isNearAxis = Math.abs(tilt) < SHAPE_SNAP_ANGLE;
  return {outline, snappedOutline: isNearAxis ? uprightOutline : outline};
}

// The mean direction of the segments, for a shape that repeats symmetryOrder times in a full turn.
function getMeanAngle(points, symmetryOrder) {
  const angles = listSegments(points).map(({angle}) => angle * symmetryOrder);
  return (
    Math.atan2(getSum(angles.map(Math.sin)), getSum(angles.map(Math.cos))) /
    symmetryOrder
  );
}

function fitUprightEllipse(points) {
  const bounds = getPolylineBounds(points);
  const center = getCenter(bounds);
  const diameter = getMean([bounds.w, bounds.h]);
  const isCircle = Math.abs(bounds.w - bounds.h) < CIRCLE_TOLERANCE * diameter;
  const {w, h} = isCircle ? {w: diameter, h: diameter} : bounds;
  return Array.from({length: ELLIPSE_SEGMENT_COUNT + 1}, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: center.x + (w / 2) * Math.cos(angle),
      y: center.y + (h / 2) * Math.sin(angle),
    };
  });
}

// The positions on axis ('x' or 'y') of the two sides that cross it. Medians ignore an overshoot.
function findSidePositions(points, axis) {
  const middle = getCenter(getPolylineBounds(points))[axis];
  const positions = listSegments(points)
    .filter(
      ({start, end, length}) => Math.abs(end[axis] - start[axis]) < length / 2,
    )
    .map(({start}) => start[axis]);
  return [
    getMedian(positions.filter(position => position < middle)) ?? middle,
    getMedian(positions.filter(position => position > middle)) ?? middle,
  ];
}

function fitUprightRectangle(points) {
  const [left, right] = findSidePositions(points, 'x');
  const [top, bottom] = findSidePositions(points, 'y');
  return [
    {x: left, y: top},
    {x: right, y: top},
    {x: right, y: bottom},
    {x: left, y: bottom},
    {x: left, y: top},
  ];
}

export function fitEllipse(points) {
  return fitAtAngle(points, getMeanAngle(points, 2), fitUprightEllipse);
}

export function fitRectangle(points) {
  return fitAtAngle(points, getMeanAngle(points, 4), fitUprightRectangle);
}

// The point farthest from any point of a triangle is a corner.
export function fitTriangle(points) {
  const first = findMaximum(points, point => getDistance(points[0], point));
  const second = findMaximum(points, point => getDistance(first, point));
  const third = findMaximum(
    points,
    point => getDistance(first, point) + getDistance(second, point),
  );
  const snappedSecond = snapLineEnd(first, second);
  const snappedThird = snapLineEnd(first, snapLineEnd(snappedSecond, third));
  return {
    outline: [first, second, third, first],
    snappedOutline: [first, snappedSecond, snappedThird, first],
  };
}
