import {getItemBounds, intersectsBounds} from '../item_bounds';
import {PAGE_BOUNDS} from '../page_size';
import {getMedian, resamplePoints} from '../shapes/polyline';
import {StrokeRecorder} from '../stroke_recorder';

// In page points.
const PRESSURE_SAMPLE_SPACING = 5;

// The median over the stroke's length, so the time for which the pen is held has no effect.
function getTypicalPressure(points) {
  const samples = resamplePoints(points, PRESSURE_SAMPLE_SPACING);
  return getMedian(samples.map(sample => sample.pressure));
}

// One stroke of the pen or the highlighter. Every tool's gesture has toolName, page,
// addPoint(pagePoint, pressure) and commitGesture(editor).
export class PenGesture {
  // style is {tool, color, width}, and videoTime is {video_id, video_time_ms} at pen-down.
  constructor(page, style, videoTime) {
    this.toolName = style.tool;
    this.page = page;
    this.strokeFields = {kind: 'stroke', ...style, ...videoTime};
    // Every {x, y, pressure} so far.
    this.points = [];
    this.freehandRecorder = new StrokeRecorder(style);
    // What is shown and stored: the freehand stroke, or the shape that replaces it.
    this.recorder = this.freehandRecorder;
    this.shape = null;
    this.shapePressure = null;
  }

  addPoint({x, y}, pressure) {
    this.points.push({x, y, pressure});
    this.freehandRecorder.addPoint(x, y, pressure);
  }

  // shape is recognizeShape's, and null returns to the freehand stroke. A shape has one pressure.
  setShape(shape) {
    this.shape = shape;
    this.shapePressure ??= getTypicalPressure(this.points);
    this.recorder = shape
      ? new StrokeRecorder(this.strokeFields)
      : this.freehandRecorder;
    shape?.points.forEach(({x, y}) =>
      this.recorder.addPoint(x, y, this.shapePressure),
    );
  }

  // A shape is a second edit, so that undo restores the freehand stroke.
  commitGesture(editor) {
    const {page, strokeFields} = this;
    const points = this.recorder.getPoints();
    if (
      !intersectsBounds(getItemBounds({...strokeFields, points}), PAGE_BOUNDS)
    ) {
      return;
    }
    const stroke = editor.addStroke(page.id, {
      ...strokeFields,
      points: this.shape ? this.freehandRecorder.getPoints() : points,
    });
    if (this.shape) {
      editor.applyEdit(page.id, {
        op: 'edit',
        before: [stroke],
        after: [{...stroke, points}],
      });
    }
  }
}
