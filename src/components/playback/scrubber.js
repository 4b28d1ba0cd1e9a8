import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {CONTROL_ROW_HEIGHT} from '../../utils/editor_layout';
import {formatTimestamp, getSeekSeconds} from '../../utils/timestamps';
import {useStore} from '../hooks/store_context';
import {useLayoutSize} from '../hooks/use_layout_size';
import {createThemedStyles} from '../theme/theme';
import {
  formatTrackPercent,
  ScrubberMarks,
  TRACK_HEIGHT,
} from './scrubber_marks';
import {TimeText} from './time_text';

export const SKIP_SECONDS = 10;
const THUMB_SIZE = 14;
const TRACK_INSET = 8;
// Two times in h:mm:ss fit side by side from this width.
const MIN_WIDTH_FOR_DURATION = 132;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

// Dragging previews the position on the page, and the video seeks once, on release.
export const Scrubber = observer(function Scrubber({style}) {
  const {t} = useTranslation();
  const {playback} = useStore();
  const styles = useStyles();
  const [{width}, handleLayout] = useLayoutSize();
  const trackPageXRef = useRef(0);
  const {duration_sec: durationSec, is_ready: isReady} = playback.player;
  const seconds = playback.displayed_seconds;
  const isEnabled = isReady && durationSec !== null;
  const percent = durationSec ? formatTrackPercent(seconds, durationSec) : 0;

  // A rotation or the end of the video can unmount the scrubber during a drag.
  useEffect(() => () => playback.scrubTo(null), [playback]);

  function getTouchSeconds({nativeEvent}) {
    const fraction =
      (nativeEvent.pageX - trackPageXRef.current) / (width - 2 * TRACK_INSET);
    return getSeekSeconds(Math.round(fraction * durationSec), durationSec);
  }

  function handleGrant(event) {
    const {pageX, locationX} = event.nativeEvent;
    trackPageXRef.current = pageX - locationX + TRACK_INSET;
    playback.scrubTo(getTouchSeconds(event));
  }

  function handleAccessibilityAction({nativeEvent: {actionName}}) {
    const direction = actionName === 'increment' ? 1 : -1;
    playback.seekTo(seconds + direction * SKIP_SECONDS);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('playback.position')}
      aria-valuetext={formatTimestamp(seconds)}
      aria-disabled={!isEnabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => isEnabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={event => playback.scrubTo(getTouchSeconds(event))}
      onResponderRelease={event => playback.seekTo(getTouchSeconds(event))}
      onResponderTerminate={() => playback.scrubTo(null)}
      style={[styles.scrubber, style]}>
      <View style={styles.track}>
        {durationSec !== null && <ScrubberMarks durationSec={durationSec} />}
        <View style={[styles.elapsed, {width: percent}]} />
        {isEnabled && <View style={[styles.thumb, {left: percent}]} />}
      </View>
      <View style={styles.times}>
        <TimeText seconds={seconds} variant="caption" />
        {durationSec !== null && width >= MIN_WIDTH_FOR_DURATION && (
          <TimeText
            seconds={durationSec}
            variant="caption"
            color="secondaryText"
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  scrubber: {
    height: CONTROL_ROW_HEIGHT,
    paddingHorizontal: TRACK_INSET,
    paddingTop: 20,
    gap: 6,
    // Makes locationX relative to this view rather than to the child under the finger.
    pointerEvents: 'box-only',
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.divider,
  },
  elapsed: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    transform: [{translateX: -THUMB_SIZE / 2}],
    backgroundColor: colors.accent,
  },
  times: {flexDirection: 'row', justifyContent: 'space-between'},
}));
