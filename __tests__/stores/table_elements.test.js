import {
  createEmptyCells,
  insertColumn,
  insertRow,
  removeColumn,
  removeRow,
  setCellText,
} from '../../src/utils/table_cells';
import {openTestEditor} from '../../test/editor';
import {createElement} from '../../test/item_factories';

async function startEditingTable({payload, point} = {}) {
  const table = createElement('table', {payload});
  const {store, editor, pageId} = await openTestEditor({items: [table]});
  editor.beginElementEditing(pageId, table.id, point);
  return store.elements;
}

describe('editing a table', () => {
  it.each([
    ['inserts a row', insertRow, {rows: 3, cols: 2}, 'a,b / , / c,d'],
    ['inserts a column', insertColumn, {rows: 2, cols: 3}, 'a,,b / c,,d'],
    ['removes a row', removeRow, {rows: 1, cols: 2}, 'a,b'],
    ['removes a column', removeColumn, {rows: 2, cols: 1}, 'a / c'],
  ])('%s', async (_title, changeTable, expectedSize, expectedCells) => {
    const elements = await startEditingTable();

    elements.updateContent(table => changeTable(table, 1));

    const {payload} = elements.edited_element;
    expect(payload).toMatchObject(expectedSize);
    expect(payload.cells.join(' / ')).toBe(expectedCells);
  });

  it.each([
    ['a 21st row', insertRow, 20, 8],
    ['a 9th column', insertColumn, 20, 8],
    ['to remove the only row', removeRow, 1, 2],
    ['to remove the only column', removeColumn, 2, 1],
  ])('refuses %s', async (_title, changeTable, rows, cols) => {
    const payload = {rows, cols, cells: createEmptyCells(rows, cols)};
    const elements = await startEditingTable({payload});

    elements.updateContent(table => changeTable(table, 0));

    expect(elements.editing_error.code).toBe('table_size_limit');
    expect(elements.edited_element.payload).toMatchObject(payload);
  });

  it('starts in the tapped cell', async () => {
    const elements = await startEditingTable({point: {x: 290, y: 190}});

    expect(elements.selected_cell).toEqual({row: 1, column: 1});
  });

  it('moves the cursor up when the last row is removed under it', async () => {
    const elements = await startEditingTable({point: {x: 290, y: 190}});

    elements.resizeTable(table => removeRow(table, 1), elements.selected_cell);

    expect(elements.selected_cell).toEqual({row: 0, column: 1});
  });

  it('restores a deleted row with the text just typed in it', async () => {
    const elements = await startEditingTable();
    const cell = elements.selected_cell;
    elements.updateContent(table => setCellText(table, cell, 'Rank'));
    elements.resizeTable(table => removeRow(table, 0), cell);

    elements.editor.undoEdit();

    const [table] = elements.editor.current_page.items;
    expect(table.payload.cells[0]).toEqual(['Rank', 'b']);
  });
});
