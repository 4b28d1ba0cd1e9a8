import {observer} from 'mobx-react';
import {RowCell} from '../cells/row_cell';
import {useStore} from '../hooks/store_context';

// A row that starts a task of the backup store, which runs one at a time.
export const BackupActionRow = observer(function BackupActionRow({
  onPress,
  ...rowProps
}) {
  const {backup, feedback} = useStore();
  return (
    <RowCell
      disabled={backup.activity !== null}
      onPress={() => feedback.runReportingErrors(onPress)}
      {...rowProps}
    />
  );
});
