const SAMPLE_STRIDE = 4;

// How far, in screen points, a pointer may move and still be a tap.
const TOUCH_SLOP = 10;
const STYLUS_SLOP = 5;
// A touch that needs longer than this to cover its slop is resting.
const DRIFT_INTERVAL_MS = 400;
const VELOCITY_WINDOW_MS = 100;

// Converts a flat x, y, pressure, timeMs array to objects.
export function parseSamples(values) {
  const samples = [];
  for (let index = 0; index < values.length; index += SAMPLE_STRIDE) {
    samples.push({
      x: values[index],
      y: values[index + 1],
      pressure: values[index + 2],
      timeMs: values[index + 3],
    });
  }
  return samples;
}

export function getDistance(first, second) {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

// The midpoint of one or two tracks, and the distance between them.
export function measureTracks(tracks) {
  const first = tracks[0].lastSample;
  const last = tracks.at(-1).lastSample;
  return {
    center: {x: (first.x + last.x) / 2, y: (first.y + last.y) / 2},
    span: getDistance(first, last),
  };
}

// The movement of one pointer since it went down.
export class PointerTrack {
  constructor(pointerType, sample) {
    this.pointerType = pointerType;
    this.isTouch = pointerType === 'touch';
    this.slop = this.isTouch ? TOUCH_SLOP : STYLUS_SLOP;
    this.firstSample = sample;
    this.lastSample = sample;
    this.restingSample = sample;
    this.recentSamples = [sample];
    // Whether it has left its slop at any speed, and whether faster than a resting palm drifts.
    this.hasMoved = false;
    this.isDragging = false;
    this.dragStartTimeMs = Infinity;
  }

  addSample(sample) {
    this.hasMoved ||= getDistance(this.firstSample, sample) > this.slop;
    if (
      !this.isDragging &&
      getDistance(this.restingSample, sample) > this.slop
    ) {
      this.isDragging = true;
      this.dragStartTimeMs = sample.timeMs;
    }
    if (
      this.isTouch &&
      sample.timeMs - this.restingSample.timeMs > DRIFT_INTERVAL_MS
    ) {
      this.restingSample = sample;
    }
    this.lastSample = sample;
    this.recentSamples.push(sample);
    while (sample.timeMs - this.recentSamples[0].timeMs > VELOCITY_WINDOW_MS) {
      this.recentSamples.shift();
    }
  }

  getDurationMs() {
    return this.lastSample.timeMs - this.firstSample.timeMs;
  }

  // In screen points per second.
  getVelocity() {
    const [start] = this.recentSamples;
    const end = this.lastSample;
    const durationSec = (end.timeMs - start.timeMs) / 1000 || Infinity;
    return {
      x: (end.x - start.x) / durationSec,
      y: (end.y - start.y) / durationSec,
    };
  }
}
