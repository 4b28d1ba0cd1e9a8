import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {RowCell} from '../cells/row_cell';
import {RowGroup} from '../cells/row_group';
import {Icon} from '../controls/icon';
import {useServices, useStore} from '../hooks/store_context';

function LinkRow({url, ...rowProps}) {
  const {linking} = useServices();
  const {feedback} = useStore();
  return (
    <RowCell
      role="link"
      trailing={<Icon name="external" size={18} color="outline" />}
      onPress={() => feedback.runReportingErrors(() => linking.openUrl(url))}
      {...rowProps}
    />
  );
}

export function AboutGroup() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {appInfo} = useServices();
  return (
    <RowGroup title={t('settings.about')} footer={t('settings.youtubeNotice')}>
      <RowCell
        icon="info"
        title={t('settings.version')}
        value={appInfo.version}
      />
      <RowCell
        icon="privacy"
        title={t('settings.privacy')}
        hasChevron
        onPress={() => navigation.navigate('Privacy')}
      />
      <LinkRow
        icon="document"
        title={t('settings.youtubeTerms')}
        url="https://www.youtube.com/t/terms"
      />
      <LinkRow
        icon="document"
        title={t('settings.googlePrivacy')}
        url="https://policies.google.com/privacy"
      />
    </RowGroup>
  );
}
