import {createStepDrag} from '../../ink/selection_geometry';
import {createSelectionDrag} from './selection_drag';

// Moves, resizes and rotates the selection, by a drag or in steps. mode is 'move', 'resize' or
// 'rotate', and a drag is {start, end} in the points of the selection's page.
export class SelectionTransformer {
  constructor({editor, camera, painter, services}) {
    this.editor = editor;
    this.camera = camera;
    this.painter = painter;
    this.services = services;
    // The mode and the live layer of the drag in progress.
    this.mode = null;
    this.layer = null;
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

  beginDrag(mode, drag) {
    this.mode = mode;
    this.layer = this.createLayer(mode, drag);
    this.editor.setSelectionLifted(true);
    this.painter.setLiveLayer(this.layer);
  }

  continueDrag(drag) {
    this.layer.updateDrag(drag);
    this.painter.drawLiveLayer();
  }

  finishDrag(drag) {
    this.layer.updateDrag(drag);
    this.commitLayer(this.layer);
    this.removeDrag();
  }

  // Ends the drag in progress, if any, without an edit.
  removeDrag() {
    if (this.layer) {
      this.mode = null;
      this.layer = null;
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
