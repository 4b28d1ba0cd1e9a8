import {useWindowDimensions} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useStore} from '../hooks/store_context';
import {TimeText} from '../playback/time_text';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';

// In a narrower window, the icon and a time in h:mm:ss would push the tools off the screen.
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

const CurrentTime = observer(function CurrentTime() {
  const {player} = useStore().playback;
  return (
    <TimeText
      seconds={player.whole_seconds}
      variant="heading"
      color="onTimestamp"
    />
  );
});

export const TimestampButton = observer(function TimestampButton() {
  const {t} = useTranslation();
  const {playback} = useStore();
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('timestamps.insert')}
      disabled={!playback.player.is_ready}
      onPress={() => playback.chips.insertChip()}
      style={styles.button}>
      {hasIcon && <Icon name="timestamp" size={20} color="onTimestamp" />}
      <CurrentTime />
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  button: {
    height: TOUCH_TARGET,
    minWidth: 80,
    paddingHorizontal: 12,
    borderRadius: TOUCH_TARGET / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.timestamp,
  },
}));
