import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

export const TRACK_HEIGHT = 4;

export function formatTrackPercent(seconds, durationSec) {
  return `${Math.min(seconds / durationSec, 1) * 100}%`;
}

// A band for each interval in which the student wrote, and a tick for each chip.
export const ScrubberMarks = observer(function ScrubberMarks({durationSec}) {
  const {playback} = useStore();
  const styles = useStyles();
  const {writing_intervals: intervals, chips} = playback.timeline;
  const formatPercent = timeMs =>
    formatTrackPercent(timeMs / 1000, durationSec);
  return (
    <>
      {intervals.map(({start_ms, end_ms}) => (
        <View
          key={start_ms}
          testID="writing-mark"
          style={[
            styles.writingMark,
            {
              left: formatPercent(start_ms),
              width: formatPercent(end_ms - start_ms),
            },
          ]}
        />
      ))}
      {chips
        .filter(chip => chip.payload.videoId === playback.video_id)
        .map(({page_id, id, payload}) => (
          <View
            key={page_id + id}
            testID="chip-mark"
            style={[
              styles.chipMark,
              {left: formatPercent(payload.seconds * 1000)},
            ]}
          />
        ))}
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  writingMark: {
    position: 'absolute',
    top: -3,
    height: TRACK_HEIGHT + 6,
    minWidth: 3,
    borderRadius: 2,
    opacity: 0.32,
    backgroundColor: colors.accent,
  },
  chipMark: {
    position: 'absolute',
    top: -11,
    width: 5,
    height: 5,
    borderRadius: 2.5,
    transform: [{translateX: -2.5}],
    backgroundColor: colors.timestamp,
  },
}));
