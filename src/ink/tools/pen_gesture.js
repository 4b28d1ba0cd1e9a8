import {getItemBounds, intersectsBounds} from '../item_bounds';
import {PAGE_BOUNDS} from '../page_size';
import {StrokeRecorder} from '../stroke_recorder';

// One stroke of the pen or the highlighter. Every tool's gesture has toolName, page,
// addPoint(pagePoint, pressure) and commitGesture(editor).
export class PenGesture {
  // style is {tool, color, width}, and videoTime is {video_id, video_time_ms} at pen-down.
  constructor(page, style, videoTime) {
    this.toolName = style.tool;
    this.page = page;
    this.strokeFields = {kind: 'stroke', ...style, ...videoTime};
    this.recorder = new StrokeRecorder(style);
  }

  addPoint({x, y}, pressure) {
    this.recorder.addPoint(x, y, pressure);
  }

  commitGesture(editor) {
    const stroke = {...this.strokeFields, points: this.recorder.getPoints()};
    if (intersectsBounds(getItemBounds(stroke), PAGE_BOUNDS)) {
      editor.addStroke(this.page.id, stroke);
    }
  }
}
