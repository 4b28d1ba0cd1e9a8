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

// Hermes interprets this code, so addCurve, which runs per point, calls no function but this one.
const {sqrt} = Math;

// The vertices of a stroke's outline, in buffer[start..end). The stroke's left side grows at the
// end and its right side at the start, so extending the stroke never moves earlier vertices.
export class StrokePolygon {
  constructor() {
    this.capacity = 4 * BUFFER_MARGIN;
    this.buffer = new Float32Array(this.capacity);
  }

  // Chooses the angle between the vertices of arcs.
  setStrokeWidth(strokeWidth) {
    if (strokeWidth === this.strokeWidth) {
      return;
    }
    this.strokeWidth = strokeWidth;
    const maxStepAngle = Math.sqrt((16 * FLATTENING_TOLERANCE) / strokeWidth);
    const stepCount = Math.min(
      Math.max(Math.ceil(Math.PI / maxStepAngle), MIN_HALF_CIRCLE_STEP_COUNT),
      MAX_STEP_COUNT,
    );
    this.stepCosine = Math.cos(Math.PI / stepCount);
    this.stepSine = Math.sin(Math.PI / stepCount);
  }

  clearVertices() {
    this.start = this.end = this.capacity / 2;
  }

  getVertexCount() {
    return (this.end - this.start) / 2;
  }

  // Returns a flat x, y Float32Array.
  copyVertices() {
    return this.buffer.slice(this.start, this.end);
  }

  reserveCapacity() {
    const {capacity} = this;
    if (this.start < BUFFER_MARGIN || this.end > capacity - BUFFER_MARGIN) {
      const buffer = new Float32Array(2 * capacity);
      buffer.set(this.buffer, capacity / 2);
      this.buffer = buffer;
      this.capacity = buffer.length;
      this.start += capacity / 2;
      this.end += capacity / 2;
    }
  }

  // Rounds point with a quadratic Bézier curve that reaches at most the middle of each segment, and
  // adds both its sides. The polygon covers coveredLength of the segment that leads to point.
  // Returns the length that it now covers of the next one.
  addCurve(point, next, turnCosine, coveredLength) {
    const {x, y, radius, unitX: inX, unitY: inY, slope: inSlope} = point;
    const {unitX: outX, unitY: outY, slope: outSlope} = next;
    const inLength = point.length;
    const outLength = next.length;

    // The chord between the two directions approximates the angle in radians.
    const turn = turnCosine < 1 ? sqrt(2 - 2 * turnCosine) : 0;
    let maxOffset = MAX_ROUNDING_RATIO * radius;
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
    const sagitta = ((2 * shorterReach + radius * turn) * turn) / 8;
    let stepCount = 1;
    while (
      sagitta > stepCount * stepCount * FLATTENING_TOLERANCE &&
      stepCount < MAX_STEP_COUNT
    ) {
      stepCount++;
    }

    const {buffer} = this;
    let {start, end} = this;
    // The previous curve may have ended where this one starts.
    const firstStep = coveredLength + inReach === inLength ? 1 : 0;
    for (let step = firstStep; step < stepCount; step++) {
      // Steps are even in direction, and t is the curve parameter with that tangent.
      const outWeight = step / stepCount;
      const inWeight = 1 - outWeight;
      const weightedReach = outWeight * inReach;
      const t = weightedReach / (weightedReach + inWeight * outReach);
      const inDistance = (1 - t) * (1 - t) * inReach;
      const outDistance = t * t * outReach;
      const tangentX = inWeight * inX + outWeight * outX;
      const tangentY = inWeight * inY + outWeight * outY;
      const slope = inWeight * inSlope + outWeight * outSlope;
      // Where the radius grows, the envelope touches the circle behind its centre.
      const squaredLength = tangentX * tangentX + tangentY * tangentY;
      const scale =
        (radius - inSlope * inDistance + outSlope * outDistance) /
        squaredLength;
      const behind = scale * slope;
      const across = scale * sqrt(squaredLength - slope * slope);
      const baseX =
        x - inX * inDistance + outX * outDistance - behind * tangentX;
      const baseY =
        y - inY * inDistance + outY * outDistance - behind * tangentY;
      buffer[end++] = baseX + across * tangentY;
      buffer[end++] = baseY - across * tangentX;
      buffer[--start] = baseY + across * tangentX;
      buffer[--start] = baseX - across * tangentY;
    }

    // The last step lies on the next segment, which takes a third of the arithmetic.
    const endRadius = radius + outSlope * outReach;
    const ahead = outReach - endRadius * outSlope;
    const across = endRadius * sqrt(1 - outSlope * outSlope);
    const baseX = x + outX * ahead;
    const baseY = y + outY * ahead;
    buffer[end++] = baseX + across * outY;
    buffer[end++] = baseY - across * outX;
    buffer[--start] = baseY + across * outX;
    buffer[--start] = baseX - across * outY;
    this.start = start;
    this.end = end;
    return outReach;
  }

  // Adds to side ('left' or 'right') the arc of a circle between two unit vectors {x, y}.
  addArc(side, {x, y, radius}, from, to, isClockwise) {
    const {buffer, stepCosine} = this;
    const stepSine = isClockwise ? this.stepSine : -this.stepSine;
    const indexStep = side === 'left' ? 2 : -2;
    const {x: toX, y: toY} = to;
    let {x: unitX, y: unitY} = from;
    let index = side === 'left' ? this.end : this.start - 2;
    buffer[index] = x + radius * unitX;
    buffer[index + 1] = y + radius * unitY;
    while (unitX * toX + unitY * toY < stepCosine) {
      const rotatedX = unitX * stepCosine - unitY * stepSine;
      unitY = unitX * stepSine + unitY * stepCosine;
      unitX = rotatedX;
      index += indexStep;
      buffer[index] = x + radius * unitX;
      buffer[index + 1] = y + radius * unitY;
    }
    index += indexStep;
    buffer[index] = x + radius * toX;
    buffer[index + 1] = y + radius * toY;
    if (side === 'left') {
      this.end = index + 2;
    } else {
      this.start = index;
    }
  }
}
