import {quantizePosition, quantizePressure} from './stroke_codec';
import {getPointRadius, POINT_STRIDE} from './stroke_points';

// How far an input point may lie beside its segment, in page points.
const POSITION_TOLERANCE = 0.089;
const RADIUS_TOLERANCE = 0.08;
// How far it may lie beyond the segment's end: as far as quantization can move that end. Together
// with POSITION_TOLERANCE, this is a distance just under 0.1.
const OVERSHOOT_TOLERANCE = 0.045;

// The ends that a segment from the origin may have, to pass within tolerance of every added point.
class Sleeve {
  constructor(tolerance) {
    this.tolerance = tolerance;
    this.clearPoints();
  }

  clearPoints() {
    this.minLength = 0;
    // The two directions that bound the cone of segments.
    this.startX = this.startY = this.endX = this.endY = 0;
  }

  allowsEnd(x, y) {
    return (
      x * x + y * y >= this.minLength * this.minLength &&
      this.startX * y >= this.startY * x &&
      this.endX * y <= this.endY * x
    );
  }

  // Intersects the cone with the tangents from the origin to the tolerance circle around (x, y).
  addPoint(x, y) {
    const distance = Math.sqrt(x * x + y * y);
    if (distance <= this.tolerance) {
      return;
    }
    const sine = this.tolerance / distance;
    const cosine = Math.sqrt(1 - sine * sine);
    const startX = x * cosine + y * sine;
    const startY = y * cosine - x * sine;
    const endX = x * cosine - y * sine;
    const endY = y * cosine + x * sine;
    if (this.startX * startY >= this.startY * startX) {
      this.startX = startX;
      this.startY = startY;
    }
    if (this.endX * endY <= this.endY * endX) {
      this.endX = endX;
      this.endY = endY;
    }
    this.minLength = Math.max(this.minLength, distance - OVERSHOOT_TOLERANCE);
  }
}

// Sleeve fitting (Zhao and Saalfeld), in constant time per point. A segment from the last kept
// point (the anchor) grows for as long as it passes every point on the way, both on the page and
// in the graph of radius over distance. Its ends are quantized and the positions that it must pass
// are not, so POSITION_TOLERANCE includes the codec's error.
export class StrokeSimplifier {
  // onKeepPoint({x, y, pressure}) is called for each kept point except the stroke's last.
  constructor(strokeWidth, onKeepPoint) {
    this.strokeWidth = strokeWidth;
    this.onKeepPoint = onKeepPoint;
    this.positionSleeve = new Sleeve(POSITION_TOLERANCE);
    this.radiusSleeve = new Sleeve(RADIUS_TOLERANCE);
    this.keptValues = [];
    this.anchor = null;
    // The newest point, if it follows the anchor: {x, y, pressure, radius}.
    this.pendingPoint = null;
  }

  addPoint(x, y, pressure) {
    const point = {
      x: quantizePosition(x),
      y: quantizePosition(y),
      pressure: quantizePressure(pressure),
      radius: getPointRadius(pressure, this.strokeWidth),
    };
    if (this.anchor === null) {
      this.keepPoint(point);
      return;
    }
    if (!this.extendSegment(point, x, y)) {
      this.keepPoint(this.pendingPoint);
      this.extendSegment(point, x, y);
    }
    this.pendingPoint = point;
  }

  keepPoint(point) {
    this.anchor = point;
    this.keptValues.push(point.x, point.y, point.pressure);
    this.positionSleeve.clearPoints();
    this.radiusSleeve.clearPoints();
    this.onKeepPoint?.(point);
  }

  // Returns false if the segment from the anchor to point would miss an earlier input point.
  extendSegment(point, inputX, inputY) {
    const {anchor, positionSleeve, radiusSleeve} = this;
    const dx = point.x - anchor.x;
    const dy = point.y - anchor.y;
    const distance = Math.sqrt(dx * dx + dy * dy);
    const growth = point.radius - anchor.radius;
    if (
      !positionSleeve.allowsEnd(dx, dy) ||
      !radiusSleeve.allowsEnd(distance, growth)
    ) {
      return false;
    }
    positionSleeve.addPoint(inputX - anchor.x, inputY - anchor.y);
    radiusSleeve.addPoint(distance, growth);
    return true;
  }

  // Returns the stroke so far as a Float32Array.
  getPoints() {
    const point = this.pendingPoint;
    const lastValues = point ? [point.x, point.y, point.pressure] : [];
    return new Float32Array(this.keptValues.concat(lastValues));
  }
}

// Returns a Float32Array of quantized points that stays within 0.1 points of every input point.
export function simplifyPoints(points, strokeWidth) {
  const simplifier = new StrokeSimplifier(strokeWidth);
  for (let index = 0; index < points.length; index += POINT_STRIDE) {
    simplifier.addPoint(points[index], points[index + 1], points[index + 2]);
  }
  return simplifier.getPoints();
}
