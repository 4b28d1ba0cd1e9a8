import {
  getItemBounds,
  inflateBounds,
  intersectsBounds,
} from '../../ink/item_bounds';
import {getCenter} from '../../ink/item_transforms';
import {getFrameCorners, getOutlineFrame} from '../../ink/selection_geometry';
import {toScreenPoint} from '../../ink/viewport_geometry';
import {clampValue} from '../../utils/numbers';
import {TOUCH_TARGET} from '../theme/theme';

// Handles sit outside the corners, so that their targets leave a small selection draggable.
const HANDLE_OFFSET = 8;

// The selection's outline in screen points, grown to at least one touch target.
function getScreenFrame(editor, view) {
  const pageIndex = editor.getPageIndex(editor.selection.page_id);
  const frame = getOutlineFrame(editor.selection_frame, view.scale);
  const center = toScreenPoint(view, pageIndex, getCenter(frame));
  const w = Math.max(frame.w * view.scale, TOUCH_TARGET);
  const h = Math.max(frame.h * view.scale, TOUCH_TARGET);
  return {
    x: center.x - w / 2,
    y: center.y - h / 2,
    w,
    h,
    rotation: frame.rotation,
  };
}

// A handle stays reachable when its corner is off screen.
function getHandleBounds(corner, view) {
  const radius = TOUCH_TARGET / 2;
  return {
    x: clampValue(corner.x - radius, 0, view.width - TOUCH_TARGET),
    y: clampValue(corner.y - radius, 0, view.height - TOUCH_TARGET),
    w: TOUCH_TARGET,
    h: TOUCH_TARGET,
  };
}

// Returns {move, resize, rotate}: the bounds, in screen points, in which each drag mode starts.
// rotate is null for a selection with a timestamp, and the result is null without a selection in view.
export function getSelectionLayout(editor, view) {
  if (!editor.selection) {
    return null;
  }
  const frame = getScreenFrame(editor, view);
  const bounds = getItemBounds(frame);
  if (!intersectsBounds(bounds, {x: 0, y: 0, w: view.width, h: view.height})) {
    return null;
  }
  const [, , resizeCorner, rotateCorner] = getFrameCorners({
    ...frame,
    ...inflateBounds(frame, HANDLE_OFFSET),
  });
  const canRotate = editor.selection.items.every(
    item => item.kind !== 'timestamp',
  );
  return {
    move: bounds,
    resize: getHandleBounds(resizeCorner, view),
    rotate: canRotate ? getHandleBounds(rotateCorner, view) : null,
  };
}

// Returns the mode of a drag that starts at the screen point (x, y), or null.
export function findDragMode(editor, view, {x, y}) {
  const layout = getSelectionLayout(editor, view);
  return (
    ['resize', 'rotate', 'move'].find(
      mode =>
        layout?.[mode] && intersectsBounds(layout[mode], {x, y, w: 0, h: 0}),
    ) ?? null
  );
}
