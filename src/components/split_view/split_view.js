import {useEffect} from 'react';
import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useLocale} from '@react-navigation/native';
import {useStore} from '../hooks/store_context';
import {PlayerPane} from '../playback/player_pane';
import {createThemedStyles} from '../theme/theme';
import {SplitDivider} from './split_divider';

// Hides the player while mustCollapse holds, and then restores it as it was.
function useForcedCollapse(mustCollapse) {
  const {playback, workspace} = useStore();
  useEffect(() => {
    if (!mustCollapse || playback.is_collapsed) {
      return;
    }
    const {editor} = workspace;
    const wasPlaying = playback.is_play_requested;
    playback.setCollapsed(true);
    return () => {
      playback.setCollapsed(false);
      if (wasPlaying && workspace.editor === editor) {
        playback.playVideo();
      }
    };
  }, [playback, workspace, mustCollapse]);
}

// The player and children, the page column. Every layout has the same element tree, so that
// rotating or resizing remounts neither.
export const SplitView = observer(function SplitView({split, children}) {
  const {playback, settings} = useStore();
  const {direction} = useLocale();
  const styles = useStyles();
  const hasVideo = Boolean(playback.video_id);
  useForcedCollapse(hasVideo && !split.hasRoomForPlayer);

  const isSide = split.playerLayout === 'side';
  const startSide = direction === 'rtl' ? 'right' : 'left';
  const rowStyle =
    settings.player_side === startSide ? styles.row : styles.reversedRow;

  return (
    <View style={[styles.split, isSide && rowStyle]}>
      {hasVideo && (
        <>
          <PlayerPane split={split} />
          <SplitDivider split={split} />
        </>
      )}
      <View style={styles.pageColumn}>{children}</View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  split: {flex: 1, backgroundColor: colors.surface},
  row: {flexDirection: 'row'},
  reversedRow: {flexDirection: 'row-reverse'},
  pageColumn: {flex: 1, backgroundColor: colors.background},
}));
