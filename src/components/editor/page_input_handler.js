import {
  InputStateMachine,
  LONG_PRESS_DURATION_MS,
} from '../../ink/input_state_machine';
import {StrokeStraightener} from '../../ink/shapes/stroke_straightener';
import {EraserGesture} from '../../ink/tools/eraser_gesture';
import {LassoGesture} from '../../ink/tools/lasso_gesture';
import {PenGesture} from '../../ink/tools/pen_gesture';
import {toPagePoint} from '../../ink/viewport_geometry';
import {GestureLayer} from './gesture_layer';
import {findDragMode} from './selection_layout';

// Carries out the decisions of InputStateMachine.
export class PageInputHandler {
  constructor({
    editor,
    camera,
    painter,
    transformer,
    taps,
    tools,
    playback,
    settings,
  }) {
    this.editor = editor;
    this.camera = camera;
    this.painter = painter;
    this.transformer = transformer;
    this.taps = taps;
    this.tools = tools;
    this.playback = playback;
    this.settings = settings;
    this.stateMachine = new InputStateMachine(this);
    this.gesture = null;
    this.straightener = null;
    this.longPressTimer = null;
  }

  handlePointerInput(event) {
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
    if (event.phase === 'up') {
      this.taps.stopDoubleTapGuard();
    }
  }

  interruptGesture() {
    clearTimeout(this.longPressTimer);
    this.stateMachine.interruptGesture();
  }

  canDraw(pointerType, point) {
    return (
      !this.playback.is_review_mode &&
      (pointerType !== 'touch' || this.tools.can_finger_draw) &&
      !findDragMode(this.editor, this.camera.view, point)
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
      this.gesture.addPoint(
        toPagePoint(view, pageIndex, sample),
        sample.pressure,
      );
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
    this.taps.dismissFocus();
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

  beginDrag(startPoint) {
    const mode = findDragMode(this.editor, this.camera.view, startPoint);
    if (mode) {
      this.transformer.beginDrag(mode, startPoint);
    }
    return mode !== null;
  }

  continueDrag(point) {
    this.transformer.continueDrag(point);
  }

  finishDrag() {
    this.transformer.finishDrag();
  }

  cancelDrag() {
    this.transformer.removeDrag();
  }

  isStylusInk(pointerType) {
    return this.gesture instanceof PenGesture && pointerType !== 'touch';
  }

  handleTap(point, pointerType) {
    return this.taps.handleTap(
      point,
      pointerType,
      this.isStylusInk(pointerType),
    );
  }

  handleLongPress(point, pointerType) {
    return this.taps.handleLongPress(point, this.isStylusInk(pointerType));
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
