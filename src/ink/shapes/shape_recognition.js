import {getDistance} from '../pointer_track';
import {
  createSegment,
  DEGREE,
  findMaximum,
  getAngleBetween,
  getDistanceToSegment,
  getEnclosedArea,
  getMean,
  getPolylineBounds,
  getTotalLength,
  listSegments,
  resamplePoints,
} from './polyline';
import {
  fitEllipse,
  fitRectangle,
  fitTriangle,
  snapLineEnd,
} from './shape_fitting';

// Only size tells an "l" from a line or an "O" from a circle, so a shape is larger than a letter,
// both on the page and on the screen. A finger writes larger, and a highlighter marks single words.
const MIN_SIZES = {
  stylus: {page: 60, screen: 64},
  finger: {page: 60, screen: 100},
  highlighter: {page: 30, screen: 24},
};
// In screen points.
const SAMPLE_SPACING = 6;

// As a fraction of the line's length.
const MAX_LINE_DEVIATION = 0.05;
// A zigzag or a wavy underline is longer than this, relative to the straight line.
const MAX_LINE_LENGTH_RATIO = 1.03;
// A bracket's serif or an arrowhead turns further than this from the line.
const MAX_LINE_TURN = 45 * DEGREE;

// As fractions of the shape's perimeter.
const MAX_GAP = 0.08;
const MAX_OUTLINE_DEVIATION = 0.045;
// As a fraction of the perimeter's square. A line that is drawn there and back encloses less.
const MIN_AREA = 0.008;
const MAX_AREA_ERROR = 0.2;
// The sides of a regular hexagon are on average 15° from its circle.
const MAX_MEAN_ANGLE_ERROR = 12 * DEGREE;

const OUTLINE_SEGMENT_COUNT = 64;

const CLOSED_SHAPE_FITS = {
  ellipse: fitEllipse,
  rectangle: fitRectangle,
  triangle: fitTriangle,
};

function getMinSize(tool, pointerType) {
  if (tool === 'highlighter') {
    return MIN_SIZES.highlighter;
  }
  return pointerType === 'touch' ? MIN_SIZES.finger : MIN_SIZES.stylus;
}

function isLine(points) {
  const line = createSegment(points[0], points.at(-1));
  const segments = listSegments(points);
  return (
    getTotalLength(segments) < MAX_LINE_LENGTH_RATIO * line.length &&
    segments.every(
      segment =>
        getAngleBetween(segment, line) < MAX_LINE_TURN &&
        getDistanceToSegment(segment.end, line) <
          MAX_LINE_DEVIATION * line.length,
    )
  );
}

// Removes the part of the last quarter that continues past the first point.
function removeOvershoot(points) {
  const closingPoint = findMaximum(
    points.slice(Math.floor(0.75 * points.length)),
    point => -getDistance(point, points[0]),
  );
  return points.slice(0, points.indexOf(closingPoint) + 1);
}

// Returns the largest of the fit's errors, each as a fraction of its limit.
function measureFitError(outline, segments, area) {
  const sides = listSegments(outline);
  const perimeter = getTotalLength(sides);
  const distances = [];
  const angles = [];
  for (const segment of segments) {
    const side = findMaximum(
      sides,
      other => -getDistanceToSegment(segment.start, other),
    );
    const angle = getAngleBetween(segment, side);
    distances.push(getDistanceToSegment(segment.start, side));
    angles.push(Math.min(angle, Math.PI - angle));
  }
  return Math.max(
    Math.max(...distances) / perimeter / MAX_OUTLINE_DEVIATION,
    getMean(angles) / MAX_MEAN_ANGLE_ERROR,
    Math.abs(getEnclosedArea(outline) / area - 1) / MAX_AREA_ERROR,
  );
}

function recognizeClosedShape(points) {
  const loop = removeOvershoot(points);
  const gap = getDistance(loop[0], loop.at(-1));
  const perimeter = getTotalLength(listSegments(loop)) + gap;
  const area = getEnclosedArea(loop);
  if (gap > MAX_GAP * perimeter || area < MIN_AREA * perimeter ** 2) {
    return null;
  }
  const segments = listSegments(
    resamplePoints(points, perimeter / OUTLINE_SEGMENT_COUNT),
  );
  let bestShape = null;
  let minError = 1;
  for (const [type, fitShape] of Object.entries(CLOSED_SHAPE_FITS)) {
    const {outline, snappedOutline} = fitShape(loop);
    const error = measureFitError(outline, segments, area);
    if (error < minError) {
      minError = error;
      bestShape = {type, points: snappedOutline};
    }
  }
  return bestShape;
}

// Returns the {type, points} that strokePoints resemble, or null. type is 'line', 'ellipse',
// 'rectangle' or 'triangle', and points are {x, y} in page points. scale is in screen points per page
// point.
export function recognizeShape(strokePoints, {tool, pointerType, scale}) {
  const points = resamplePoints(strokePoints, SAMPLE_SPACING / scale);
  const {w, h} = getPolylineBounds(points);
  const size = Math.max(w, h, getDistance(points[0], points.at(-1)));
  const minSize = getMinSize(tool, pointerType);
  if (size < minSize.page || size * scale < minSize.screen) {
    return null;
  }
  if (isLine(points)) {
    const [start] = strokePoints;
    return {
      type: 'line',
      points: [start, snapLineEnd(start, strokePoints.at(-1))],
    };
  }
  return recognizeClosedShape(points);
}
