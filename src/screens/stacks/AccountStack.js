import {observer} from 'mobx-react';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/controls/icon_button';
import {useStore} from '../../components/hooks/store_context';
import {Account} from '../account/Account';
import {ChangePassword} from '../account/ChangePassword';
import {DeleteAccount} from '../account/DeleteAccount';
import {NewRecoveryCode} from '../account/NewRecoveryCode';
import {ResetPassword} from '../account/ResetPassword';
import {SignUp} from '../account/SignUp';
import {STACK_SCREEN_OPTIONS} from './stack_options';

const Stack = createNativeStackNavigator();

// A form exists only in the account state that it changes, so succeeding returns to Account.
export const AccountStack = observer(function AccountStack({navigation}) {
  const {t} = useTranslation();
  const {account} = useStore();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen
        name="Account"
        component={Account}
        options={{
          title: t('account.title'),
          // The first screen of a nested native stack gets no back button.
          headerLeft: () => (
            <IconButton
              icon="back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          ),
        }}
      />
      {!account.is_signed_in && (
        <Stack.Group>
          <Stack.Screen
            name="SignUp"
            component={SignUp}
            options={{title: t('account.signUp')}}
          />
          <Stack.Screen
            name="ResetPassword"
            component={ResetPassword}
            options={{title: t('account.resetPassword')}}
          />
        </Stack.Group>
      )}
      {account.is_signed_in && !account.unsaved_recovery_code && (
        <Stack.Group>
          <Stack.Screen
            name="ChangePassword"
            component={ChangePassword}
            options={{title: t('account.changePassword')}}
          />
          <Stack.Screen
            name="NewRecoveryCode"
            component={NewRecoveryCode}
            options={{title: t('account.recoveryCode')}}
          />
          <Stack.Screen
            name="DeleteAccount"
            component={DeleteAccount}
            options={{title: t('account.delete')}}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
});
