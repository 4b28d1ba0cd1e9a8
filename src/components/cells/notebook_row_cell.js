import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';
import {SmallCover} from '../library/cover_art';
import {useFolderNames} from '../library/use_folder_names';
import {ChoiceCell} from './choice_cell';
import {RowCell} from './row_cell';

export const NOTEBOOK_ROW_HEIGHT = 72;

// With isSelected defined, the row is one option of a choice.
export const NotebookRowCell = observer(function NotebookRowCell({
  notebook,
  ...rowProps
}) {
  const {t} = useTranslation();
  const {library, lock} = useStore();
  const {formatFolderPath} = useFolderNames();
  const Cell = rowProps.isSelected === undefined ? RowCell : ChoiceCell;
  const details = [
    formatFolderPath(notebook.folder_id),
    t('library.noteCount', {count: library.countNotes(notebook.id)}),
    !lock.canAccessNotebook(notebook) && t('lock.locked'),
  ];
  return (
    <Cell
      leading={<SmallCover colorName={notebook.cover_color} />}
      title={notebook.title}
      description={details.filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
});
