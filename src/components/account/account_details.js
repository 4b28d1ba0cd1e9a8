import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RowCell} from '../cells/row_cell';
import {RowGroup} from '../cells/row_group';
import {AppText} from '../controls/app_text';
import {ScrollingScreen} from '../controls/scrolling_screen';
import {useStore} from '../hooks/store_context';
import {useConfirmedAction} from '../hooks/use_confirmed_action';
import {showSheet} from '../sheets/sheet';
import {Avatar} from './avatar';
import {BlockedUsersGroup} from './blocked_users_group';

export const AccountDetails = observer(function AccountDetails() {
  const {t} = useTranslation();
  const {account} = useStore();
  const navigation = useNavigation();
  const runIfConfirmed = useConfirmedAction();

  function editDisplayName() {
    showSheet('name', {
      title: t('common.rename'),
      label: t('account.displayName'),
      submitLabel: t('common.save'),
      initialText: account.display_name,
      inputProps: {hint: t('account.displayNameHint'), autoCapitalize: 'words'},
      onSubmit: account.setDisplayName,
    });
  }

  function confirmSignOut() {
    runIfConfirmed(
      {
        title: t('account.signOutTitle'),
        message: t('account.signOutMessage'),
        confirmLabel: t('account.signOut'),
      },
      account.signOut,
    );
  }

  return (
    <ScrollingScreen>
      <View style={styles.profile}>
        <Avatar uid={account.uid} name={account.display_name} size={80} />
        <AppText color="secondaryText" style={styles.email}>
          {account.email}
        </AppText>
      </View>
      <RowGroup>
        <RowCell
          icon="account"
          title={t('account.displayName')}
          value={account.display_name}
          hasChevron
          onPress={editDisplayName}
        />
        <RowCell
          icon="lock"
          title={t('account.changePassword')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <RowCell
          icon="key"
          title={t('account.newRecoveryCode')}
          hasChevron
          onPress={() => navigation.navigate('NewRecoveryCode')}
        />
      </RowGroup>
      <BlockedUsersGroup />
      <RowGroup>
        <RowCell
          icon="signOut"
          title={t('account.signOut')}
          onPress={confirmSignOut}
        />
        <RowCell
          icon="delete"
          title={t('account.delete')}
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </ScrollingScreen>
  );
});

const styles = StyleSheet.create({
  profile: {alignItems: 'center', gap: 12},
  email: {maxWidth: '100%', textAlign: 'center'},
});
