import {getDistance} from './pointer_track';

// Lengths are in screen points. An iPad reports a radius of up to about 65 for a flat finger, and
// over 100 for the side of a hand.
const MAX_FINGER_RADIUS = 70;
// The contacts of one hand, such as its heel and its little finger, are within this distance.
const HAND_RADIUS = 200;
const MAX_PALM_OFFSET = 500;
const DEFAULT_PALM_OFFSET = {x: 0, y: 250};
// A touch that lands this soon after a stylus sample is the palm.
const STYLUS_GUARD_MS = 250;
// A hovering stylus reports continuously, and no event ends the hover.
const HOVER_TIMEOUT_MS = 150;

// Classifies touches as palms by their size, their timing and their position relative to the stylus
// and to other palms. A palm stays one until it lifts.
export class PalmDetector {
  constructor() {
    // {firstSample, lastSample, contactRadius, isPalm} by pointer id, for every touch that is down.
    this.touches = new Map();
    this.stylusTimeMs = -Infinity;
    this.hoverSample = null;
    // Some Android touchscreens without stylus support report one radius for every contact.
    this.isRadiusMeasured = false;
    this.firstRadius = null;
    // From the stylus's tip to the palm during the latest stroke, so it suits either hand.
    this.palmOffset = DEFAULT_PALM_OFFSET;
  }

  isPalm(pointerId) {
    return this.touches.get(pointerId)?.isPalm ?? false;
  }

  // sample is the event's last. Only a cancellation can lack one.
  recordPointer(event, sample) {
    this.isRadiusMeasured ||= event.pointerType === 'pen';
    if (event.phase === 'hover') {
      this.hoverSample = sample;
      this.classifyByPosition(sample.timeMs);
    } else if (event.pointerType === 'touch') {
      this.recordTouch(event, sample);
    } else if (sample) {
      this.recordStylus(event.phase, sample);
    }
  }

  clearTouches() {
    this.touches.clear();
  }

  recordTouch({pointerId, phase, contactRadius}, sample) {
    if (phase === 'down') {
      this.touches.set(pointerId, {
        firstSample: sample,
        isPalm: sample.timeMs - this.stylusTimeMs < STYLUS_GUARD_MS,
      });
    } else if (phase !== 'move') {
      this.touches.delete(pointerId);
    }
    const touch = this.touches.get(pointerId);
    if (touch) {
      touch.lastSample = sample;
      touch.contactRadius = contactRadius;
      this.firstRadius ??= contactRadius;
      this.isRadiusMeasured ||= contactRadius !== this.firstRadius;
      this.classifyBySize();
      this.classifyByPosition(sample.timeMs);
    }
  }

  recordStylus(phase, sample) {
    this.stylusTimeMs = sample.timeMs;
    for (const touch of this.touches.values()) {
      const {x, y} = touch.lastSample;
      const isNear = getDistance(sample, {x, y}) < MAX_PALM_OFFSET;
      touch.isPalm ||= isNear;
      // At pen-down, the other hand's finger may not have lifted yet.
      if (isNear && phase === 'up') {
        this.palmOffset = {x: x - sample.x, y: y - sample.y};
      }
    }
  }

  classifyBySize() {
    for (const touch of this.touches.values()) {
      touch.isPalm ||=
        this.isRadiusMeasured && touch.contactRadius > MAX_FINGER_RADIUS;
    }
  }

  // The palms that are down, and the point at which a hovering stylus's palm is expected.
  listPalmPoints(timeMs) {
    const {hoverSample, palmOffset} = this;
    const points = [...this.touches.values()]
      .filter(touch => touch.isPalm)
      .map(touch => touch.lastSample);
    if (hoverSample && timeMs - hoverSample.timeMs < HOVER_TIMEOUT_MS) {
      points.push({
        x: hoverSample.x + palmOffset.x,
        y: hoverSample.y + palmOffset.y,
      });
    }
    return points;
  }

  // A touch is part of the hand if it landed beside the palm and is still there. So a finger can
  // scroll past the palm, and the palm can slide over the start of a finger's stroke.
  classifyByPosition(timeMs) {
    const palmPoints = this.listPalmPoints(timeMs);
    for (const touch of this.touches.values()) {
      touch.isPalm ||= palmPoints.some(
        point =>
          getDistance(point, touch.firstSample) < HAND_RADIUS &&
          getDistance(point, touch.lastSample) < HAND_RADIUS,
      );
    }
  }
}
