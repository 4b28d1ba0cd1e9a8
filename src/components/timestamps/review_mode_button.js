import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useStore} from '../hooks/store_context';
import {CONTROL_FONT_SCALE_LIMIT} from '../playback/time_text';
import {CORNER_RADIUS, createThemedStyles, TOUCH_TARGET} from '../theme/theme';

const ICON_SIZE = 24;

export const ReviewModeButton = observer(function ReviewModeButton({hasLabel}) {
  const {t} = useTranslation();
  const {playback} = useStore();
  const styles = useStyles();
  const isSelected = playback.is_review_mode;
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={t('playback.reviewMode')}
      accessibilityHint={t('playback.reviewHint')}
      aria-selected={isSelected}
      onPress={() => playback.toggleReviewMode()}
      style={[styles.button, isSelected && styles.selected]}>
      <Icon name="review" size={ICON_SIZE} color={color} />
      {hasLabel && (
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}>
          {t('playback.review')}
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  button: {
    height: TOUCH_TARGET,
    paddingHorizontal: (TOUCH_TARGET - ICON_SIZE) / 2,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  selected: {backgroundColor: colors.accentSurface},
}));
