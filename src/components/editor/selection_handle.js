import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {clampValue} from '../../utils/numbers';
import {Icon} from '../controls/icon';
import {TOUCH_TARGET} from '../theme/theme';
import {FloatingBar} from './floating_bar';
import {useSelectionPan} from './use_selection_pan';

const HANDLE_SIZE = 28;
const ACCESSIBILITY_STEPS = {
  resize: {increment: {scale: 1.1}, decrement: {scale: 1 / 1.1}},
  rotate: {increment: {rotation: 15}, decrement: {rotation: -15}},
};

// mode is 'resize' or 'rotate', and corner is in screen points.
export function SelectionHandle({
  mode,
  label,
  valueText,
  corner,
  editor,
  viewport,
}) {
  const view = viewport.camera.restingView;
  const radius = TOUCH_TARGET / 2;
  // The handle stays reachable when its corner is off screen.
  const x = clampValue(corner.x, radius, view.width - radius);
  const y = clampValue(corner.y, radius, view.height - radius);
  const origin = {x: x - radius, y: y - radius};
  const pan = useSelectionPan({mode, editor, viewport, origin});
  const steps = ACCESSIBILITY_STEPS[mode];
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={Object.keys(steps).map(name => ({name}))}
        onAccessibilityAction={({nativeEvent}) =>
          viewport.transformer.applyStep(mode, steps[nativeEvent.actionName])
        }
        style={[styles.target, {left: origin.x, top: origin.y}]}>
        <FloatingBar style={styles.handle}>
          <Icon name={mode} size={16} color="accent" />
        </FloatingBar>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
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
