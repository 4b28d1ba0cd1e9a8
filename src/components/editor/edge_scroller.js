import {clampValue} from '../../utils/numbers';

// In screen points. The speed rises from 0 to MAX_SPEED over EDGE_WIDTH.
const EDGE_WIDTH = 48;
// How far a pointer must move towards an edge, so that nudging an item near it does not scroll.
const MIN_APPROACH = 20;
// In screen points per millisecond.
const MAX_SPEED = 0.7;
// A late frame does not make the page jump.
const MAX_FRAME_INTERVAL_MS = 50;

// One axis of a drag. length is the view's.
class ScrollAxis {
  constructor(position, length) {
    this.length = length;
    this.minPosition = position;
    this.maxPosition = position;
    this.speed = 0;
  }

  setPosition(position) {
    this.minPosition = Math.min(this.minPosition, position);
    this.maxPosition = Math.max(this.maxPosition, position);
    const start = Math.min(EDGE_WIDTH, this.maxPosition - MIN_APPROACH);
    const end = Math.max(
      this.length - EDGE_WIDTH,
      this.minPosition + MIN_APPROACH,
    );
    const depth = position - clampValue(position, start, end);
    const fraction = clampValue(depth / EDGE_WIDTH, -1, 1);
    this.speed = MAX_SPEED * fraction * Math.abs(fraction);
  }
}

// Scrolls the camera while one drag's pointer is at an edge of the view, and calls onScroll after
// each step. Points are in screen points.
export class EdgeScroller {
  constructor(camera, startPoint, onScroll) {
    this.camera = camera;
    this.onScroll = onScroll;
    this.xAxis = new ScrollAxis(startPoint.x, camera.view.width);
    this.yAxis = new ScrollAxis(startPoint.y, camera.view.height);
    this.frameRequestId = null;
  }

  setPointer({x, y}) {
    this.xAxis.setPosition(x);
    this.yAxis.setPosition(y);
    this.requestFrame();
  }

  requestFrame(previousTimeMs) {
    if (this.xAxis.speed === 0 && this.yAxis.speed === 0) {
      return;
    }
    this.frameRequestId ??= requestAnimationFrame(timeMs => {
      this.frameRequestId = null;
      this.requestFrame(timeMs);
      this.scrollCamera(
        Math.min(timeMs - (previousTimeMs ?? timeMs), MAX_FRAME_INTERVAL_MS),
      );
    });
  }

  scrollCamera(durationMs) {
    this.camera.moveByGesture({
      from: {
        x: this.xAxis.speed * durationMs,
        y: this.yAxis.speed * durationMs,
      },
      to: {x: 0, y: 0},
      zoomFactor: 1,
    });
    this.onScroll();
  }

  stopScrolling() {
    cancelAnimationFrame(this.frameRequestId);
    this.camera.releaseGesture({x: 0, y: 0});
  }
}
