// Largest distance between the polygon and the curve that it approximates, in page points.
const FLATTENING_TOLERANCE = 0.025;
// Largest distance between a point and the curve that rounds it, in page points.
const MAX_ROUNDING_OFFSET = 1.5;
// Largest change of radius per unit of length. A steeper one would show as a step.
const MAX_RADIUS_SLOPE = 0.5;
const MIN_SEGMENT_LENGTH = 0.01;
const MIN_CAP_STEPS = 6;
const MAX_CAP_STEPS = 48;
const MAX_CURVE_STEPS = 48;
// Array elements that one join and one cap can add at either end of the buffer.
const BUFFER_MARGIN = 2 * (MAX_CURVE_STEPS + 2 * MAX_CAP_STEPS);

const {ceil, min, max, sqrt} = Math;

// Builds a stroke's polygon by sweeping a diameter along the centre line. The diameter turns in
// small steps even at a corner, which gives every covered position a non-zero winding number.
// The polygon is buffer[start..end): the left side grows at the end and the right side grows
// at the start, so adding a point never moves earlier vertices.
export class StrokeOutlineBuilder {
  constructor() {
    this.buffer = new Float32Array(8 * BUFFER_MARGIN);
  }

  beginStroke(strokeWidth) {
    const maxStepAngle = sqrt((16 * FLATTENING_TOLERANCE) / strokeWidth);
    const stepCount = ceil(Math.PI / maxStepAngle);
    this.capStepCount = min(max(stepCount, MIN_CAP_STEPS), MAX_CAP_STEPS);
    this.stepCosine = Math.cos(Math.PI / this.capStepCount);
    this.stepSine = Math.sin(Math.PI / this.capStepCount);
    this.start = this.end = this.buffer.length / 2;
    // The newest point with the segment that leads to it; see addPoint.
    this.tip = null;
  }

  addPoint(x, y, radius) {
    const previous = this.tip;
    const dx = previous ? x - previous.x : 0;
    const dy = previous ? y - previous.y : 0;
    const length = sqrt(dx * dx + dy * dy);
    const growth = previous ? radius - previous.radius : 0;
    if (!previous || (previous.length === 0 && growth >= length)) {
      this.tip = {x, y, radius, length: 0, unitX: 1, unitY: 0, slope: 0};
      return;
    }
    if (length < MIN_SEGMENT_LENGTH || length <= -growth) {
      return;
    }

    let slope = growth / length;
    if (slope > MAX_RADIUS_SLOPE) {
      slope = MAX_RADIUS_SLOPE;
    } else if (slope < -MAX_RADIUS_SLOPE) {
      slope = -MAX_RADIUS_SLOPE;
    }
    const tip = {
      x,
      y,
      radius: previous.radius + slope * length,
      length,
      unitX: dx / length,
      unitY: dy / length,
      slope,
    };
    this.tip = tip;
    this.reserveCapacity();
    const turnCosine = previous.unitX * tip.unitX + previous.unitY * tip.unitY;
    if (previous.length === 0) {
      this.addCap(previous, -tip.unitX, -tip.unitY);
      this.sweptLength = 0;
    } else if (turnCosine > 0.01) {
      this.addCurve(previous, tip, turnCosine);
    } else {
      this.addCorner(previous, tip);
    }
  }

  // Returns the closed polygon as a view that is valid until the next call of any method.
  getOutline() {
    const {tip, start, end} = this;
    if (tip?.length === 0) {
      this.addCap(tip, -tip.unitX, -tip.unitY);
    }
    if (tip) {
      this.addCap(tip, tip.unitX, tip.unitY);
    }
    const outline = this.buffer.subarray(start, this.end);
    this.end = end;
    return outline;
  }

  // Returns what getOutline would after addPoint, without adding the point.
  previewOutline(x, y, radius) {
    this.reserveCapacity();
    const {tip, start, end, sweptLength} = this;
    this.addPoint(x, y, radius);
    const outline = this.getOutline();
    this.tip = tip;
    this.start = start;
    this.end = end;
    this.sweptLength = sweptLength;
    return outline;
  }

  // Removes the part that later points cannot change and returns it as a closed polygon.
  detachOutline() {
    const {tip} = this;
    const distance = tip.length - this.sweptLength;
    const splitPoint = {
      x: tip.x - tip.unitX * distance,
      y: tip.y - tip.unitY * distance,
      radius: tip.radius - tip.slope * distance,
    };
    this.addCap(splitPoint, tip.unitX, tip.unitY);
    const outline = this.buffer.slice(this.start, this.end);
    this.start = this.end = this.buffer.length / 2;
    this.addCap(splitPoint, -tip.unitX, -tip.unitY);
    return outline;
  }

  getVertexCount() {
    return (this.end - this.start) / 2;
  }

  reserveCapacity() {
    const capacity = this.buffer.length;
    if (this.start < BUFFER_MARGIN || this.end > capacity - BUFFER_MARGIN) {
      const buffer = new Float32Array(2 * capacity);
      buffer.set(this.buffer, capacity / 2);
      this.buffer = buffer;
      this.start += capacity / 2;
      this.end += capacity / 2;
    }
  }

  addDiameter(x, y, leftOffsetX, leftOffsetY) {
    const {buffer, start, end} = this;
    buffer[end] = x + leftOffsetX;
    buffer[end + 1] = y + leftOffsetY;
    buffer[start - 2] = x - leftOffsetX;
    buffer[start - 1] = y - leftOffsetY;
    this.end = end + 2;
    this.start = start - 2;
  }

  // Adds the half circle that faces (unitX, unitY).
  addCap({x, y, radius}, unitX, unitY) {
    const {buffer, capStepCount, stepCosine, stepSine} = this;
    let {end} = this;
    let offsetX = unitY * radius;
    let offsetY = -unitX * radius;
    for (let step = 0; step <= capStepCount; step++) {
      buffer[end++] = x + offsetX;
      buffer[end++] = y + offsetY;
      const rotatedX = offsetX * stepCosine - offsetY * stepSine;
      offsetY = offsetX * stepSine + offsetY * stepCosine;
      offsetX = rotatedX;
    }
    this.end = end;
  }

  // Rotates the diameter about point, from its own segment's direction to the next one's.
  addCorner(point, next) {
    const {x, y, radius} = point;
    let {unitX, unitY} = point;
    const cosine = this.stepCosine;
    const isClockwise = unitX * next.unitY > unitY * next.unitX;
    const sine = isClockwise ? this.stepSine : -this.stepSine;
    this.addDiameter(x, y, unitY * radius, -unitX * radius);
    while (unitX * next.unitX + unitY * next.unitY < cosine) {
      const rotatedX = unitX * cosine - unitY * sine;
      unitY = unitX * sine + unitY * cosine;
      unitX = rotatedX;
      this.addDiameter(x, y, unitY * radius, -unitX * radius);
    }
    this.addDiameter(x, y, next.unitY * radius, -next.unitX * radius);
    this.sweptLength = 0;
  }

  // Rounds point with a quadratic Bézier curve that reaches at most the middle of each segment.
  // The sharper the turn, the closer the curve stays to point.
  addCurve(point, next, turnCosine) {
    const {x, y, radius, unitX: inX, unitY: inY, slope: inSlope} = point;
    const {unitX: outX, unitY: outY, slope: outSlope} = next;
    // The chord between the two directions approximates the angle in radians.
    const turn = sqrt(
      (outX - inX) * (outX - inX) + (outY - inY) * (outY - inY),
    );
    const maxOffset = min(0.8 * radius, MAX_ROUNDING_OFFSET) * turnCosine;
    const maxReach = (4 * maxOffset) / turn;
    const inReach = min(point.length / 2, maxReach);
    const outReach = min(next.length / 2, maxReach);
    const sagitta = ((2 * min(inReach, outReach) + radius * turn) * turn) / 8;
    const stepCount =
      min(ceil(sqrt(sagitta / FLATTENING_TOLERANCE)), MAX_CURVE_STEPS) || 1;
    const continuesCurve = this.sweptLength + inReach === point.length;

    for (let step = continuesCurve ? 1 : 0; step <= stepCount; step++) {
      // Steps are even in direction, and t is the curve parameter with that tangent.
      const outWeight = step / stepCount;
      const inWeight = 1 - outWeight;
      const t =
        (outWeight * inReach) / (outWeight * inReach + inWeight * outReach);
      const inDistance = (1 - t) * (1 - t) * inReach;
      const outDistance = t * t * outReach;
      const tangentX = inWeight * inX + outWeight * outX;
      const tangentY = inWeight * inY + outWeight * outY;
      const scale =
        (radius - inSlope * inDistance + outSlope * outDistance) /
        sqrt(tangentX * tangentX + tangentY * tangentY);
      this.addDiameter(
        x - inX * inDistance + outX * outDistance,
        y - inY * inDistance + outY * outDistance,
        tangentY * scale,
        -tangentX * scale,
      );
    }
    this.sweptLength = outReach;
  }
}
