import {StrokeOutlineBuilder} from './stroke_outline_builder';
import {getPointRadius, POINT_STRIDE} from './stroke_points';

// Shared, so that a page of strokes allocates one working buffer.
const builder = new StrokeOutlineBuilder();

// Returns a flat x, y polygon (Float32Array) to fill with the non-zero rule.
export function computeStrokeOutline(points, strokeWidth) {
  const {length} = points;
  builder.beginStroke(strokeWidth);
  for (let index = 0; index < length; index += POINT_STRIDE) {
    const radius = getPointRadius(points[index + 2], strokeWidth);
    builder.addPoint(points[index], points[index + 1], radius);
  }
  return builder.getOutline();
}
