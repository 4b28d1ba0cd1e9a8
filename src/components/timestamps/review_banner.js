import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {useStore} from '../hooks/store_context';
import {CONTROL_FONT_SCALE_LIMIT} from '../playback/time_text';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';

// The text scale is limited because the banner's height comes out of the page's.
function ReviewMessage({children}) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <Icon name="review" size={20} color="accent" />
      <AppText
        variant="detail"
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        style={styles.shrinkable}>
        {children}
      </AppText>
    </View>
  );
}

// Explains review mode while it is on, and offers it to a user who has not tried it. It belongs
// below the page, where its appearance does not move the line that is being written.
export const ReviewBanner = observer(function ReviewBanner() {
  const {t} = useTranslation();
  const {playback, elements} = useStore();
  const styles = useStyles();

  if (playback.is_review_mode && playback.video_id) {
    return (
      <View style={styles.banner}>
        <ReviewMessage>{t('playback.reviewHint')}</ReviewMessage>
      </View>
    );
  }
  if (!playback.review_tip.is_visible || elements.is_editing) {
    return null;
  }
  const tip = t('playback.reviewTip');
  const actionLabel = t('playback.tryReview');
  return (
    <View style={[styles.banner, styles.tipRow]}>
      <Touchable
        aria-label={`${tip} ${actionLabel}`}
        onPress={() => playback.toggleReviewMode()}
        style={styles.shrinkable}>
        <ReviewMessage>
          {tip}{' '}
          <AppText variant="label" color="accent">
            {actionLabel}
          </AppText>
        </ReviewMessage>
      </Touchable>
      <IconButton
        icon="close"
        color="secondaryText"
        label={t('common.close')}
        onPress={() => playback.review_tip.dismissTip()}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  banner: {backgroundColor: colors.accentSurface},
  tipRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  message: {
    minHeight: TOUCH_TARGET,
    paddingStart: 12,
    paddingEnd: 4,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  shrinkable: {flexShrink: 1},
}));
