import {StyleSheet, View} from 'react-native';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {ActionButton} from '../controls/action_button';
import {ScrollingScreen} from '../controls/scrolling_screen';
import {Banner} from '../feedback/banner';
import {useStore} from '../hooks/store_context';
import {FormField} from './form_field';

export function FormScreen({children}) {
  return (
    <ScrollingScreen>
      <View style={styles.column}>{children}</View>
    </ScrollingScreen>
  );
}

// A screen with one form. fields come from useAccountFields, and onSubmit gets the schema's output.
export function AccountForm({
  schema,
  fields,
  header,
  footer,
  submitProps,
  onSubmit,
}) {
  const {feedback} = useStore();
  const {control, formState, handleSubmit, setError, setFocus} = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(
      fields.map(({name, initialText}) => [name, initialText ?? '']),
    ),
  });
  const formErrorMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const field =
        error.code && fields.find(({errorCode}) => errorCode === error.code);
      if (field) {
        setError(field.name, {message: error.code}, {shouldFocus: true});
      } else {
        setError('root', {message: feedback.getErrorMessage(error)});
      }
    }
  });

  function handleReturnKey(nextField) {
    if (nextField) {
      setFocus(nextField.name);
    } else if (!formState.isSubmitting && submitProps.variant !== 'danger') {
      submitForm();
    }
  }

  return (
    <FormScreen>
      {header}
      {fields.map((field, index) => (
        <FormField
          key={field.name}
          control={control}
          field={field}
          returnKeyType={fields[index + 1] ? 'next' : 'done'}
          submitBehavior={fields[index + 1] ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => handleReturnKey(fields[index + 1])}
        />
      ))}
      {formErrorMessage && (
        <Banner isError icon="warning" message={formErrorMessage} />
      )}
      <ActionButton
        isLoading={formState.isSubmitting}
        onPress={() => submitForm()}
        {...submitProps}
      />
      {footer}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  column: {width: '100%', maxWidth: 440, alignSelf: 'center', gap: 16},
});
