import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {MAX_PLAYLIST_VIDEOS} from '@scrawlback/common/limits.js';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {ProgressLine} from '../controls/progress_line';
import {Banner} from '../feedback/banner';
import {useStore} from '../hooks/store_context';

function RunningImport({progress}) {
  const {t} = useTranslation();
  const loaded = progress?.loadedCount ?? 0;
  const total = Math.min(progress?.totalCount ?? 0, MAX_PLAYLIST_VIDEOS);
  const label =
    total > 0 ? t('import.progress', {loaded, total}) : t('import.importing');
  return (
    <View style={styles.column}>
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
      <ProgressLine label={label} fraction={total > 0 ? loaded / total : 0} />
    </View>
  );
}

function FailedImport({course}) {
  const {t} = useTranslation();
  const {imports, feedback} = useStore();
  return (
    <View style={styles.column}>
      <Banner
        isError
        icon="warning"
        message={feedback.getErrorMessage({code: course.error_code})}
      />
      <View style={styles.actions}>
        <ActionButton
          variant="plain"
          label={t('common.remove')}
          onPress={() =>
            feedback.runReportingErrors(() => imports.removeImport(course.id))
          }
        />
        <ActionButton
          label={t('common.retry')}
          onPress={() =>
            feedback.runReportingErrors(() => imports.importAgain(course.id))
          }
        />
      </View>
    </View>
  );
}

export const ImportStatus = observer(function ImportStatus({course}) {
  const {t} = useTranslation();
  const {device, imports} = useStore();
  if (course.import_state === 'failed') {
    return <FailedImport course={course} />;
  }
  const isQueued = course.import_state === 'queued';
  if (
    isQueued &&
    (device.is_offline || course.error_code === 'network_unreachable')
  ) {
    return <Banner icon="offline" message={t('import.offline')} />;
  }
  if (isQueued && course.error_code) {
    return <Banner icon="refresh" message={t('import.retrying')} />;
  }
  return <RunningImport progress={isQueued ? null : imports.progress} />;
});

const styles = StyleSheet.create({
  column: {gap: 8},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
