const DOUBLE_TAP_INTERVAL_MS = 400;

// Detects a double tap with two fingers.
export class TwoFingerTapDetector {
  constructor(maxTapDurationMs) {
    this.maxTapDurationMs = maxTapDurationMs;
    this.firstTapTimeMs = -Infinity;
  }

  // Call it when the first of two tracks lifts, at timeMs. Returns whether that ends a double tap.
  recordLift(tracks, timeMs) {
    const isTap = tracks.every(
      ({hasMoved, firstSample}) =>
        !hasMoved && timeMs - firstSample.timeMs < this.maxTapDurationMs,
    );
    const isSecondTap =
      isTap && timeMs - this.firstTapTimeMs < DOUBLE_TAP_INTERVAL_MS;
    this.firstTapTimeMs = isTap && !isSecondTap ? timeMs : -Infinity;
    return isSecondTap;
  }
}
