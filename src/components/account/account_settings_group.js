import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RowCell} from '../cells/row_cell';
import {RowGroup} from '../cells/row_group';
import {useStore} from '../hooks/store_context';
import {Avatar} from './avatar';

export const AccountSettingsGroup = observer(function AccountSettingsGroup() {
  const {t} = useTranslation();
  const {account} = useStore();
  const navigation = useNavigation();
  const rowProps = account.is_signed_in
    ? {
        leading: (
          <Avatar uid={account.uid} name={account.display_name} size={44} />
        ),
        title: account.display_name,
        description: account.unsaved_recovery_code
          ? t('account.saveCodeTitle')
          : account.email,
      }
    : {
        icon: 'account',
        title: t('account.signIn'),
        description: t('account.purpose'),
      };

  return (
    <RowGroup title={t('account.title')}>
      <RowCell
        hasChevron
        onPress={() => navigation.navigate('AccountStack')}
        {...rowProps}
      />
    </RowGroup>
  );
});
