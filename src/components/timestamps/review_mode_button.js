import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/store_context';

export const ReviewModeButton = observer(function ReviewModeButton() {
  const {t} = useTranslation();
  const {playback} = useStore();
  return (
    <IconButton
      icon="finger"
      label={t('playback.reviewMode')}
      isSelected={playback.is_review_mode}
      onPress={() => playback.toggleReviewMode()}
    />
  );
});
