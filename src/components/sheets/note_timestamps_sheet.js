import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {NextLecture} from '../playback/next_lecture';
import {createThemedStyles} from '../theme/theme';
import {NoteTimestamps} from '../timestamps/note_timestamps';
import {useCloseWithNote} from '../timestamps/use_close_with_note';
import {Sheet, useCloseSheet} from './sheet';

export const NoteTimestampsSheet = observer(function NoteTimestampsSheet() {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const styles = useStyles();
  useCloseWithNote();
  return (
    <Sheet title={t('timestamps.title')} isScrollable={false}>
      <View style={styles.content}>
        <NoteTimestamps onLeave={closeSheet} />
        <NextLecture onSelect={closeSheet} style={styles.nextLecture} />
      </View>
    </Sheet>
  );
});

const useStyles = createThemedStyles(colors => ({
  content: {height: 440, flexShrink: 1},
  nextLecture: {
    paddingVertical: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
