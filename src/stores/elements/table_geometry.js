import {toElementPoint} from '../../ink/item_bounds';
import {createPointMapper, getCenter} from '../../ink/item_transforms';
import {getTableCellBoxes} from '../../rendering/element_layout';

// A cell is {row, column}. A cell or a page point outside the table stands for the nearest cell.

export function findCellAtPoint(table, pagePoint, fonts) {
  const {x, y} = toElementPoint(table, pagePoint);
  const boxes = getTableCellBoxes(table, fonts);
  const row = boxes.findLastIndex(([box]) => box.y <= y);
  const column = boxes[0].findLastIndex(box => box.x <= x);
  return {row: Math.max(row, 0), column: Math.max(column, 0)};
}

// Returns a page point.
export function getCellCenter(table, {row, column}, fonts) {
  const boxes = getTableCellBoxes(table, fonts);
  const rowBoxes = boxes[row] ?? boxes.at(-1);
  const {x, y} = getCenter(rowBoxes[column] ?? rowBoxes.at(-1));
  const rotatePoint = createPointMapper({
    origin: getCenter(table),
    rotation: table.rotation,
  });
  return rotatePoint(table.x + x, table.y + y);
}
