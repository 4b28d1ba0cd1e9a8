import {StyleSheet, View} from 'react-native';
import {Icon} from '../controls/icon';
import {FloatingBar} from './floating_bar';

const HANDLE_SIZE = 28;
const ACCESSIBILITY_STEPS = {
  resize: {increment: {scale: 1.1}, decrement: {scale: 1 / 1.1}},
  rotate: {increment: {rotation: 15}, decrement: {rotation: -15}},
};

// mode is 'resize' or 'rotate', and bounds is in screen points.
export function SelectionHandle({mode, label, valueText, bounds, transformer}) {
  const {x: left, y: top, w: width, h: height} = bounds;
  const steps = ACCESSIBILITY_STEPS[mode];
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={Object.keys(steps).map(name => ({name}))}
      onAccessibilityAction={({nativeEvent}) =>
        transformer.applyStep(mode, steps[nativeEvent.actionName])
      }
      style={[styles.target, {left, top, width, height}]}>
      <FloatingBar style={styles.handle}>
        <Icon name={mode} size={16} color="accent" />
      </FloatingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    pointerEvents: 'box-none',
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
