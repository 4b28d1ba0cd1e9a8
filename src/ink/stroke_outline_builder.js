import {clampValue} from '../utils/numbers';
import {getPointRadius, POINT_STRIDE} from './stroke_points';

// Largest change of radius per unit of length.
const MAX_RADIUS_SLOPE = 0.5;
// A shorter segment has no reliable direction. In page points.
const MIN_SEGMENT_LENGTH = 0.01;
// A turn of about 90° or more is a corner.
const MAX_CORNER_COSINE = 0.01;
// Largest distance between the polygon and the curve that it approximates, in page points.
const FLATTENING_TOLERANCE = 0.05;
// Largest distance between a point and the curve that rounds it: in page points, and as a
// fraction of the radius, so that the point stays inside the ink.
const MAX_ROUNDING_OFFSET = 2;
const MAX_ROUNDING_RATIO = 0.8;
// Most edges in one half circle or one curve.
const MAX_STEP_COUNT = 48;
const MIN_HALF_CIRCLE_STEP_COUNT = 6;
// Array elements that one join and two caps can add at either end of the buffer.
const BUFFER_MARGIN = 10 * MAX_STEP_COUNT;
const LEFT = 1;
const RIGHT = -1;

const {sqrt} = Math;

// The angle between the vertices of a stroke's arcs.
function getArcStepAngle(strokeWidth) {
  const maxAngle = sqrt((16 * FLATTENING_TOLERANCE) / strokeWidth);
  const stepCount = Math.ceil(Math.PI / maxAngle);
  return (
    Math.PI / clampValue(stepCount, MIN_HALF_CIRCLE_STEP_COUNT, MAX_STEP_COUNT)
  );
}

// Builds the envelope of a circle that moves along the stroke. The inner side of a tight curve is
// traced too, loops included, which gives every covered position a non-zero winding number.
//
// Hermes interprets this code. The state is in closure variables, and the code that runs per point
// avoids objects and calls, because a class with an object per segment takes half as long again.
export function createOutlineBuilder() {
  let strokeWidth, stepCosine, stepSine;
  // The vertices are buffer[start..end). The stroke's left side grows at the end and its right
  // side at the start, so extending the stroke never moves earlier vertices.
  let capacity = 4 * BUFFER_MARGIN;
  let buffer = new Float32Array(capacity);
  let start, end;
  // The newest point.
  let tipX, tipY, tipRadius;
  // The segment that leads to the tip: its unit vector, its change of radius per unit of length,
  // its length (0 until there is a segment), and how much of it the vertices already cover.
  let inX, inY, inSlope, inLength, coveredLength;

  function beginStroke(width) {
    if (width !== strokeWidth) {
      const stepAngle = getArcStepAngle(width);
      stepCosine = Math.cos(stepAngle);
      stepSine = Math.sin(stepAngle);
      strokeWidth = width;
    }
    start = end = capacity / 2;
    tipX = tipY = inX = inY = inSlope = inLength = coveredLength = 0;
    tipRadius = -Infinity;
  }

  function growBuffer() {
    const oldBuffer = buffer;
    buffer = new Float32Array(2 * capacity);
    buffer.set(oldBuffer, capacity / 2);
    start += capacity / 2;
    end += capacity / 2;
    capacity *= 2;
  }

  // points is a flat x, y, pressure array.
  function addPoints(points) {
    const {length} = points;
    let previousPressure, radius;
    for (let index = 0; index < length; index += POINT_STRIDE) {
      const x = points[index];
      const y = points[index + 1];
      const pressure = points[index + 2];
      if (pressure !== previousPressure) {
        radius = getPointRadius(pressure, strokeWidth);
        previousPressure = pressure;
      }
      const dx = x - tipX;
      const dy = y - tipY;
      const growth = radius - tipRadius;
      const outLength = sqrt(dx * dx + dy * dy);
      // The stroke starts here if this circle contains all before it.
      if (inLength === 0 && growth >= outLength) {
        tipX = x;
        tipY = y;
        tipRadius = radius;
        continue;
      }
      if (outLength < MIN_SEGMENT_LENGTH || outLength <= -growth) {
        continue;
      }

      if (start < BUFFER_MARGIN || end > capacity - BUFFER_MARGIN) {
        growBuffer();
      }
      const outX = dx / outLength;
      const outY = dy / outLength;
      let outSlope = growth / outLength;
      if (outSlope > MAX_RADIUS_SLOPE) {
        outSlope = MAX_RADIUS_SLOPE;
      } else if (outSlope < -MAX_RADIUS_SLOPE) {
        outSlope = -MAX_RADIUS_SLOPE;
      }
      const turnCosine = inX * outX + inY * outY;
      if (inLength === 0) {
        // A quick press widens the start, or the slope limit would thin what follows it.
        if (outSlope === MAX_RADIUS_SLOPE) {
          tipRadius = radius - outSlope * outLength;
        }
        addCap(-outX, -outY, -outSlope);
      } else if (turnCosine > MAX_CORNER_COSINE) {
        addCurve(outX, outY, outSlope, outLength, turnCosine);
      } else {
        const outerSide = inX * outY > inY * outX ? LEFT : RIGHT;
        addJoin(outerSide, outX, outY, outSlope, true);
        // The inner side of a corner is under ink, so it needs no arc.
        addJoin(-outerSide, outX, outY, outSlope, false);
        coveredLength = 0;
      }
      tipX = x;
      tipY = y;
      tipRadius += outSlope * outLength;
      inX = outX;
      inY = outY;
      inSlope = outSlope;
      inLength = outLength;
    }
  }

  // Rounds the tip with a quadratic Bézier curve that reaches at most the middle of each segment,
  // and adds both its sides.
  function addCurve(outX, outY, outSlope, outLength, turnCosine) {
    // About how far the edges turn, in radians. A change of slope turns them too.
    const slopeChange = outSlope - inSlope;
    const squaredTurn = 2 - 2 * turnCosine + slopeChange * slopeChange;
    const turn = squaredTurn > 0 ? sqrt(squaredTurn) : 0;
    let maxOffset = MAX_ROUNDING_RATIO * tipRadius;
    if (maxOffset > MAX_ROUNDING_OFFSET) {
      maxOffset = MAX_ROUNDING_OFFSET;
    }
    // From a turn of 60° on, the curve tightens into a corner.
    if (turnCosine < 0.5) {
      maxOffset *= 2 * turnCosine;
    }
    const maxLength = (8 * maxOffset) / turn;
    const inReach = (inLength < maxLength ? inLength : maxLength) / 2;
    const outReach = (outLength < maxLength ? outLength : maxLength) / 2;

    const shorterReach = inReach < outReach ? inReach : outReach;
    const sagitta = ((2 * shorterReach + tipRadius * turn) * turn) / 8;
    const errorRatio = sagitta / FLATTENING_TOLERANCE;
    let stepCount = 1;
    while (stepCount * stepCount < errorRatio && stepCount < MAX_STEP_COUNT) {
      stepCount++;
    }

    // The changes of x, y and radius between the curve's three control points.
    const inDx = inX * inReach;
    const inDy = inY * inReach;
    const inGrowth = inSlope * inReach;
    const outDx = outX * outReach;
    const outDy = outY * outReach;
    const outGrowth = outSlope * outReach;
    // The previous curve may have ended where this one starts.
    const firstStep = coveredLength + inReach === inLength ? 1 : 0;
    for (let step = firstStep; step <= stepCount; step++) {
      // Steps are even in direction, and t is the curve parameter with that tangent.
      const outWeight = step * inReach;
      const t = outWeight / (outWeight + (stepCount - step) * outReach);
      const u = 1 - t;
      const tangentX = u * inDx + t * outDx;
      const tangentY = u * inDy + t * outDy;
      const growth = u * inGrowth + t * outGrowth;
      // Where the radius grows, the envelope touches the circle behind its centre.
      const squaredLength = tangentX * tangentX + tangentY * tangentY;
      const scale = (tipRadius - u * inGrowth + t * growth) / squaredLength;
      const ahead = t - scale * growth;
      const across = scale * sqrt(squaredLength - growth * growth);
      const baseX = tipX - u * inDx + ahead * tangentX;
      const baseY = tipY - u * inDy + ahead * tangentY;
      const leftX = across * tangentY;
      const leftY = -across * tangentX;
      start -= 2;
      buffer[start] = baseX - leftX;
      buffer[start + 1] = baseY - leftY;
      buffer[end] = baseX + leftX;
      buffer[end + 1] = baseY + leftY;
      end += 2;
    }
    coveredLength = outReach;
  }

  // Joins the edges of the two segments at the tip, on side LEFT or RIGHT, with an arc or a line.
  function addJoin(side, outX, outY, outSlope, isRound) {
    // The unary plus spares Hermes a type check at each use.
    const x = +tipX;
    const y = +tipY;
    const cosine = +stepCosine;
    const sine = side * stepSine;
    const inAcross = side * sqrt(1 - inSlope * inSlope);
    const outAcross = side * sqrt(1 - outSlope * outSlope);
    // From the tip to the current vertex, and the unit vector to the last one.
    let offsetX = tipRadius * (inAcross * inY - inSlope * inX);
    let offsetY = tipRadius * (-inAcross * inX - inSlope * inY);
    const lastX = outAcross * outY - outSlope * outX;
    const lastY = -outAcross * outX - outSlope * outY;
    const minProjection = isRound ? tipRadius * cosine : -Infinity;
    const indexStep = 2 * side;
    let index = side === LEFT ? +end : start - 2;
    buffer[index] = x + offsetX;
    buffer[index + 1] = y + offsetY;
    while (offsetX * lastX + offsetY * lastY < minProjection) {
      const rotatedX = offsetX * cosine - offsetY * sine;
      offsetY = offsetX * sine + offsetY * cosine;
      offsetX = rotatedX;
      index += indexStep;
      buffer[index] = x + offsetX;
      buffer[index + 1] = y + offsetY;
    }
    index += indexStep;
    buffer[index] = x + tipRadius * lastX;
    buffer[index + 1] = y + tipRadius * lastY;
    if (side === LEFT) {
      end = index + 2;
    } else {
      start = index;
    }
  }

  // Makes the given segment the one that leads to the tip, and joins it to its own reverse.
  function addCap(unitX, unitY, slope) {
    inX = unitX;
    inY = unitY;
    inSlope = slope;
    addJoin(LEFT, -unitX, -unitY, -slope, true);
  }

  // Returns the closed polygon, as a flat x, y Float32Array.
  function getOutline() {
    const openEnd = end;
    if (inLength > 0) {
      addCap(inX, inY, inSlope);
    } else if (tipRadius > 0) {
      addCap(-1, 0, 0);
      addCap(1, 0, 0);
    }
    const outline = buffer.slice(start, end);
    end = openEnd;
    return outline;
  }

  // Returns what getOutline would after addPoints(points), without adding them.
  function previewOutline(points) {
    const vertices = {capacity, buffer, start, end, coveredLength};
    const tip = {tipX, tipY, tipRadius, inX, inY, inSlope, inLength};
    addPoints(points);
    const outline = getOutline();
    ({capacity, buffer, start, end, coveredLength} = vertices);
    ({tipX, tipY, tipRadius, inX, inY, inSlope, inLength} = tip);
    return outline;
  }

  // Removes the part that later points cannot change and returns it as a closed polygon.
  function detachOutline() {
    const tip = {tipX, tipY, tipRadius, inX, inY, inSlope};
    const uncoveredLength = inLength - coveredLength;
    tipX -= inX * uncoveredLength;
    tipY -= inY * uncoveredLength;
    tipRadius -= inSlope * uncoveredLength;
    const outline = getOutline();
    start = end = capacity / 2;
    addCap(-inX, -inY, -inSlope);
    ({tipX, tipY, tipRadius, inX, inY, inSlope} = tip);
    return outline;
  }

  return {
    beginStroke,
    addPoints,
    getOutline,
    previewOutline,
    detachOutline,
    getVertexCount: () => (end - start) / 2,
  };
}
