import {createOutlineBuilder} from './stroke_outline_builder';

// Shared, so that a page of strokes allocates one working buffer.
const builder = createOutlineBuilder();

// Returns a flat x, y polygon (Float32Array) to fill with the non-zero rule.
export function computeStrokeOutline(points, strokeWidth) {
  builder.beginStroke(strokeWidth);
  builder.addPoints(points);
  return builder.getOutline();
}
