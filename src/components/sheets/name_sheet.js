import {Controller, useForm} from 'react-hook-form';
import {ActionButton} from '../controls/action_button';
import {TextField} from '../controls/text_field';
import {useStore} from '../hooks/store_context';
import {Sheet, useCloseSheet} from './sheet';

// A form with one field. It closes with the result of onSubmit(text); if that throws, it shows the
// error beside the field and keeps the text.
export function NameSheet({payload}) {
  const {
    title,
    label,
    submitLabel,
    initialText = '',
    inputProps,
    onSubmit,
  } = payload;
  const {feedback} = useStore();
  const closeSheet = useCloseSheet();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {text: initialText},
  });
  const isBusy = formState.isSubmitting || formState.isSubmitSuccessful;

  const submitForm = handleSubmit(async ({text}) => {
    try {
      closeSheet(await onSubmit(text));
    } catch (error) {
      setError('text', {message: feedback.getErrorMessage(error)});
    }
  });

  return (
    <Sheet title={title} hasUnsavedInput={formState.isDirty}>
      <Controller
        control={control}
        name="text"
        render={({field, fieldState}) => (
          <TextField
            label={label}
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={fieldState.error?.message}
            autoFocus
            selectTextOnFocus={!formState.isDirty}
            returnKeyType="done"
            submitBehavior="submit"
            onSubmitEditing={isBusy ? undefined : submitForm}
            {...inputProps}
          />
        )}
      />
      <ActionButton
        label={submitLabel}
        isLoading={isBusy}
        onPress={submitForm}
      />
    </Sheet>
  );
}
