import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {useImportLink} from '../courses/use_open_course';
import {HeaderActions} from './header_actions';

export function AddLinkButton() {
  const {t} = useTranslation();
  const importLink = useImportLink();
  return (
    <HeaderActions>
      <IconButton
        icon="add"
        color="accent"
        label={t('courses.addLink')}
        onPress={() => importLink()}
      />
    </HeaderActions>
  );
}
