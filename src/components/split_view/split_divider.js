import {useRef, useState} from 'react';
import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {DIVIDER_THICKNESS} from '../../utils/editor_layout';
import {useStore} from '../hooks/store_context';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';
import {usePlayerSizeActions} from './use_player_size_actions';

const HANDLE_LENGTH = 96;
const HIT_SLOP = (TOUCH_TARGET - DIVIDER_THICKNESS) / 2;

// Dragging resizes the player, and a tap hides or shows it.
export const SplitDivider = observer(function SplitDivider({split}) {
  const {t} = useTranslation();
  const {playback, settings, workspace, split_view: splitView} = useStore();
  const styles = useStyles();
  const actions = usePlayerSizeActions(split);
  const [isPressed, setIsPressed] = useState(false);
  const dragOffset = useRef(0);
  const isSide = split.playerLayout === 'side';
  const size = playback.is_collapsed ? 0 : split.playerSize;
  // A palm that landed on the divider would resize the page under the pen and end the stroke.
  const isEnabled = !workspace.editor?.is_writing;

  // Increases as the player grows. It is absolute because the handle moves during the drag.
  function getDragPosition({absoluteX, absoluteY}) {
    if (!isSide) {
      return absoluteY;
    }
    return settings.player_side === 'left' ? absoluteX : -absoluteX;
  }

  const pan = Gesture.Pan()
    .withTestId('split-divider')
    .enabled(isEnabled)
    .runOnJS(true)
    .hitSlop(HIT_SLOP)
    .onBegin(event => {
      dragOffset.current = size - getDragPosition(event);
      setIsPressed(true);
    })
    .onUpdate(event =>
      splitView.dragDivider(split, dragOffset.current + getDragPosition(event)),
    )
    .onFinalize(() => {
      splitView.releaseDivider(split);
      setIsPressed(false);
    });
  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .runOnJS(true)
    .hitSlop(HIT_SLOP)
    .onStart(() => actions.activate.onSelect());

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={t('splitView.playerSize')}
        aria-valuemin={0}
        aria-valuemax={split.maxSize}
        aria-valuenow={size}
        accessibilityActions={Object.entries(actions).map(
          ([name, {title}]) => ({name, label: title}),
        )}
        onAccessibilityAction={event =>
          actions[event.nativeEvent.actionName].onSelect()
        }
        hitSlop={HIT_SLOP}
        style={[styles.handle, isSide ? styles.sideHandle : styles.topHandle]}>
        <View
          style={[
            styles.grip,
            isSide ? styles.sideGrip : styles.topGrip,
            (isPressed || playback.is_collapsed) && styles.activeGrip,
          ]}
        />
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles(colors => ({
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  sideHandle: {width: DIVIDER_THICKNESS, height: HANDLE_LENGTH},
  topHandle: {width: HANDLE_LENGTH, height: DIVIDER_THICKNESS},
  grip: {borderRadius: 2, backgroundColor: colors.outline},
  sideGrip: {width: 4, height: 40},
  topGrip: {width: 40, height: 4},
  activeGrip: {backgroundColor: colors.accent},
}));
