import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../controls/action_button';
import {TextField} from '../controls/text_field';
import {useServices, useStore} from '../hooks/store_context';

export const LinkForm = observer(function LinkForm({
  draft,
  text,
  onChangeText,
}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const {clipboard} = useServices();
  const hasError = draft.error_code && text === draft.text;
  const submitText = () => draft.submitText(text);

  async function pasteLink() {
    const pastedText = await clipboard.readText();
    // The text is also empty when the user declines the system's paste prompt.
    if (pastedText !== '') {
      onChangeText(pastedText);
      draft.submitText(pastedText);
    }
  }

  return (
    <>
      <TextField
        label={t('import.linkLabel')}
        hint={t('import.linkHint')}
        value={text}
        onChangeText={onChangeText}
        errorMessage={
          hasError && feedback.getErrorMessage({code: draft.error_code})
        }
        autoFocus={draft.text === ''}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={submitText}
      />
      <View style={styles.actions}>
        <ActionButton
          variant="secondary"
          icon="paste"
          label={t('import.paste')}
          style={styles.action}
          onPress={() => feedback.runReportingErrors(pasteLink)}
        />
        <ActionButton
          label={t('import.continue')}
          disabled={text.trim() === ''}
          style={styles.action}
          onPress={submitText}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  action: {flexGrow: 1},
});
