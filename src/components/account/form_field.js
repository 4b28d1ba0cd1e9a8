import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native-paper';
import {Icon} from '../controls/icon';
import {TextField} from '../controls/text_field';
import {useStore} from '../hooks/store_context';

// The message of a form error is an error code.
export function FormField({control, field, ...inputProps}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const [isRevealed, setRevealed] = useState(false);
  const {field: input, fieldState} = useController({control, name: field.name});
  const errorCode = fieldState.error?.message;

  return (
    <TextField
      ref={input.ref}
      label={field.label}
      hint={field.hint}
      value={input.value}
      onChangeText={input.onChange}
      errorMessage={errorCode && feedback.getErrorMessage({code: errorCode})}
      inputMode={field.inputMode}
      autoComplete={field.autoComplete}
      autoCapitalize={field.autoCapitalize ?? 'none'}
      autoCorrect={false}
      passwordRules={field.passwordRules}
      secureTextEntry={field.isPassword && !isRevealed}
      right={
        field.isPassword && (
          <TextInput.Icon
            icon={() => (
              <Icon
                name={isRevealed ? 'hidden' : 'visible'}
                color="secondaryText"
              />
            )}
            accessibilityLabel={t('account.showPassword')}
            accessibilityState={{selected: isRevealed}}
            onPress={() => setRevealed(!isRevealed)}
          />
        )
      }
      {...inputProps}
    />
  );
}
