import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {NoteTimestamps} from '../timestamps/note_timestamps';
import {useCloseWithNote} from '../timestamps/use_close_with_note';
import {Sheet, useCloseSheet} from './sheet';

export function NoteTimestampsSheet() {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  useCloseWithNote();
  return (
    <Sheet title={t('timestamps.title')} isScrollable={false}>
      <View style={styles.content}>
        <NoteTimestamps onSelect={closeSheet} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {height: 420, flexShrink: 1},
});
