import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {Banner} from '../feedback/banner';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

// Explains review mode while it is on, and offers it to a user who has not tried it. It belongs
// below the page, where its appearance does not move the line that is being written.
export const ReviewBanner = observer(function ReviewBanner() {
  const {t} = useTranslation();
  const {playback, elements} = useStore();
  const styles = useStyles();

  if (playback.is_review_mode && playback.video_id) {
    return (
      <Banner
        icon="review"
        message={t('playback.reviewHint')}
        style={styles.hint}
      />
    );
  }
  if (!playback.review_tip.is_visible || elements.is_editing) {
    return null;
  }
  return (
    <View style={styles.tipRow}>
      <Banner
        icon="review"
        message={t('playback.reviewTip')}
        action={{
          label: t('playback.tryReview'),
          onPress: () => playback.toggleReviewMode(),
        }}
        style={styles.tip}
      />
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
  hint: {borderRadius: 0},
  tipRow: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
  },
  tip: {flex: 1, paddingEnd: 0},
}));
