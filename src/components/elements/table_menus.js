import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {
  insertColumn,
  insertRow,
  removeColumn,
  removeRow,
} from '../../utils/table_cells';
import {MenuButton} from '../controls/menus';
import {useStore} from '../hooks/store_context';

// Adds and removes rows and columns at the cell that has the cursor.
export const TableMenus = observer(function TableMenus({payload}) {
  const {t} = useTranslation();
  const {elements} = useStore();
  const {row, column} = elements.getActiveCell(payload);

  function createAction(id, title, changeTable, index) {
    return {
      id,
      title,
      icon: id === 'delete' ? 'delete' : 'add',
      isDestructive: id === 'delete',
      // Its own undo entry, so that undo restores a deleted row with the text just typed in it.
      onSelect: () =>
        elements.updateContent(table => changeTable(table, index), {
          coalesce: false,
        }),
    };
  }

  const rowActions = [
    createAction('before', t('elements.addRowAbove'), insertRow, row),
    createAction('after', t('elements.addRowBelow'), insertRow, row + 1),
    createAction('delete', t('elements.deleteRow'), removeRow, row),
  ];
  const columnActions = [
    createAction('before', t('elements.addColumnLeft'), insertColumn, column),
    createAction(
      'after',
      t('elements.addColumnRight'),
      insertColumn,
      column + 1,
    ),
    createAction('delete', t('elements.deleteColumn'), removeColumn, column),
  ];
  return (
    <>
      <MenuButton
        icon="addRow"
        label={t('elements.rows')}
        actions={rowActions}
      />
      <MenuButton
        icon="addColumn"
        label={t('elements.columns')}
        actions={columnActions}
      />
    </>
  );
});
