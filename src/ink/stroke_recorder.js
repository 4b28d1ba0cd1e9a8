import {quantizePosition, quantizePressure} from './stroke_codec';
import {StrokeOutlineBuilder} from './stroke_outline_builder';
import {getPointRadius, NEUTRAL_PRESSURE} from './stroke_points';
import {StrokeSimplifier} from './stroke_simplification';

const MAX_ACTIVE_VERTEX_COUNT = 192;

// The stroke under the pen. Points are simplified and quantized as they arrive, in constant time
// each, so the live outline is the stored stroke's outline and nothing moves at pen-up.
export class StrokeRecorder {
  constructor({tool, color, width}) {
    this.tool = tool;
    this.color = color;
    this.width = width;
    // Closed polygons that no later point changes. With getActiveOutline they cover the stroke.
    this.finishedOutlines = [];
    this.keptValues = [];
    this.builder = new StrokeOutlineBuilder();
    this.builder.beginStroke(width);
    this.simplifier = new StrokeSimplifier(width, (x, y, pressure) =>
      this.keepPoint(
        quantizePosition(x),
        quantizePosition(y),
        quantizePressure(pressure),
      ),
    );
  }

  // x and y are in page points. The highlighter ignores pressure.
  addPoint(x, y, pressure) {
    const isHighlighter = this.tool === 'highlighter';
    this.simplifier.addPoint(x, y, isHighlighter ? NEUTRAL_PRESSURE : pressure);
  }

  keepPoint(x, y, pressure) {
    this.keptValues.push(x, y, pressure);
    this.builder.addPoint(x, y, getPointRadius(pressure, this.width));
    if (this.builder.polygon.getVertexCount() > MAX_ACTIVE_VERTEX_COUNT) {
      this.finishedOutlines.push(this.builder.detachOutline());
    }
  }

  // Returns the polygon of the stroke's newest part.
  getActiveOutline() {
    const point = this.simplifier.pendingPoint;
    if (!point) {
      return this.builder.getOutline();
    }
    return this.builder.previewOutline(
      quantizePosition(point.x),
      quantizePosition(point.y),
      getPointRadius(quantizePressure(point.pressure), this.width),
    );
  }

  // Returns the Float32Array for the stroke record: simplified, and exactly what the codec stores.
  getPoints() {
    const point = this.simplifier.pendingPoint;
    const lastValues = point
      ? [
          quantizePosition(point.x),
          quantizePosition(point.y),
          quantizePressure(point.pressure),
        ]
      : [];
    return new Float32Array(this.keptValues.concat(lastValues));
  }
}
