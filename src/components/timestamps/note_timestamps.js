import {ScrollView, StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {useStore} from '../hooks/store_context';
import {TimestampList} from './timestamp_list';

// The chips of the open note. onSelect is called after a row has started the video.
export const NoteTimestamps = observer(function NoteTimestamps({onSelect}) {
  const {t} = useTranslation();
  const {playback, workspace} = useStore();
  const {timeline} = playback;

  function handleSelect(chip) {
    workspace.editor.scrollToPage(chip.page_id, chip.y);
    playback.playFrom(chip.payload);
    onSelect?.();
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
