import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';
import {NoteTimestamps} from '../timestamps/note_timestamps';
import {OtherLectureBar} from './other_lecture_bar';
import {CONTROL_ROW_HEIGHT, PlayerControls} from './player_controls';
import {PlayerFailure} from './player_failure';
import {VideoView} from './video_view';

// YouTube's minimum width and height.
export const MIN_PLAYER_SIZE = 200;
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
    hasList: availableHeight >= playerHeight + MIN_LIST_HEIGHT,
  };
}

// The video with its controls and, where there is room, the note's timestamps. The video keeps its
// position in the tree in every layout, so rotating or collapsing does not reload it.
export const PlayerPane = observer(function PlayerPane({
  layout,
  width,
  height,
}) {
  const {t} = useTranslation();
  const {playback} = useStore();
  const styles = useStyles();
  const {player, is_other_lecture: isOtherLecture} = playback;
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
      {isOtherLecture && <OtherLectureBar hasPlayButton={!hasList} />}
      {(hasList || !isOtherLecture) && (
        <PlayerControls isStacked={isStacked} hasListButton={!hasList} />
      )}
      {hasList && width > 0 && (
        <View style={styles.list}>
          <AppText role="heading" variant="heading" style={styles.listTitle}>
            {t('timestamps.title')}
          </AppText>
          <NoteTimestamps />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  pane: {overflow: 'hidden', backgroundColor: colors.background},
  videoFrame: {overflow: 'hidden', backgroundColor: colors.media},
  list: {
    flex: 1,
    marginTop: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  listTitle: {paddingHorizontal: 16, paddingTop: 12},
}));
