import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/store_context';

export const ReviewModeButton = observer(function ReviewModeButton() {
  const {t} = useTranslation();
  const {playback, feedback} = useStore();

  function handlePress() {
    playback.toggleReviewMode();
    if (playback.is_review_mode) {
      feedback.showToast(t('playback.reviewHint'));
    }
  }

  return (
    <IconButton
      icon="finger"
      label={t('playback.reviewMode')}
      isSelected={playback.is_review_mode}
      onPress={handlePress}
    />
  );
});
