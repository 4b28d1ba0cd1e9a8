import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {MAX_POST_TEXT_LENGTH} from '@scrawlback/common/limits.js';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {ProgressLine} from '../controls/progress_line';
import {Banner} from '../feedback/banner';
import {useServices, useStore} from '../hooks/store_context';

const MIN_LENGTH_FOR_COUNTER = MAX_POST_TEXT_LENGTH * 0.9;

function FailureBanner({failure: {taskName, error}, onRetry}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const {linking} = useServices();

  if (error.code === 'photo_permission_denied') {
    return (
      <Banner
        icon="image"
        message={t('elements.photoPermissionMessage')}
        action={{
          label: t('common.openSettings'),
          onPress: () => feedback.runReportingErrors(linking.openSettings),
        }}
      />
    );
  }
  const canRetry =
    taskName === 'send' && (error.status === null || error.status >= 500);
  return (
    <Banner
      isError
      icon="warning"
      message={feedback.getErrorMessage(error)}
      action={canRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}

export const DraftStatus = observer(function DraftStatus({draft, onRetry}) {
  const {t} = useTranslation();
  const textLength = Array.from(draft.text.trim()).length;
  const isSending = draft.task_name === 'send';
  const showsProgress =
    draft.progress > 0 || (isSending && draft.attachments.length > 0);
  return (
    <>
      {draft.failure && (
        <FailureBanner failure={draft.failure} onRetry={onRetry} />
      )}
      {showsProgress && (
        <View style={styles.progressRow}>
          <ProgressLine
            fraction={draft.progress}
            label={isSending ? t('composer.sending') : t('export.creating')}
            style={styles.progressLine}
          />
          <ActionButton
            variant="plain"
            label={t('common.cancel')}
            disabled={!draft.can_cancel}
            onPress={() => draft.cancelTask()}
          />
        </View>
      )}
      {textLength >= MIN_LENGTH_FOR_COUNTER && (
        <AppText
          variant="caption"
          color={
            textLength > MAX_POST_TEXT_LENGTH ? 'danger' : 'secondaryText'
          }>
          {t('composer.length', {
            used: textLength,
            limit: MAX_POST_TEXT_LENGTH,
          })}
        </AppText>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  progressRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  progressLine: {flex: 1},
});
