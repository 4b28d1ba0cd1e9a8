import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useRequireAccount} from '../account/use_require_account';
import {ActionButton} from '../controls/action_button';
import {EmptyState} from '../feedback/empty_state';
import {useStore} from '../hooks/store_context';
import {useAddClassroomActions} from './use_add_classroom_actions';

export const NoClassrooms = observer(function NoClassrooms() {
  const {t} = useTranslation();
  const {account} = useStore();
  const requireAccount = useRequireAccount();
  const {joinAction, createAction} = useAddClassroomActions();
  return (
    <EmptyState
      icon="classrooms"
      title={t('classrooms.emptyTitle')}
      message={t('classrooms.emptyMessage')}>
      <View style={styles.actions}>
        <ActionButton {...joinAction} />
        <ActionButton variant="secondary" {...createAction} />
        {!account.is_signed_in && (
          <ActionButton
            variant="plain"
            label={t('account.signIn')}
            onPress={requireAccount}
          />
        )}
      </View>
    </EmptyState>
  );
});

const styles = StyleSheet.create({
  actions: {width: 260, gap: 12},
});
