import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';
import {NoteTimestamps} from '../timestamps/note_timestamps';
import {NextLecture} from './next_lecture';
import {OtherLectureBar} from './other_lecture_bar';
import {
  CONTROL_ROW_HEIGHT,
  PlayButton,
  PlayerControls,
} from './player_controls';
import {PlayerFailure} from './player_failure';
import {VideoView} from './video_view';

// YouTube's minimum width and height.
const MIN_PLAYER_SIZE = 200;
const VIDEO_ASPECT_RATIO = 16 / 9;
const MIN_LIST_HEIGHT = 240;

// The height of the pane in the top layout.
export function getPlayerPaneHeight(playerHeight) {
  return playerHeight + CONTROL_ROW_HEIGHT;
}

function computePaneLayout(layout, width, height) {
  if (layout === 'top') {
    return {playerHeight: height - CONTROL_ROW_HEIGHT};
  }
  const availableHeight = height - 2 * CONTROL_ROW_HEIGHT;
  const playerHeight = Math.max(
    MIN_PLAYER_SIZE,
    Math.min(Math.round(width / VIDEO_ASPECT_RATIO), availableHeight),
  );
  return {
    playerHeight,
    isStacked: availableHeight >= playerHeight,
    hasList: width > 0 && availableHeight >= playerHeight + MIN_LIST_HEIGHT,
  };
}

// There is no room for a second bar, so the way back or onward replaces the controls.
const CompactControls = observer(function CompactControls({isStacked}) {
  const {playback} = useStore();
  const styles = useStyles();
  if (playback.is_other_lecture) {
    return <OtherLectureBar hasPlayButton />;
  }
  if (playback.player.has_ended && playback.next_video) {
    return (
      <View style={styles.endBar}>
        <PlayButton />
        <NextLecture style={styles.endBarLecture} />
      </View>
    );
  }
  return <PlayerControls isStacked={isStacked} hasListButton />;
});

const ControlsWithList = observer(function ControlsWithList() {
  const {t} = useTranslation();
  const {playback} = useStore();
  const styles = useStyles();
  return (
    <>
      {playback.is_other_lecture && <OtherLectureBar />}
      <PlayerControls isStacked />
      <View style={[styles.section, styles.list]}>
        <AppText role="heading" variant="heading" style={styles.listTitle}>
          {t('timestamps.title')}
        </AppText>
        <NoteTimestamps />
      </View>
      <NextLecture style={[styles.section, styles.nextLecture]} />
    </>
  );
});

// The video with its controls and, where there is room, the note's timestamps. The video keeps its
// position in the tree in every layout, so rotating or collapsing does not reload it.
export const PlayerPane = observer(function PlayerPane({
  layout,
  width,
  height,
}) {
  const {playback} = useStore();
  const styles = useStyles();
  const {player} = playback;
  const {playerHeight, isStacked, hasList} = computePaneLayout(
    layout,
    width,
    height,
  );

  if (!playback.video_id) {
    return null;
  }
  return (
    <View aria-hidden={width === 0} style={[styles.pane, {width, height}]}>
      <View
        aria-hidden={playback.is_collapsed}
        collapsable={false}
        style={[styles.videoFrame, {height: playerHeight}]}>
        {player.failure ? (
          <PlayerFailure failure={player.failure} />
        ) : (
          <VideoView
            key={player.load_count}
            width={Math.max(width, MIN_PLAYER_SIZE)}
            height={Math.max(playerHeight, MIN_PLAYER_SIZE)}
          />
        )}
      </View>
      {hasList ? (
        <ControlsWithList />
      ) : (
        <CompactControls isStacked={isStacked} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  pane: {overflow: 'hidden', backgroundColor: colors.background},
  videoFrame: {overflow: 'hidden', backgroundColor: colors.media},
  endBar: {paddingStart: 8, flexDirection: 'row', alignItems: 'center'},
  endBarLecture: {flex: 1},
  section: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  nextLecture: {paddingVertical: 4},
  list: {flex: 1, marginTop: 4},
  listTitle: {paddingHorizontal: 16, paddingTop: 12},
}));
