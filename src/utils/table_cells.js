import {AppError} from './app_error';

// These take a table element's payload and return a new one.

const MAX_TABLE_ROWS = 20;
const MAX_TABLE_COLUMNS = 8;

function replaceCells(table, cells) {
  const rows = cells.length;
  const cols = cells[0]?.length ?? 0;
  if (cols === 0 || rows > MAX_TABLE_ROWS || cols > MAX_TABLE_COLUMNS) {
    throw new AppError(
      'table_size_limit',
      `Table size ${rows} × ${cols} is outside 1 × 1..${MAX_TABLE_ROWS} × ${MAX_TABLE_COLUMNS}`,
      {maxRows: MAX_TABLE_ROWS, maxColumns: MAX_TABLE_COLUMNS},
    );
  }
  return {...table, rows, cols, cells};
}

function insertValue(values, index, value) {
  return [...values.slice(0, index), value, ...values.slice(index)];
}

function removeValue(values, removedIndex) {
  return values.filter((_, index) => index !== removedIndex);
}

export function createEmptyCells(rowCount, columnCount) {
  return Array.from({length: rowCount}, () => Array(columnCount).fill(''));
}

export function setCellText(table, {row, column}, text) {
  const cells = table.cells.map(rowTexts => [...rowTexts]);
  cells[row][column] = text;
  return {...table, cells};
}

export function insertRow(table, index) {
  const [emptyRow] = createEmptyCells(1, table.cols);
  return replaceCells(table, insertValue(table.cells, index, emptyRow));
}

export function insertColumn(table, index) {
  const cells = table.cells.map(row => insertValue(row, index, ''));
  return replaceCells(table, cells);
}

export function removeRow(table, index) {
  return replaceCells(table, removeValue(table.cells, index));
}

export function removeColumn(table, index) {
  const cells = table.cells.map(row => removeValue(row, index));
  return replaceCells(table, cells);
}
