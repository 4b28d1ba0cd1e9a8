import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {toPagePoint} from '../../ink/viewport_geometry';
import {useSelectionPan} from './use_selection_pan';

// In page points.
const ACCESSIBILITY_STEPS = {
  moveUp: {dy: -20},
  moveDown: {dy: 20},
  moveLeft: {dx: -20},
  moveRight: {dx: 20},
};

// The area that moves the selection. bounds is in screen points.
export function SelectionBody({label, bounds, editor, viewport, pageIndex}) {
  const {t} = useTranslation();
  const pan = useSelectionPan({mode: 'move', editor, viewport, origin: bounds});

  function handleTap({x, y}) {
    // The hand that drags a handle with the stylus can touch the selection.
    if (editor.is_selection_lifted) {
      return;
    }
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
        accessibilityActions={[
          {name: 'moveUp', label: t('selection.moveUp')},
          {name: 'moveDown', label: t('selection.moveDown')},
          {name: 'moveLeft', label: t('selection.moveLeft')},
          {name: 'moveRight', label: t('selection.moveRight')},
        ]}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          viewport.transformer.applyStep(
            'move',
            ACCESSIBILITY_STEPS[actionName],
          )
        }
        style={[styles.body, {left, top, width, height}]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  body: {position: 'absolute'},
});
