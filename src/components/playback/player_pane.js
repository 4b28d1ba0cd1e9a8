import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {computePaneLayout, MIN_PLAYER_SIZE} from '../../utils/editor_layout';
import {AppText} from '../controls/app_text';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';
import {NoteTimestamps} from '../timestamps/note_timestamps';
import {LeftToRight} from './left_to_right';
import {NextLecture} from './next_lecture';
import {OtherLectureBar} from './other_lecture_bar';
import {PlayButton, PlayerControls, RewindButton} from './player_controls';
import {PlayerFailure} from './player_failure';
import {VideoView} from './video_view';

// A second bar does not fit, so OtherLectureBar or NextLecture replaces the controls.
const CompactControls = observer(function CompactControls({isStacked}) {
  const {playback} = useStore();
  const styles = useStyles();
  if (playback.is_other_lecture) {
    return <OtherLectureBar hasPlayButton />;
  }
  if (playback.player.has_ended && playback.next_video) {
    return (
      <View style={styles.endBar}>
        <LeftToRight style={styles.endBarButtons}>
          <RewindButton />
          <PlayButton />
        </LeftToRight>
        <NextLecture hasThumbnail={false} style={styles.endBarLecture} />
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
export const PlayerPane = observer(function PlayerPane({split}) {
  const {playback} = useStore();
  const styles = useStyles();
  const {player} = playback;
  const {width, height, videoHeight, isStacked, hasList} = computePaneLayout(
    split,
    playback.is_collapsed,
  );

  if (!playback.video_id) {
    return null;
  }
  return (
    <View aria-hidden={width === 0} style={[styles.pane, {width, height}]}>
      <View
        aria-hidden={playback.is_collapsed}
        collapsable={false}
        style={[styles.videoFrame, {height: videoHeight}]}>
        {player.failure ? (
          <PlayerFailure failure={player.failure} />
        ) : (
          <VideoView
            key={player.load_count}
            width={Math.max(width, MIN_PLAYER_SIZE)}
            height={Math.max(videoHeight, MIN_PLAYER_SIZE)}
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
  endBar: {paddingStart: 4, flexDirection: 'row', alignItems: 'center'},
  endBarButtons: {flexDirection: 'row'},
  endBarLecture: {flex: 1},
  section: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  nextLecture: {paddingVertical: 4},
  list: {flex: 1, marginTop: 4},
  listTitle: {paddingHorizontal: 16, paddingTop: 12},
}));
