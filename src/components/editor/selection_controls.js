import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {
  getItemBounds,
  inflateBounds,
  intersectsBounds,
} from '../../ink/item_bounds';
import {getCenter} from '../../ink/item_transforms';
import {getFrameCorners, getOutlineFrame} from '../../ink/selection_geometry';
import {toScreenPoint} from '../../ink/viewport_geometry';
import {LeftToRight} from '../playback/left_to_right';
import {TOUCH_TARGET} from '../theme/theme';
import {SelectionActionBar} from './selection_action_bar';
import {SelectionBody} from './selection_body';
import {SelectionHandle} from './selection_handle';

// Handles sit outside the corners, so that their targets leave a small selection draggable.
const HANDLE_OFFSET = 8;

// The selection's outline in screen points, grown to at least one touch target.
function getScreenFrame(editor, view, pageIndex) {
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

// The drag area, the handles and the action bar. PagePainter draws the outline.
export const SelectionControls = observer(function SelectionControls({
  editor,
  viewport,
}) {
  const {t} = useTranslation();
  const {selection} = editor;
  const {camera} = viewport;
  // A drag can scroll, and unmounting its view would cancel it.
  const isDragging = editor.is_selection_lifted;
  if (!selection || (!isDragging && camera.isMoving)) {
    return null;
  }
  const view = camera.restingView;
  const pageIndex = editor.getPageIndex(selection.page_id);
  const frame = getScreenFrame(editor, view, pageIndex);
  const bounds = getItemBounds(frame);
  const viewBounds = {x: 0, y: 0, w: view.width, h: view.height};
  if (!isDragging && !intersectsBounds(bounds, viewBounds)) {
    return null;
  }
  const [, , resizeCorner, rotateCorner] = getFrameCorners({
    ...frame,
    ...inflateBounds(frame, HANDLE_OFFSET),
  });
  const canRotate = selection.items.every(item => item.kind !== 'timestamp');
  const {w, h, rotation} = editor.selection_frame;
  const sharedProps = {editor, viewport};

  return (
    <LeftToRight
      collapsable={false}
      style={[styles.layer, isDragging && styles.hidden]}>
      <SelectionBody
        label={t('selection.label', {count: selection.items.length})}
        bounds={bounds}
        pageIndex={pageIndex}
        {...sharedProps}
      />
      {canRotate && (
        <SelectionHandle
          mode="rotate"
          label={t('selection.rotate')}
          valueText={t('selection.angle', {degrees: Math.round(rotation)})}
          corner={rotateCorner}
          {...sharedProps}
        />
      )}
      <SelectionHandle
        mode="resize"
        label={t('selection.resize')}
        valueText={t('selection.size', {
          width: Math.round(w),
          height: Math.round(h),
        })}
        corner={resizeCorner}
        {...sharedProps}
      />
      {/* On Android, a transparent button still takes the dragging hand's touches. */}
      {!isDragging && (
        <SelectionActionBar
          editor={editor}
          selectionBounds={bounds}
          view={view}
        />
      )}
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  hidden: {opacity: 0},
});
