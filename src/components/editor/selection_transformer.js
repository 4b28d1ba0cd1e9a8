import {createStepDrag} from '../../ink/selection_geometry';
import {toPagePoint} from '../../ink/viewport_geometry';
import {EdgeScroller} from './edge_scroller';
import {createSelectionDrag} from './selection_drag';

// Moves, resizes and rotates the selection, by a drag or in steps. mode is 'move', 'resize' or
// 'rotate', and a drag is {start, end} in the points of the selection's page. A pointer's position
// is in screen points.
export class SelectionTransformer {
  constructor({editor, camera, painter, services}) {
    this.editor = editor;
    this.camera = camera;
    this.painter = painter;
    this.services = services;
    // The mode and the live layer of the drag in progress.
    this.mode = null;
    this.layer = null;
    this.scroller = null;
    this.dragStart = null;
    this.pointer = null;
  }

  createLayer(mode, drag) {
    const {editor, camera, services} = this;
    const layer = createSelectionDrag(mode, {editor, camera, services});
    layer.updateDrag(drag);
    return layer;
  }

  commitLayer(layer) {
    this.editor.transformSelection(layer.getResultItems(), layer.page.id);
  }

  getPagePoint(pointer) {
    const {editor, camera} = this;
    const pageIndex = editor.getPageIndex(editor.selected_page_id);
    return toPagePoint(camera.view, pageIndex, pointer);
  }

  getDrag() {
    return {start: this.dragStart, end: this.getPagePoint(this.pointer)};
  }

  beginDrag(mode, startPointer) {
    this.mode = mode;
    this.dragStart = this.getPagePoint(startPointer);
    this.pointer = startPointer;
    this.layer = this.createLayer(mode, this.getDrag());
    this.scroller = new EdgeScroller(this.camera, startPointer, () =>
      this.updateLayer(),
    );
    this.editor.setSelectionLifted(true);
    this.painter.setLiveLayer(this.layer);
  }

  updateLayer() {
    this.layer.updateDrag(this.getDrag());
    this.painter.drawLiveLayer();
  }

  // A change of the selection removes the drag while its pointer is still down.
  continueDrag(pointer) {
    if (!this.layer) {
      return;
    }
    this.pointer = pointer;
    this.updateLayer();
    if (this.mode === 'move') {
      this.scroller.setPointer(pointer);
    }
  }

  finishDrag() {
    if (this.layer) {
      this.commitLayer(this.layer);
      this.removeDrag();
    }
  }

  // Ends the drag in progress, if any, without an edit.
  removeDrag() {
    if (this.layer) {
      this.mode = null;
      this.layer = null;
      this.scroller.stopScrolling();
      this.editor.setSelectionLifted(false);
      this.painter.setLiveLayer(null);
    }
  }

  // step is createStepDrag's.
  applyStep(mode, step) {
    const drag = createStepDrag(this.editor.selection_frame, step);
    this.commitLayer(this.createLayer(mode, drag));
    this.camera.revealSelection();
  }
}
