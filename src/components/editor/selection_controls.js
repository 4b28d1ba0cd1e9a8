import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  getItemBounds,
  inflateBounds,
  intersectsBounds,
} from '../../ink/item_bounds';
import {clampValue, getCenter} from '../../ink/item_transforms';
import {getFrameCorners, getOutlineFrame} from '../../ink/selection_geometry';
import {toPagePoint, toScreenPoint} from '../../ink/viewport_geometry';
import {Icon} from '../controls/icon';
import {LeftToRight} from '../playback/left_to_right';
import {TOUCH_TARGET} from '../theme/theme';
import {FloatingBar} from './floating_bar';
import {SelectionActionBar} from './selection_action_bar';
import {useSelectionPan} from './use_selection_pan';

// Handles sit outside the corners, so that their targets leave a small selection draggable.
const HANDLE_OFFSET = 8;
const HANDLE_SIZE = 28;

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

function SelectionHandle({mode, label, corner, editor, viewport, pageIndex}) {
  const view = viewport.camera.restingView;
  const radius = TOUCH_TARGET / 2;
  // The handle stays reachable when its corner is off screen.
  const x = clampValue(corner.x, radius, view.width - radius);
  const y = clampValue(corner.y, radius, view.height - radius);
  const start = toPagePoint(view, pageIndex, {x, y});
  const pan = useSelectionPan({mode, editor, viewport, start});
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.handleTarget, {left: x - radius, top: y - radius}]}>
        <FloatingBar style={styles.handle}>
          <Icon name={mode} size={16} color="accent" />
        </FloatingBar>
      </View>
    </GestureDetector>
  );
}

function SelectionBody({label, bounds, editor, viewport, pageIndex}) {
  const pan = useSelectionPan({
    mode: 'move',
    editor,
    viewport,
    start: {x: 0, y: 0},
  });

  function handleTap({x, y}) {
    // A selection that fills the screen leaves no page to tap for deselecting.
    if (!editor.can_edit_selection) {
      editor.clearSelection();
      return;
    }
    const screenPoint = {x: bounds.x + x, y: bounds.y + y};
    editor.editSelection(
      toPagePoint(viewport.camera.view, pageIndex, screenPoint),
    );
  }

  const tap = Gesture.Tap()
    .withTestId('selection-tap')
    .runOnJS(true)
    .onStart(handleTap);
  const {x: left, y: top, w: width, h: height} = bounds;
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.body, {left, top, width, height}]}
      />
    </GestureDetector>
  );
}

// The drag area, the handles and the action bar. PagePainter draws the outline.
export const SelectionControls = observer(function SelectionControls({
  editor,
  viewport,
}) {
  const {t} = useTranslation();
  const {selection} = editor;
  const {camera} = viewport;
  if (!selection || camera.isMoving) {
    return null;
  }
  const view = camera.restingView;
  const pageIndex = editor.getPageIndex(selection.page_id);
  const frame = getScreenFrame(editor, view, pageIndex);
  const bounds = getItemBounds(frame);
  if (!intersectsBounds(bounds, {x: 0, y: 0, w: view.width, h: view.height})) {
    return null;
  }
  const [, , resizeCorner, rotateCorner] = getFrameCorners({
    ...frame,
    ...inflateBounds(frame, HANDLE_OFFSET),
  });
  const canRotate = selection.items.every(item => item.kind !== 'timestamp');
  const sharedProps = {editor, viewport, pageIndex};

  return (
    <LeftToRight
      collapsable={false}
      style={[styles.layer, editor.is_selection_lifted && styles.hidden]}>
      <SelectionBody
        label={t('selection.label', {count: selection.items.length})}
        bounds={bounds}
        {...sharedProps}
      />
      {canRotate && (
        <SelectionHandle
          mode="rotate"
          label={t('selection.rotate')}
          corner={rotateCorner}
          {...sharedProps}
        />
      )}
      <SelectionHandle
        mode="resize"
        label={t('selection.resize')}
        corner={resizeCorner}
        {...sharedProps}
      />
      <SelectionActionBar
        editor={editor}
        selectionBounds={bounds}
        view={view}
      />
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  hidden: {opacity: 0},
  body: {position: 'absolute'},
  handleTarget: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    justifyContent: 'center',
  },
});
