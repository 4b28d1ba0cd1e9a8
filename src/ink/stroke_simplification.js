import {getPointRadius, POINT_STRIDE} from './stroke_points';

// In page points.
const POSITION_TOLERANCE = 0.1;
const RADIUS_TOLERANCE = 0.05;
const MIN_DISTANCE = 1e-6;

// Sleeve fitting (Zhao and Saalfeld), in constant time per point. Each point after the last kept
// one (the anchor) narrows the cone of directions and the range of radius slopes that a segment
// from the anchor may have. A point outside them makes its predecessor the next anchor.
export class StrokeSimplifier {
  // onKeepPoint(x, y, pressure) is called for each kept point except the stroke's last.
  constructor(strokeWidth, onKeepPoint) {
    this.strokeWidth = strokeWidth;
    this.onKeepPoint = onKeepPoint;
    this.anchor = null;
    // The newest point, if it follows the anchor: {x, y, pressure, radius}.
    this.pendingPoint = null;
  }

  addPoint(x, y, pressure) {
    const radius = getPointRadius(pressure, this.strokeWidth);
    const point = {x, y, pressure, radius};
    if (this.anchor === null) {
      this.keepPoint(point);
      return;
    }
    if (!this.extendSegment(point)) {
      this.keepPoint(this.pendingPoint);
      this.extendSegment(point);
    }
    this.pendingPoint = point;
  }

  keepPoint(point) {
    this.anchor = point;
    this.coneLength = 0;
    this.coneStartX = this.coneStartY = this.coneEndX = this.coneEndY = 0;
    this.minSlope = -Infinity;
    this.maxSlope = Infinity;
    this.onKeepPoint(point.x, point.y, point.pressure);
  }

  // Returns false if the segment from the anchor to point would miss a point between them.
  extendSegment(point) {
    const dx = point.x - this.anchor.x;
    const dy = point.y - this.anchor.y;
    const distance = Math.sqrt(dx * dx + dy * dy) || MIN_DISTANCE;
    const slope = (point.radius - this.anchor.radius) / distance;
    if (
      distance < this.coneLength ||
      slope < this.minSlope ||
      slope > this.maxSlope ||
      this.coneStartX * dy < this.coneStartY * dx ||
      this.coneEndX * dy > this.coneEndY * dx
    ) {
      return false;
    }

    const slopeTolerance = RADIUS_TOLERANCE / distance;
    this.minSlope = Math.max(this.minSlope, slope - slopeTolerance);
    this.maxSlope = Math.min(this.maxSlope, slope + slopeTolerance);
    if (distance > POSITION_TOLERANCE) {
      this.narrowCone(dx, dy, distance);
    }
    return true;
  }

  // Intersects the cone with the tangents from the anchor to the tolerance circle around (dx, dy).
  narrowCone(dx, dy, distance) {
    const sine = POSITION_TOLERANCE / distance;
    const cosine = Math.sqrt(1 - sine * sine);
    const startX = dx * cosine + dy * sine;
    const startY = dy * cosine - dx * sine;
    const endX = dx * cosine - dy * sine;
    const endY = dy * cosine + dx * sine;
    if (this.coneStartX * startY >= this.coneStartY * startX) {
      this.coneStartX = startX;
      this.coneStartY = startY;
    }
    if (this.coneEndX * endY <= this.coneEndY * endX) {
      this.coneEndX = endX;
      this.coneEndY = endY;
    }
    this.coneLength = distance;
  }
}

// Returns a Float32Array of the points needed to stay within 0.1 points of position and radius.
export function simplifyPoints(points, strokeWidth) {
  const keptValues = [];
  const simplifier = new StrokeSimplifier(strokeWidth, (x, y, pressure) =>
    keptValues.push(x, y, pressure),
  );
  for (let index = 0; index < points.length; index += POINT_STRIDE) {
    simplifier.addPoint(points[index], points[index + 1], points[index + 2]);
  }
  const lastPoint = simplifier.pendingPoint;
  if (lastPoint) {
    keptValues.push(lastPoint.x, lastPoint.y, lastPoint.pressure);
  }
  return new Float32Array(keptValues);
}
