import {createOutlineBuilder} from './stroke_outline_builder';
import {NEUTRAL_PRESSURE} from './stroke_points';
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
    this.builder = createOutlineBuilder();
    this.builder.beginStroke(width);
    this.simplifier = new StrokeSimplifier(width, point =>
      this.extendOutline(point),
    );
  }

  // x and y are in page points. The highlighter ignores pressure.
  addPoint(x, y, pressure) {
    const isHighlighter = this.tool === 'highlighter';
    this.simplifier.addPoint(x, y, isHighlighter ? NEUTRAL_PRESSURE : pressure);
  }

  extendOutline({x, y, pressure}) {
    this.builder.addPoints([x, y, pressure]);
    if (this.builder.getVertexCount() > MAX_ACTIVE_VERTEX_COUNT) {
      this.finishedOutlines.push(this.builder.detachOutline());
    }
  }

  // Returns the polygon of the stroke's newest part.
  getActiveOutline() {
    const point = this.simplifier.pendingPoint;
    return point
      ? this.builder.previewOutline([point.x, point.y, point.pressure])
      : this.builder.getOutline();
  }

  // Returns the Float32Array for the stroke record: simplified, and exactly what the codec stores.
  getPoints() {
    return this.simplifier.getPoints();
  }
}
