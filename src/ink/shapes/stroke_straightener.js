import {getDistance} from '../pointer_track';
import {snapLineEnd} from './shape_fitting';
import {recognizeShape} from './shape_recognition';

export const HOLD_DURATION_MS = 600;
// How far, in screen points, a held pointer may move.
const HOLD_SLOP = 5;
// How far it must move to turn a closed shape back into the stroke. A pen slips as it lifts.
const RESUME_SLOP = 16;
// The timer can fire while samples are still queued. Their times then show a shorter hold than this.
const MIN_SAMPLED_HOLD_MS = HOLD_DURATION_MS - 100;

// Turns one PenGesture into a line or a closed shape when its pointer is held still. options are
// recognizeShape's, and onStraighten is called when a hold has changed the gesture.
export class StrokeStraightener {
  constructor(gesture, options, onStraighten) {
    this.gesture = gesture;
    this.options = options;
    this.onStraighten = onStraighten;
    // The sample at which the pointer last came to rest.
    this.holdSample = null;
    this.holdTimer = null;
  }

  // Call it after the gesture has received pagePoint. sample is the same position in screen points.
  addSample(sample, pagePoint) {
    const {gesture, holdSample} = this;
    const {shape} = gesture;
    const distance = holdSample ? getDistance(holdSample, sample) : Infinity;
    if (!shape) {
      if (distance > HOLD_SLOP) {
        this.restartHold(sample);
      }
    } else if (
      sample.timeMs - holdSample.timeMs < MIN_SAMPLED_HOLD_MS ||
      (shape.type !== 'line' && distance > RESUME_SLOP)
    ) {
      gesture.setShape(null);
      this.restartHold(sample);
    } else if (shape.type === 'line') {
      const [start] = shape.points;
      gesture.setShape({
        ...shape,
        points: [start, snapLineEnd(start, pagePoint)],
      });
    }
  }

  restartHold(sample) {
    this.holdSample = sample;
    clearTimeout(this.holdTimer);
    this.holdTimer = setTimeout(
      () => this.straightenStroke(),
      HOLD_DURATION_MS,
    );
  }

  straightenStroke() {
    const shape = recognizeShape(this.gesture.points, this.options);
    if (shape) {
      this.gesture.setShape(shape);
      this.onStraighten();
    }
  }

  dispose() {
    clearTimeout(this.holdTimer);
  }
}
