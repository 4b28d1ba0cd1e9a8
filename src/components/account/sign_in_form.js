import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {loginSchema} from '@scrawlback/common/input_rules.js';
import {ActionButton} from '../controls/action_button';
import {useStore} from '../hooks/store_context';
import {useAccountFields} from './account_fields';
import {AccountForm} from './account_form';
import {FormIntroduction} from './form_introduction';

export const SignInForm = observer(function SignInForm() {
  const {t} = useTranslation();
  const {account} = useStore();
  const navigation = useNavigation();
  const {email, password} = useAccountFields();

  return (
    <AccountForm
      schema={loginSchema}
      fields={[
        {...email, initialText: account.expired_email},
        {...password, errorCode: 'invalid_credentials'},
      ]}
      submitProps={{label: t('account.signIn')}}
      onSubmit={account.signIn}
      header={
        <FormIntroduction
          icon="account"
          title={t('account.signIn')}
          message={
            account.expired_email
              ? t('errors.unauthorized')
              : t('account.purpose')
          }
        />
      }
      footer={
        <>
          <ActionButton
            variant="secondary"
            label={t('account.signUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <ActionButton
            variant="plain"
            label={t('account.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword')}
          />
        </>
      }
    />
  );
});
