import {Icon} from '../controls/icon';
import {useStore} from '../hooks/store_context';
import {SmallCover} from '../library/cover_art';
import {RowCell} from './row_cell';

// Stands in a list for the content of a locked notebook, and unlocks it when pressed.
export function LockedNotebookCell({notebook, description}) {
  const {lock, feedback} = useStore();
  return (
    <RowCell
      leading={<SmallCover colorName={notebook.cover_color} />}
      title={notebook.title}
      description={description}
      trailing={<Icon name="lock" size={20} color="secondaryText" />}
      onPress={() =>
        feedback.runReportingErrors(() => lock.requestAccess(notebook.id))
      }
    />
  );
}
