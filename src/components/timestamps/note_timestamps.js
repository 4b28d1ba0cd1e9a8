import {ScrollView, StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {LoadingState} from '../feedback/loading_state';
import {useStore} from '../hooks/store_context';
import {TimestampList} from './timestamp_list';
import {useChipActions} from './use_chip_actions';

// The chips of the open note. onLeave is called when a row leads away from the list.
export const NoteTimestamps = observer(function NoteTimestamps({onLeave}) {
  const {t} = useTranslation();
  const {playback} = useStore();
  const {timeline} = playback;
  const getChipActions = useChipActions(onLeave);

  function handleSelect(chip) {
    playback.page_following.revealPosition(chip.page_id, chip.y);
    playback.playFrom(chip.payload);
    onLeave?.();
  }

  if (!timeline.is_loaded) {
    return <LoadingState />;
  }
  if (timeline.chips.length === 0) {
    return (
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.empty}>
        <Icon name="timestamp" size={28} color="outline" />
        <AppText variant="detail" color="secondaryText" style={styles.message}>
          {t('timestamps.emptyMessage')}
        </AppText>
      </ScrollView>
    );
  }
  return (
    <TimestampList
      chips={timeline.chips}
      currentChip={timeline.current_chip}
      untitledVideoId={playback.note_video_id}
      getActions={getChipActions}
      onSelect={handleSelect}
    />
  );
});

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    padding: 16,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  message: {maxWidth: 260, textAlign: 'center'},
});
