import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {LeftToRight} from '../playback/left_to_right';
import {SelectionActionBar} from './selection_action_bar';
import {SelectionBody} from './selection_body';
import {SelectionHandle} from './selection_handle';
import {getSelectionLayout} from './selection_layout';

// The handles and the action bar. PagePainter draws the outline. Pointers pass through the body and
// the handles to PageInputHandler, which can tell a palm from a finger.
export const SelectionControls = observer(function SelectionControls({
  editor,
  viewport,
}) {
  const {t} = useTranslation();
  const {camera, transformer, taps} = viewport;
  const view = camera.restingView;
  const layout = getSelectionLayout(editor, view);
  if (!layout || editor.is_selection_lifted || camera.isMoving) {
    return null;
  }
  const {w, h, rotation} = editor.selection_frame;

  return (
    <LeftToRight collapsable={false} style={styles.layer}>
      <SelectionBody
        label={t('selection.label', {count: editor.selection.items.length})}
        bounds={layout.move}
        transformer={transformer}
      />
      {layout.rotate && (
        <SelectionHandle
          mode="rotate"
          label={t('selection.rotate')}
          valueText={t('selection.angle', {degrees: Math.round(rotation)})}
          bounds={layout.rotate}
          transformer={transformer}
        />
      )}
      <SelectionHandle
        mode="resize"
        label={t('selection.resize')}
        valueText={t('selection.size', {
          width: Math.round(w),
          height: Math.round(h),
        })}
        bounds={layout.resize}
        transformer={transformer}
      />
      <SelectionActionBar
        editor={editor}
        taps={taps}
        selectionBounds={layout.move}
        view={view}
      />
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
});
