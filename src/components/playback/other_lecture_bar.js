import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {CONTROL_ROW_HEIGHT} from '../../utils/editor_layout';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';
import {useStore} from '../hooks/store_context';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';
import {LectureTitle} from './lecture_title';
import {PlayButton} from './player_controls';
import {CONTROL_FONT_SCALE_LIMIT} from './time_text';

// Names the lecture that a chip led to. Its button returns to the note's own lecture, or closes
// the player if the note has none.
export const OtherLectureBar = observer(function OtherLectureBar({
  hasPlayButton,
}) {
  const {t} = useTranslation();
  const {playback} = useStore();
  const styles = useStyles();
  const label = playback.note_video_id
    ? t('playback.backToLecture')
    : t('playback.closeVideo');
  return (
    <View style={styles.bar}>
      {hasPlayButton && <PlayButton />}
      <LectureTitle
        caption={t('playback.otherLecture')}
        title={playback.player.title}
      />
      <Touchable
        aria-label={label}
        onPress={() => playback.loadNoteVideo()}
        style={styles.backButton}>
        <AppText
          variant="label"
          color="accent"
          numberOfLines={2}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    height: CONTROL_ROW_HEIGHT,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
  },
  backButton: {
    minWidth: TOUCH_TARGET,
    maxWidth: '45%',
    height: CONTROL_ROW_HEIGHT,
    paddingHorizontal: 8,
    justifyContent: 'center',
  },
}));
