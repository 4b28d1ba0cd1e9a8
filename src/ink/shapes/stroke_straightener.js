import {getDistance} from '../pointer_track';
import {recognizeShape} from './shape_recognition';

export const HOLD_DURATION_MS = 600;
// How far, in screen points, a held pointer may move.
const HOLD_SLOP = 5;
// How far it must move to turn a shape back into the freehand stroke. A pen slips as it lifts.
const RESUME_SLOP = 10;
// The timer can fire while samples are still queued. Their times then show a shorter hold than this.
const MIN_SAMPLED_HOLD_MS = HOLD_DURATION_MS - 100;

// Turns one PenGesture into a line or a closed shape when its pointer is held still. A hold can also
// be a pause, so any later movement that does not extend a line restores the freehand stroke.
// options are recognizeShape's, and onStraighten is called when a hold has changed the gesture.
export class StrokeStraightener {
  constructor(gesture, options, onStraighten) {
    this.gesture = gesture;
    this.options = options;
    this.onStraighten = onStraighten;
    this.lastSample = null;
    // The sample at which the pointer last came to rest.
    this.holdSample = null;
    // The last sample that the shape includes.
    this.shapeSample = null;
    this.holdTimer = null;
  }

  // Call it after the gesture has received the same position. sample is in screen points.
  addSample(sample) {
    const {gesture, holdSample} = this;
    this.lastSample = sample;
    if (gesture.shape) {
      this.updateShape(sample);
    } else if (!holdSample || getDistance(holdSample, sample) > HOLD_SLOP) {
      this.restartHold();
    }
  }

  updateShape(sample) {
    if (this.gesture.shape.type === 'line') {
      this.extendLine();
    }
    if (
      sample.timeMs - this.holdSample.timeMs < MIN_SAMPLED_HOLD_MS ||
      getDistance(this.shapeSample, sample) > RESUME_SLOP
    ) {
      this.gesture.setShape(null);
      this.restartHold();
    }
  }

  extendLine() {
    const {gesture} = this;
    const shape = recognizeShape(gesture.points, this.options);
    if (
      shape?.type === 'line' &&
      getDistance(...shape.points) > getDistance(...gesture.shape.points)
    ) {
      this.applyShape(shape);
    }
  }

  applyShape(shape) {
    this.gesture.setShape(shape);
    this.shapeSample = this.lastSample;
  }

  restartHold() {
    this.holdSample = this.lastSample;
    clearTimeout(this.holdTimer);
    this.holdTimer = setTimeout(
      () => this.straightenStroke(),
      HOLD_DURATION_MS,
    );
  }

  straightenStroke() {
    const shape = recognizeShape(this.gesture.points, this.options);
    if (shape) {
      this.applyShape(shape);
      this.onStraighten();
    }
  }

  dispose() {
    clearTimeout(this.holdTimer);
  }
}
