import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {ProgressLine} from '../controls/progress_line';
import {useStore} from '../hooks/store_context';

// A row with the name and progress of the backup store's running task.
export const TaskProgress = observer(function TaskProgress({activity}) {
  const {t} = useTranslation();
  const {backup} = useStore();
  const {icon, label} = {
    backup: {icon: 'cloudUpload', label: t('backup.backingUp')},
    restore: {icon: 'cloudDownload', label: t('backup.restoring')},
    export: {icon: 'share', label: t('backup.exporting')},
    delete: {icon: 'delete', label: t('backup.deleting')},
  }[activity];
  return (
    <View style={styles.row}>
      <Icon name={icon} color="accent" />
      <View style={styles.column}>
        <AppText aria-live="polite">{label}</AppText>
        <ProgressLine fraction={backup.progress} label={label} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // As tall as the status row that it replaces, so the rows below do not move.
  row: {
    minHeight: 66,
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  column: {flex: 1, gap: 8},
});
