import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {useServices, useStore} from '../hooks/store_context';
import {HeaderActions} from './header_actions';

// Disabled while path is null.
export function ShareFileButton({path, mimeType}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const {shareOut} = useServices();
  return (
    <HeaderActions>
      <IconButton
        icon="share"
        color="accent"
        label={t('common.share')}
        disabled={path === null}
        onPress={() =>
          feedback.runReportingErrors(() =>
            shareOut.shareFile({path, mimeType}),
          )
        }
      />
    </HeaderActions>
  );
}
