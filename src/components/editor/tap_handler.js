import {findItemAtPoint} from '../../ink/intersections';
import {toPagePoint} from '../../ink/viewport_geometry';
import {findDragMode} from './selection_layout';

// How far a tap may miss an item, in screen points. A stylus with an ink tool gets less, because a
// dot or a comma is often written right beside a chip.
const TAP_TOLERANCE = 14;
const INK_TAP_TOLERANCE = 1;
// From the first tap's end to the second tap's end, in a slow double tap.
export const DOUBLE_TAP_GUARD_MS = 600;

function isChip(item) {
  return item.kind === 'timestamp';
}

// Carries out taps and long presses on the page. A point is in screen points, and isStylusInk is
// whether the pointer is a stylus with the pen or the highlighter.
export class TapHandler {
  constructor({editor, camera, tools, playback}) {
    this.editor = editor;
    this.camera = camera;
    this.tools = tools;
    this.playback = playback;
    this.doubleTapTimer = null;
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

  findChip(point, isStylusInk) {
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

  handleSelectionTap(point) {
    const {editor, camera} = this;
    if (editor.can_edit_selection) {
      const pageIndex = editor.getPageIndex(editor.selection.page_id);
      editor.editSelection(toPagePoint(camera.view, pageIndex, point));
    } else {
      // A selection that fills the screen leaves no page to tap for deselecting.
      editor.clearSelection();
    }
  }

  // Returns whether the tap was used, in which case it leaves no ink.
  handleTap(point, pointerType, isStylusInk) {
    const {editor, camera, playback} = this;
    const dragMode = findDragMode(editor, camera.view, point);
    if (dragMode === 'move') {
      this.handleSelectionTap(point);
    }
    if (dragMode) {
      return true;
    }
    const chip = this.findChip(point, isStylusInk).item;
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

  // Returns whether it selected a chip. A press on the selection can still become a drag.
  handleLongPress(point, isStylusInk) {
    const {editor, camera, playback} = this;
    const target = this.findChip(point, isStylusInk);
    const isUsed =
      Boolean(target.item) &&
      !playback.is_review_mode &&
      !findDragMode(editor, camera.view, point);
    if (isUsed) {
      this.selectTarget(target);
    }
    return isUsed;
  }
}
