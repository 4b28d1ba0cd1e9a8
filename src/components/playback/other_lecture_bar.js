import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';
import {CONTROL_ROW_HEIGHT, PlayButton} from './player_controls';
import {CONTROL_FONT_SCALE_LIMIT} from './time_text';

function BarText(textProps) {
  return (
    <AppText
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
      {...textProps}
    />
  );
}

// Names the lecture that a chip led to, and leads back to the note's own.
export const OtherLectureBar = observer(function OtherLectureBar({
  hasPlayButton,
}) {
  const {t} = useTranslation();
  const {playback} = useStore();
  const styles = useStyles();
  const {title} = playback.player;
  return (
    <View style={styles.bar}>
      {hasPlayButton && <PlayButton />}
      <View style={styles.titles}>
        <BarText variant="caption" color="secondaryText">
          {t('playback.otherLecture')}
        </BarText>
        {title !== null && <BarText>{title}</BarText>}
      </View>
      <Touchable
        aria-label={t('playback.backToLecture')}
        onPress={() => playback.loadNoteVideo()}
        style={styles.backButton}>
        <BarText color="accent" numberOfLines={2}>
          {t('playback.backToLecture')}
        </BarText>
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
  titles: {flex: 1, paddingHorizontal: 8},
  backButton: {
    maxWidth: '45%',
    height: CONTROL_ROW_HEIGHT,
    paddingHorizontal: 8,
    justifyContent: 'center',
  },
}));
