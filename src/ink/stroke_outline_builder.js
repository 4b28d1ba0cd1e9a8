import {StrokePolygon} from './stroke_polygon';

// Largest change of radius per unit of length.
const MAX_RADIUS_SLOPE = 0.5;
// A shorter segment has no reliable direction. In page points.
const MIN_SEGMENT_LENGTH = 0.01;
// A turn of about 90° or more is a corner.
const MAX_CORNER_COSINE = 0.01;

// Hermes interprets this code, so the paths that run per point avoid calls of Math.min and Math.max.
const {sqrt} = Math;

// The unit vector from a segment's centre line to its edge. sign is 1 for left and -1 for right.
function getEdgeDirection({unitX, unitY, slope}, sign) {
  const normalLength = sign * sqrt(1 - slope * slope);
  return {
    x: normalLength * unitY - slope * unitX,
    y: -normalLength * unitX - slope * unitY,
  };
}

// A point of the stroke, with the segment that leads to it. The first point's length is 0.
function createSegment(x, y, radius) {
  return {x, y, radius, length: 0, unitX: 1, unitY: 0, slope: 0};
}

// Builds the envelope of a circle that moves along the stroke. The inner side of a tight turn is
// traced too, loops included, which gives every covered position a non-zero winding number.
export class StrokeOutlineBuilder {
  constructor() {
    this.polygon = new StrokePolygon();
    // Swapped with tip at each point: allocating one object per point costs a tenth of the time.
    this.spareSegment = createSegment(0, 0, 0);
  }

  beginStroke(strokeWidth) {
    this.polygon.setStrokeWidth(strokeWidth);
    this.polygon.clearVertices();
    // The newest segment, and how much of it the polygon already covers.
    this.tip = null;
    this.coveredLength = 0;
  }

  addPoint(x, y, radius) {
    const previous = this.tip;
    if (previous === null) {
      this.tip = createSegment(x, y, radius);
      return;
    }
    const previousRadius = previous.radius;
    const dx = x - previous.x;
    const dy = y - previous.y;
    const growth = radius - previousRadius;
    const length = sqrt(dx * dx + dy * dy);
    const isFirstSegment = previous.length === 0;
    // The stroke starts again here if this circle contains the only one so far.
    if (isFirstSegment && growth >= length) {
      this.tip = createSegment(x, y, radius);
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
    const tip = this.spareSegment;
    tip.x = x;
    tip.y = y;
    tip.radius = previousRadius + slope * length;
    tip.length = length;
    tip.unitX = dx / length;
    tip.unitY = dy / length;
    tip.slope = slope;
    this.tip = tip;
    this.spareSegment = previous;

    const {polygon} = this;
    polygon.reserveCapacity();
    const turnCosine = (previous.unitX * dx + previous.unitY * dy) / length;
    if (isFirstSegment) {
      this.addCap(previous, tip, -1);
    } else if (turnCosine > MAX_CORNER_COSINE) {
      this.coveredLength = polygon.addCurve(
        previous,
        tip,
        turnCosine,
        this.coveredLength,
      );
    } else {
      this.addCorner(previous, tip);
    }
  }

  // Returns the closed polygon.
  getOutline() {
    const {polygon, tip} = this;
    const {end} = polygon;
    if (tip?.length === 0) {
      this.addCap(tip, tip, -1);
    }
    if (tip) {
      this.addCap(tip, tip, 1);
    }
    const outline = polygon.copyVertices();
    polygon.end = end;
    return outline;
  }

  // Returns what getOutline would after addPoint, without adding the point.
  previewOutline(x, y, radius) {
    const {polygon, tip, spareSegment, coveredLength} = this;
    polygon.reserveCapacity();
    const {start, end} = polygon;
    this.addPoint(x, y, radius);
    const outline = this.getOutline();
    this.tip = tip;
    this.spareSegment = spareSegment;
    this.coveredLength = coveredLength;
    polygon.start = start;
    polygon.end = end;
    return outline;
  }

  // Removes the part that later points cannot change and returns it as a closed polygon.
  detachOutline() {
    const {polygon, tip} = this;
    const distance = tip.length - this.coveredLength;
    const splitCircle = {
      x: tip.x - tip.unitX * distance,
      y: tip.y - tip.unitY * distance,
      radius: tip.radius - tip.slope * distance,
    };
    this.addCap(splitCircle, tip, 1);
    const outline = polygon.copyVertices();
    polygon.clearVertices();
    this.addCap(splitCircle, tip, -1);
    return outline;
  }

  // Closes segment with an arc of circle. sign is 1 at the segment's end and -1 at its start.
  addCap(circle, segment, sign) {
    const from = getEdgeDirection(segment, sign);
    const to = getEdgeDirection(segment, -sign);
    this.polygon.addArc('left', circle, from, to, true);
  }

  addCorner(point, next) {
    const isClockwise = point.unitX * next.unitY > point.unitY * next.unitX;
    const fromLeft = getEdgeDirection(point, 1);
    const fromRight = getEdgeDirection(point, -1);
    const toLeft = getEdgeDirection(next, 1);
    const toRight = getEdgeDirection(next, -1);
    this.polygon.addArc('left', point, fromLeft, toLeft, isClockwise);
    this.polygon.addArc('right', point, fromRight, toRight, isClockwise);
    this.coveredLength = 0;
  }
}
