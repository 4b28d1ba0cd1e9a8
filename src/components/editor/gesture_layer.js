import {LiveStrokeRenderer} from '../../rendering/live_stroke_renderer';
import {drawDashedPolyline, drawEraserCursor} from './outlines';

// Shows a tool's gesture on PagePainter's live layer.
export class GestureLayer {
  constructor(gesture, pixelScale) {
    this.gesture = gesture;
    this.page = gesture.page;
    this.pixelScale = pixelScale;
    this.strokeRenderer = null;
  }

  get erasedIds() {
    return this.gesture.erasedIds;
  }

  drawLayer(canvas, scale) {
    const {gesture} = this;
    if (gesture.toolName === 'eraser') {
      drawEraserCursor(canvas, gesture.point, gesture.radius, scale);
    } else if (gesture.toolName === 'lasso') {
      drawDashedPolyline(canvas, gesture.points, scale);
    } else {
      this.drawStroke(canvas);
    }
  }

  // Straightening replaces the gesture's recorder.
  drawStroke(canvas) {
    const {recorder} = this.gesture;
    if (this.strokeRenderer?.recorder !== recorder) {
      this.strokeRenderer?.dispose();
      this.strokeRenderer = new LiveStrokeRenderer(recorder, this.pixelScale);
    }
    this.strokeRenderer.drawStroke(canvas);
  }

  dispose() {
    this.strokeRenderer?.dispose();
  }
}
