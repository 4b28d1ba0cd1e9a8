import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

// In page points.
const ACCESSIBILITY_STEPS = {
  moveUp: {dy: -20},
  moveDown: {dy: 20},
  moveLeft: {dx: -20},
  moveRight: {dx: 20},
};

// The selection for screen readers. bounds is in screen points.
export function SelectionBody({label, bounds, transformer}) {
  const {t} = useTranslation();
  const {x: left, y: top, w: width, h: height} = bounds;
  return (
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
        transformer.applyStep('move', ACCESSIBILITY_STEPS[actionName])
      }
      style={[styles.body, {left, top, width, height}]}
    />
  );
}

const styles = StyleSheet.create({
  // 'none' would also block the hover events with which TalkBack explores the screen.
  body: {position: 'absolute', pointerEvents: 'box-none'},
});
