import {useTranslation} from 'react-i18next';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@scrawlback/common/limits.js';

// The fields of AccountForm. Besides its TextField props, each has a name in the form's schema and
// the code of the server error that it shows.
export function useAccountFields() {
  const {t} = useTranslation();
  return {
    displayName: {
      name: 'displayName',
      label: t('account.displayName'),
      hint: t('account.displayNameHint'),
      autoCapitalize: 'words',
      autoComplete: 'name',
    },
    email: {
      name: 'email',
      errorCode: 'email_taken',
      label: t('account.email'),
      inputMode: 'email',
      // Password managers pair a password with the `username` field, not with an `email` field.
      autoComplete: 'username',
    },
    password: {
      name: 'password',
      errorCode: 'password_incorrect',
      label: t('account.password'),
      isPassword: true,
      autoComplete: 'current-password',
    },
    newPassword: {
      name: 'newPassword',
      label: t('account.newPassword'),
      hint: t('account.passwordHint', {limit: MIN_PASSWORD_LENGTH}),
      isPassword: true,
      autoComplete: 'new-password',
      passwordRules: `minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`,
    },
    recoveryCode: {
      name: 'recoveryCode',
      errorCode: 'recovery_code_invalid',
      label: t('account.recoveryCode'),
      autoCapitalize: 'characters',
      autoComplete: 'off',
    },
  };
}
