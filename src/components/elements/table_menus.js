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
export const TableMenus = observer(function TableMenus() {
  const {t} = useTranslation();
  const {elements} = useStore();
  const cell = elements.selected_cell;

  // axis is 'row' or 'column', and each entry is [title, changeTable, offset from the cursor].
  function createActions(axis, entries) {
    return entries.map(([title, changeTable, offset]) => {
      const isDestructive = [removeRow, removeColumn].includes(changeTable);
      const index = cell[axis] + offset;
      return {
        id: title,
        title,
        icon: isDestructive ? 'delete' : 'add',
        isDestructive,
        onSelect: () =>
          elements.resizeTable(table => changeTable(table, index), {
            ...cell,
            [axis]: index,
          }),
      };
    });
  }

  const rowActions = createActions('row', [
    [t('elements.addRowAbove'), insertRow, 0],
    [t('elements.addRowBelow'), insertRow, 1],
    [t('elements.deleteRow'), removeRow, 0],
  ]);
  const columnActions = createActions('column', [
    [t('elements.addColumnLeft'), insertColumn, 0],
    [t('elements.addColumnRight'), insertColumn, 1],
    [t('elements.deleteColumn'), removeColumn, 0],
  ]);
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
