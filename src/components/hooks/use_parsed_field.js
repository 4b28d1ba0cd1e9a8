import {useController} from 'react-hook-form';
import {useStore} from './store_context';

// Returns the TextField props of a field that is valid if parseText(text) does not throw.
export function useParsedField(control, name, parseText) {
  const {feedback} = useStore();

  function validateText(text) {
    try {
      parseText(text);
      return true;
    } catch (error) {
      return feedback.getErrorMessage(error);
    }
  }

  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: validateText},
  });
  return {
    value: field.value,
    onChangeText: field.onChange,
    errorMessage: fieldState.error?.message,
  };
}
