import {PixelRatio} from 'react-native';
import {action, computed, makeObservable, observable} from 'mobx';
import {ReduceMotion, withDecay} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getItemBounds, inflateBounds} from '../../ink/item_bounds';
import {
  clampView,
  findPageIndex,
  getFitScale,
  getPageTop,
  getScrollRanges,
  MAX_ZOOM,
  moveView,
  PAGE_PITCH,
  revealBounds,
} from '../../ink/viewport_geometry';
import {clampValue} from '../../utils/numbers';

// Pages are drawn this many screen points beyond the view.
export const OVERSCAN = 160;
// In screen points: the space around something that is scrolled into view.
export const REVEAL_MARGIN = 24;
// In screen points per second.
const MIN_MOMENTUM_SPEED = 120;
const DECELERATION = 0.9992;
// A gesture that changed the scale by more than this fraction was a zoom, and has no momentum.
const ZOOM_THRESHOLD = 0.06;

// Makes the page pitch a whole number of device pixels, so that no page's tiles are resampled.
function snapScale(scale) {
  return PixelRatio.roundToNearestPixel(scale * PAGE_PITCH) / PAGE_PITCH;
}

// The scale at 100%.
function getMinScale(width) {
  return snapScale(getFitScale(width));
}

// Scrolling and zooming. `view` (see viewport_geometry.js) is the JavaScript thread's copy of the
// shared values {left, top, scale}, which move the pages on the UI thread.
export class ViewportCamera {
  constructor(editor, sharedView, {width, height}) {
    const scale = getMinScale(width);
    this.editor = editor;
    this.sharedView = sharedView;
    this.view = clampView(
      {width, height, scale, left: 0, top: 0},
      editor.pages.length,
    );
    // The view after the latest movement ended. Layout uses it, so scrolling renders nothing.
    this.restingView = this.view;
    this.isMoving = false;
    // The top that was asked for, before clamping. Resizing returns to it.
    this.anchorTop = 0;
    this.gestureScale = scale;
    this.momentumAxes = new Set();
    makeObservable(this, {
      view: observable.ref,
      restingView: observable.ref,
      isMoving: observable,
      firstPageIndex: computed,
      lastPageIndex: computed,
      nearbyPageIds: computed,
      restingScale: computed,
      zoomPercent: computed,
      jumpToView: action,
      moveByGesture: action,
      releaseGesture: action,
      followMomentum: action,
      finishMomentum: action,
    });
  }

  get firstPageIndex() {
    return this.findPageIndex(-OVERSCAN);
  }

  get lastPageIndex() {
    return this.findPageIndex(this.view.height + OVERSCAN);
  }

  // The drawn pages and their neighbours. Only these stay in memory.
  get nearbyPageIds() {
    return this.editor.pages
      .slice(Math.max(this.firstPageIndex - 1, 0), this.lastPageIndex + 2)
      .map(page => page.id);
  }

  get restingScale() {
    return this.restingView.scale;
  }

  get zoom() {
    return this.view.scale / getMinScale(this.view.width);
  }

  get zoomPercent() {
    return Math.round(100 * this.zoom);
  }

  findPageIndex(screenY) {
    return findPageIndex(this.view, screenY, this.editor.pages.length);
  }

  clampScale(scale) {
    const minScale = getMinScale(this.view.width);
    return clampValue(scale, minScale, minScale * MAX_ZOOM);
  }

  // Writing a shared value also cancels its momentum.
  setView(view) {
    this.momentumAxes.clear();
    this.view = clampView(view, this.editor.pages.length);
    this.sharedView.left.set(this.view.left);
    this.sharedView.top.set(this.view.top);
    this.sharedView.scale.set(this.view.scale);
  }

  // changes has any of the view's properties.
  jumpToView(changes) {
    const view = {...this.view, ...changes};
    this.anchorTop = view.top;
    this.setView({...view, scale: snapScale(view.scale)});
    this.restingView = this.view;
    this.isMoving = false;
  }

  // After this, a resize keeps the current position instead of an earlier request that was clamped.
  anchorView() {
    this.anchorTop = this.view.top;
  }

  // Keeps the zoom and the content at the top edge.
  resizeView({width, height}) {
    const scale = getMinScale(width) * this.zoom;
    this.jumpToView({width, height, scale, top: this.anchorTop});
  }

  // bounds is in page points.
  revealPageBounds(pageId, bounds) {
    const {view} = this;
    const y = getPageTop(this.editor.getPageIndex(pageId)) + bounds.y;
    const margin = REVEAL_MARGIN / view.scale;
    this.jumpToView(revealBounds(view, inflateBounds({...bounds, y}, margin)));
  }

  revealSelection() {
    const {selection, selection_frame} = this.editor;
    if (selection) {
      this.revealPageBounds(selection.page_id, getItemBounds(selection_frame));
    }
  }

  zoomAtCenter(zoomFactor) {
    const {view} = this;
    const center = {x: view.width / 2, y: view.height / 2};
    this.jumpToView(
      moveView(view, center, center, this.clampScale(view.scale * zoomFactor)),
    );
  }

  moveByGesture({from, to, zoomFactor}) {
    // Unclamped, because two fingers report in turn and their distance fluctuates as they scroll.
    this.gestureScale =
      (this.isMoving ? this.gestureScale : this.view.scale) * zoomFactor;
    const isZoom =
      this.view.scale !== this.restingScale ||
      Math.abs(this.gestureScale / this.restingScale - 1) > ZOOM_THRESHOLD;
    const scale = isZoom ? this.clampScale(this.gestureScale) : this.view.scale;
    this.isMoving = true;
    this.setView(moveView(this.view, from, to, scale));
    this.anchorView();
  }

  // velocity is the pointer's {x, y} in screen points per second.
  releaseGesture(velocity) {
    if (!this.isMoving) {
      return;
    }
    const hasZoomed =
      Math.abs(this.view.scale / this.restingScale - 1) > ZOOM_THRESHOLD;
    if (hasZoomed) {
      this.jumpToView({});
      return;
    }
    this.zoomAtCenter(this.restingScale / this.view.scale);
    if (Math.hypot(velocity.x, velocity.y) >= MIN_MOMENTUM_SPEED) {
      this.isMoving = true;
      this.startMomentum('left', velocity.x);
      this.startMomentum('top', velocity.y);
    }
  }

  revertGesture() {
    this.jumpToView(this.restingView);
  }

  startMomentum(axis, pointerVelocity) {
    const finishAxis = value => this.finishMomentum(axis, value);
    const sharedValue = this.sharedView[axis];
    const config = {
      velocity: -pointerVelocity / this.view.scale,
      deceleration: DECELERATION,
      // The system's scroll views also keep their momentum under Reduce Motion.
      reduceMotion: ReduceMotion.Never,
      clamp: getScrollRanges(this.view, this.editor.pages.length)[axis],
    };
    this.momentumAxes.add(axis);
    sharedValue.set(
      withDecay(config, isFinished => {
        'worklet';
        if (isFinished) {
          scheduleOnRN(finishAxis, sharedValue.get());
        }
      }),
    );
  }

  // Receives the shared values from the UI thread.
  followMomentum({left, top}) {
    if (this.momentumAxes.size > 0) {
      this.view = {...this.view, left, top};
      this.anchorView();
    }
  }

  finishMomentum(axis, value) {
    if (!this.momentumAxes.delete(axis)) {
      return;
    }
    this.view = {...this.view, [axis]: value};
    if (this.momentumAxes.size === 0) {
      this.jumpToView({});
    }
  }

  // Returns whether there was momentum.
  stopMomentum() {
    const hasMomentum = this.momentumAxes.size > 0;
    if (hasMomentum) {
      this.jumpToView({});
    }
    return hasMomentum;
  }
}
