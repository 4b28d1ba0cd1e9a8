import {
  InputStateMachine,
  LONG_PRESS_DURATION_MS,
} from '../../ink/input_state_machine';
import {findItemAtPoint} from '../../ink/intersections';
import {StrokeStraightener} from '../../ink/shapes/stroke_straightener';
import {EraserGesture} from '../../ink/tools/eraser_gesture';
import {LassoGesture} from '../../ink/tools/lasso_gesture';
import {PenGesture} from '../../ink/tools/pen_gesture';
import {toPagePoint} from '../../ink/viewport_geometry';
import {GestureLayer} from './gesture_layer';

// How far a tap may miss an item, in screen points. Ink tools get less, because a dot or a comma
// is often written right beside a chip.
const TAP_TOLERANCE = 14;
const INK_TAP_TOLERANCE = 1;
// From the first tap's end to the second tap's end, in a slow double tap.
export const DOUBLE_TAP_GUARD_MS = 600;

function isChip(item) {
  return item.kind === 'timestamp';
}

// Carries out the decisions of InputStateMachine.
export class PageInputHandler {
  constructor({editor, camera, painter, tools, playback, settings}) {
    this.editor = editor;
    this.camera = camera;
    this.painter = painter;
    this.tools = tools;
    this.playback = playback;
    this.settings = settings;
    this.stateMachine = new InputStateMachine(this);
    this.gesture = null;
    this.straightener = null;
    this.longPressTimer = null;
    this.doubleTapTimer = null;
  }

  handlePointerInput(event) {
    // The hand that drags a selection with the stylus slides over the page.
    if (this.editor.is_selection_lifted) {
      return;
    }
    if (event.phase === 'down') {
      if (event.pointerType === 'pen' || event.pointerType === 'eraser') {
        this.tools.recordStylusUse();
      }
      clearTimeout(this.longPressTimer);
      this.longPressTimer = setTimeout(
        () => this.stateMachine.handleLongPressTimeout(),
        LONG_PRESS_DURATION_MS,
      );
    }
    this.stateMachine.handlePointerInput(event);
  }

  interruptGesture() {
    clearTimeout(this.longPressTimer);
    this.stateMachine.interruptGesture();
  }

  // Call it when a tap on a control has put the page under the pointer. If that was half of a double
  // tap, the other half then neither draws nor erases.
  startDoubleTapGuard() {
    this.stopDoubleTapGuard();
    this.doubleTapTimer = setTimeout(
      () => this.stopDoubleTapGuard(),
      DOUBLE_TAP_GUARD_MS,
    );
  }

  stopDoubleTapGuard() {
    clearTimeout(this.doubleTapTimer);
    this.doubleTapTimer = null;
  }

  canDraw(pointerType) {
    return (
      !this.playback.is_review_mode &&
      (pointerType !== 'touch' || this.tools.can_finger_draw)
    );
  }

  createGesture(tool, page) {
    const {scale} = this.camera.view;
    if (tool === 'eraser') {
      return new EraserGesture(page, scale);
    }
    if (tool === 'lasso') {
      return new LassoGesture(page, scale);
    }
    const {color, width} = this.tools[tool];
    return new PenGesture(
      page,
      {tool, color, width},
      this.playback.getVideoTime(),
    );
  }

  createStraightener(pointerType) {
    const {gesture, camera, painter} = this;
    if (!(gesture instanceof PenGesture && this.settings.hold_to_straighten)) {
      return null;
    }
    const options = {
      tool: gesture.toolName,
      pointerType,
      scale: camera.view.scale,
    };
    return new StrokeStraightener(gesture, options, () =>
      painter.drawLiveLayer(),
    );
  }

  addSamples(samples) {
    const pageIndex = this.editor.pages.indexOf(this.gesture.page);
    const {view} = this.camera;
    for (const sample of samples) {
      const point = toPagePoint(view, pageIndex, sample);
      this.gesture.addPoint(point, sample.pressure);
      this.straightener?.addSample(sample);
    }
  }

  beginDrawing(pointerType, sample) {
    const tool = pointerType === 'eraser' ? 'eraser' : this.tools.active_tool;
    const page = this.editor.pages[this.camera.findPageIndex(sample.y)];
    this.camera.anchorView();
    this.gesture = this.createGesture(tool, page);
    this.straightener = this.createStraightener(pointerType);
    this.addSamples([sample]);
    this.painter.setLiveLayer(
      new GestureLayer(this.gesture, this.painter.getPixelScale()),
    );
  }

  continueDrawing(samples, hasMoved) {
    const {editor, gesture, painter} = this;
    const {erasedIds} = gesture;
    this.addSamples(samples);
    painter.drawLiveLayer();
    if (gesture.erasedIds !== erasedIds) {
      painter.requestFrame();
    }
    if (hasMoved && editor.selection) {
      editor.clearSelection();
    }
    if (hasMoved && gesture instanceof PenGesture && !editor.is_writing) {
      editor.setWriting(true);
    }
  }

  finishDrawing() {
    this.dismissFocus();
    this.stopDoubleTapGuard();
    if (this.editor.pages.includes(this.gesture.page)) {
      this.gesture.commitGesture(this.editor);
    }
    this.removeGesture();
  }

  cancelDrawing() {
    this.removeGesture();
  }

  removeGesture() {
    this.straightener?.dispose();
    this.straightener = null;
    this.gesture = null;
    this.painter.setLiveLayer(null);
    this.editor.setWriting(false);
  }

  // Ends the selection and element editing. Returns whether there was either.
  dismissFocus() {
    const {editor} = this;
    const hasFocus = Boolean(editor.selection || editor.editing_target);
    if (hasFocus) {
      editor.clearSelection();
      editor.endElementEditing();
    }
    return hasFocus;
  }

  // Returns the page at screenPoint and its topmost item there that satisfies isCandidate, or null.
  findTarget(screenPoint, tolerance, isCandidate = () => true) {
    const {view} = this.camera;
    const pageIndex = this.camera.findPageIndex(screenPoint.y);
    const page = this.editor.pages[pageIndex];
    const point = toPagePoint(view, pageIndex, screenPoint);
    const items = page.items.filter(isCandidate);
    // A direct hit wins over a higher item that is only nearby.
    const item =
      findItemAtPoint(items, point, tolerance / 4 / view.scale) ??
      findItemAtPoint(items, point, tolerance / view.scale);
    return {page, item};
  }

  findChip(point, pointerType) {
    const isStylusInk =
      this.gesture instanceof PenGesture && pointerType !== 'touch';
    return this.findTarget(
      point,
      isStylusInk ? INK_TAP_TOLERANCE : TAP_TOLERANCE,
      isChip,
    );
  }

  selectTarget({page, item}) {
    this.editor.endElementEditing();
    this.editor.selectItems(page.id, item ? [item.id] : []);
  }

  handleTap(point, pointerType) {
    const {playback} = this;
    const chip = this.findChip(point, pointerType).item;
    if (chip) {
      playback.playFromItem(chip);
    } else if (playback.is_review_mode) {
      const {item} = this.findTarget(point, TAP_TOLERANCE);
      if (item) {
        playback.playFromItem(item);
      }
    } else if (this.tools.active_tool === 'lasso' && pointerType !== 'eraser') {
      this.selectTarget(this.findTarget(point, TAP_TOLERANCE));
    } else {
      return this.dismissFocus() || this.doubleTapTimer !== null;
    }
    return true;
  }

  handleLongPress(point, pointerType) {
    const target = this.findChip(point, pointerType);
    const isUsed = Boolean(target.item) && !this.playback.is_review_mode;
    if (isUsed) {
      this.selectTarget(target);
    }
    return isUsed;
  }

  handleTwoFingerDoubleTap() {
    if (!this.playback.is_review_mode) {
      this.editor.undoEdit();
    }
  }

  moveViewport(movement) {
    this.camera.moveByGesture(movement);
  }

  releaseViewport(velocity) {
    this.camera.releaseGesture(velocity);
  }

  revertViewport() {
    this.camera.revertGesture();
  }

  stopViewport() {
    return this.camera.stopMomentum();
  }
}
