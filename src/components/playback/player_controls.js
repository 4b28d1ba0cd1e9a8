import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {PLAYBACK_RATES} from '../../stores/models/Player';
import {CONTROL_ROW_HEIGHT} from '../../utils/editor_layout';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {MenuButton} from '../controls/menus';
import {Touchable} from '../controls/touchable';
import {Spinner} from '../feedback/spinner';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';
import {LeftToRight} from './left_to_right';
import {Scrubber, SKIP_SECONDS} from './scrubber';
import {CONTROL_FONT_SCALE_LIMIT} from './time_text';

export const PlayButton = observer(function PlayButton() {
  const {t} = useTranslation();
  const {playback} = useStore();
  const styles = useStyles();
  const {is_ready: isReady, failure} = playback.player;
  const isPlaying = playback.is_play_requested;

  if (!isReady && !failure) {
    return <Spinner style={styles.playButton} />;
  }
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? t('playback.pause') : t('playback.play')}
      color="accent"
      disabled={!isReady}
      onPress={() => (isPlaying ? playback.pauseVideo() : playback.playVideo())}
      style={styles.playButton}
    />
  );
});

const SkipButton = observer(function SkipButton({seconds, ...buttonProps}) {
  const {playback} = useStore();
  const {player} = playback;
  return (
    <IconButton
      disabled={!player.is_ready}
      onPress={() => playback.seekTo(player.position_seconds + seconds)}
      {...buttonProps}
    />
  );
});

export function RewindButton() {
  const {t} = useTranslation();
  return (
    <SkipButton
      icon="rewind10"
      label={t('playback.rewind')}
      seconds={-SKIP_SECONDS}
    />
  );
}

const SpeedButton = observer(function SpeedButton() {
  const {t} = useTranslation();
  const {player} = useStore().playback;
  const styles = useStyles();
  const actions = PLAYBACK_RATES.map(rate => ({
    id: String(rate),
    title: t('playback.rate', {rate}),
    isChecked: rate === player.playback_rate,
    onSelect: () => player.setPlaybackRate(rate),
  }));
  return (
    <MenuButton actions={actions}>
      <Touchable
        aria-label={t('playback.speed', {rate: player.playback_rate})}
        style={styles.speedButton}>
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
          style={styles.speedText}>
          {t('playback.rate', {rate: player.playback_rate})}
        </AppText>
      </Touchable>
    </MenuButton>
  );
});

// One row, or with isStacked the scrubber above a row of buttons.
export function PlayerControls({isStacked, hasListButton}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const transportButtons = (
    <View style={[styles.transport, isStacked && styles.centeredTransport]}>
      <RewindButton />
      <PlayButton />
      <SkipButton
        icon="forward10"
        label={t('playback.forward')}
        seconds={SKIP_SECONDS}
      />
    </View>
  );
  const listButton = hasListButton && (
    <IconButton
      icon="list"
      label={t('timestamps.title')}
      onPress={() => showSheet('noteTimestamps')}
    />
  );

  if (!isStacked) {
    return (
      <LeftToRight style={styles.row}>
        {transportButtons}
        <Scrubber style={styles.inlineScrubber} />
        <SpeedButton />
        {listButton}
      </LeftToRight>
    );
  }
  return (
    <LeftToRight>
      <Scrubber style={styles.stackedScrubber} />
      <View style={styles.row}>
        <SpeedButton />
        {transportButtons}
        <View style={styles.listButtonSlot}>{listButton}</View>
      </View>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    height: CONTROL_ROW_HEIGHT,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  transport: {flexDirection: 'row'},
  centeredTransport: {flex: 1, justifyContent: 'center', columnGap: '6%'},
  inlineScrubber: {flex: 1},
  stackedScrubber: {marginHorizontal: 8},
  playButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.accentSurface,
  },
  speedButton: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  speedText: {writingDirection: 'ltr'},
  listButtonSlot: {width: TOUCH_TARGET},
}));
