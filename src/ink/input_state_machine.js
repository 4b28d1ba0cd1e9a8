import {PalmDetector} from './palm_detector';
import {measureTracks, parseSamples, PointerTrack} from './pointer_track';
import {TwoFingerTapDetector} from './two_finger_tap_detector';

export const LONG_PRESS_DURATION_MS = 500;
// A palm's ink and scrolling are reverted within this time of its first movement. Later, the ink is
// deliberate, and the user aims at the scrolled page.
const REVERT_TIMEOUT_MS = 500;
const RESTING_DURATION_MS = 1000;
const NO_VELOCITY = {x: 0, y: 0};

// Decides between drawing, tapping, dragging, scrolling and zooming for every pointer on the page.
//
//   idle        no active pointer
//   drawing     one pointer drives the current tool
//   pressing    one or two pointers are down and have not moved yet
//   dragging    one pointer moves, resizes or rotates the selection
//   navigating  one or two pointers scroll and zoom
//
// A pointer that is not active, such as a palm, is ignored until it lifts. All points are in screen
// points. The handler has these methods:
//
//   canDraw(pointerType, point)
//   beginDrawing(pointerType, sample), continueDrawing(samples, hasMoved), finishDrawing(), cancelDrawing()
//   beginDrag(startPoint): returns whether the selection is there
//   continueDrag(point), finishDrag(), cancelDrag()
//   handleTap(point, pointerType), handleLongPress(point, pointerType): return whether they used it
//   handleTwoFingerDoubleTap()
//   moveViewport({from, to, zoomFactor}), releaseViewport(velocity)
//   revertViewport(): returns to the view from before the gesture
//   stopViewport(): ends momentum, and returns whether there was any
export class InputStateMachine {
  constructor(handler) {
    this.handler = handler;
    this.palmDetector = new PalmDetector();
    this.twoFingerTapDetector = new TwoFingerTapDetector(
      LONG_PRESS_DURATION_MS,
    );
    this.state = 'idle';
    // The active pointers by id.
    this.tracks = new Map();
    this.canTap = false;
    this.lastMeasurement = null;
    this.navigationStartTimeMs = -Infinity;
  }

  handlePointerInput(event) {
    const {pointerId, pointerType, phase} = event;
    const samples = parseSamples(event.samples);
    this.rejectPalms(event, samples.at(-1));
    if (phase === 'down') {
      this.handleDown(pointerId, new PointerTrack(pointerType, samples.at(-1)));
      return;
    }
    const track = this.tracks.get(pointerId);
    if (!track) {
      return;
    }
    if (phase === 'move') {
      this.handleMove(track, samples);
    } else if (phase === 'cancel') {
      // A cancelled stylus was still writing.
      this.endGesture({keepsDrawing: true});
    } else if (phase === 'up') {
      // A lifting stylus reports no pressure, which would shrink a dot to almost nothing.
      const {pressure} = track.lastSample;
      this.handleMove(
        track,
        samples.map(sample => ({...sample, pressure})),
      );
      this.handleUp(pointerId, track);
    }
  }

  // Call it LONG_PRESS_DURATION_MS after the latest pointer went down.
  handleLongPressTimeout() {
    const [track] = this.listTracks();
    if (
      track &&
      this.isStationary(track) &&
      this.handler.handleLongPress(track.firstSample, track.pointerType)
    ) {
      this.endGesture({keepsDrawing: false});
    }
  }

  // Ends the gesture when its pointers may never report again. A stroke in progress is kept, and
  // a resting touch leaves no dot.
  interruptGesture() {
    this.endGesture({
      keepsDrawing: this.listTracks().some(
        track => !track.isTouch || track.hasMoved,
      ),
    });
    this.palmDetector.clearTouches();
  }

  listTracks() {
    return [...this.tracks.values()];
  }

  isStationary(track) {
    return this.canTap && !track.hasMoved;
  }

  // The system cancels a touch that it takes for a palm.
  rejectPalms(event, sample) {
    this.palmDetector.recordPointer(event, sample);
    for (const [pointerId, track] of this.tracks) {
      const isCancelled =
        pointerId === event.pointerId && event.phase === 'cancel';
      const {timeMs} = sample ?? track.lastSample;
      const isDeliberateStroke =
        this.state === 'drawing' &&
        timeMs - track.dragStartTimeMs >= REVERT_TIMEOUT_MS;
      const isPalm = this.palmDetector.isPalm(pointerId) && !isDeliberateStroke;
      if (track.isTouch && (isCancelled || isPalm)) {
        this.rejectTouch(pointerId, timeMs);
      }
    }
  }

  // Discards the ink, the drag or the scrolling of an active touch.
  rejectTouch(pointerId, timeMs) {
    if (
      this.state === 'navigating' &&
      timeMs - this.navigationStartTimeMs < REVERT_TIMEOUT_MS
    ) {
      this.state = 'pressing';
      this.handler.revertViewport();
    }
    if (this.tracks.size > 1) {
      this.removeSecondFinger(pointerId);
    } else {
      this.endGesture({keepsDrawing: false});
    }
  }

  handleDown(pointerId, track) {
    if (this.tracks.has(pointerId)) {
      this.interruptGesture();
    }
    const hasActiveStylus = this.listTracks().some(other => !other.isTouch);
    if (!track.isTouch) {
      this.endGesture({keepsDrawing: hasActiveStylus});
      this.beginGesture(pointerId, track);
    } else if (!hasActiveStylus && !this.palmDetector.isPalm(pointerId)) {
      this.addFinger(pointerId, track);
    }
  }

  addFinger(pointerId, track) {
    // A touch that has long been still is the palm, and must not pinch with the new finger. This is
    // also true when no touch is down.
    const hasOnlyRestingTouches = this.listTracks().every(
      other =>
        !other.isDragging &&
        track.firstSample.timeMs - other.firstSample.timeMs >
          RESTING_DURATION_MS,
    );
    if (hasOnlyRestingTouches) {
      this.endGesture({keepsDrawing: false});
      this.beginGesture(pointerId, track);
    } else if (this.tracks.size === 1 && this.state !== 'dragging') {
      this.addSecondFinger(pointerId, track);
    }
  }

  beginGesture(pointerId, track) {
    this.canTap = !this.handler.stopViewport();
    this.tracks.set(pointerId, track);
    this.lastMeasurement = measureTracks([track]);
    if (this.handler.canDraw(track.pointerType, track.firstSample)) {
      this.state = 'drawing';
      this.handler.beginDrawing(track.pointerType, track.firstSample);
    } else {
      this.state = 'pressing';
    }
  }

  addSecondFinger(pointerId, track) {
    if (this.state === 'drawing') {
      this.handler.cancelDrawing();
      this.state = 'pressing';
    }
    this.canTap = false;
    this.tracks.set(pointerId, track);
    this.lastMeasurement = measureTracks(this.listTracks());
  }

  removeSecondFinger(pointerId) {
    this.tracks.delete(pointerId);
    this.lastMeasurement = measureTracks(this.listTracks());
  }

  handleMove(track, samples) {
    samples.forEach(sample => track.addSample(sample));
    if (this.state === 'drawing') {
      this.handler.continueDrawing(samples, track.hasMoved);
      return;
    }
    const previous = this.lastMeasurement;
    const current = measureTracks(this.listTracks());
    this.lastMeasurement = current;
    if (track.isDragging && this.state === 'pressing') {
      const isSelectionDrag =
        this.canTap && this.handler.beginDrag(track.firstSample);
      this.state = isSelectionDrag ? 'dragging' : 'navigating';
      this.navigationStartTimeMs = track.lastSample.timeMs;
    }
    if (this.state === 'dragging') {
      this.handler.continueDrag(track.lastSample);
    } else if (this.state === 'navigating') {
      this.handler.moveViewport({
        from: previous.center,
        to: current.center,
        zoomFactor:
          previous.span > 0 && current.span > 0
            ? current.span / previous.span
            : 1,
      });
    }
  }

  handleUp(pointerId, track) {
    if (this.tracks.size > 1) {
      const isDoubleTap = this.twoFingerTapDetector.recordLift(
        this.listTracks(),
        track.lastSample.timeMs,
      );
      this.removeSecondFinger(pointerId);
      if (isDoubleTap) {
        this.handler.handleTwoFingerDoubleTap();
      }
      return;
    }
    const isTap =
      this.isStationary(track) &&
      track.getDurationMs() < LONG_PRESS_DURATION_MS;
    const isTapUsed =
      isTap && this.handler.handleTap(track.firstSample, track.pointerType);
    // A finger that only rested, or only stopped the scrolling, leaves no dot.
    const isRestingTouch = track.isTouch && !track.hasMoved && !isTap;
    this.endGesture({
      keepsDrawing: !isTapUsed && !isRestingTouch,
      keepsDrag: true,
      velocity: track.getVelocity(),
    });
  }

  endGesture({keepsDrawing, keepsDrag = false, velocity = NO_VELOCITY}) {
    const {state, handler} = this;
    this.state = 'idle';
    this.tracks.clear();
    if (state === 'navigating') {
      handler.releaseViewport(velocity);
    } else if (state === 'drawing' && keepsDrawing) {
      handler.finishDrawing();
    } else if (state === 'drawing') {
      handler.cancelDrawing();
    } else if (state === 'dragging' && keepsDrag) {
      handler.finishDrag();
    } else if (state === 'dragging') {
      handler.cancelDrag();
    }
  }
}
