import {useEffect, useRef} from 'react';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {
  createTextBlock,
  getTableCellBoxes,
} from '../../rendering/element_layout';
import {setCellText} from '../../utils/table_cells';
import {useServices, useStore} from '../hooks/store_context';
import {ElementTextInput} from './element_text_input';

export const TableInputs = observer(function TableInputs({table, scale}) {
  const {t} = useTranslation();
  const {elements} = useStore();
  const {fonts} = useServices();
  const activeInputRef = useRef(null);
  const {cells, rows, cols} = table.payload;
  const activeCell = elements.selected_cell;

  useEffect(() => {
    activeInputRef.current?.focus();
  }, [activeCell.row, activeCell.column, rows, cols]);

  return getTableCellBoxes(table, fonts).flatMap((boxes, row) =>
    boxes.map((box, column) => {
      const isActive = row === activeCell.row && column === activeCell.column;
      return (
        <ElementTextInput
          key={`${row} ${column}`}
          ref={isActive ? activeInputRef : null}
          aria-label={t('elements.cell', {row: row + 1, column: column + 1})}
          box={box}
          textBlock={createTextBlock(table, cells[row][column], box)}
          scale={scale}
          isHighlighted={isActive}
          onFocus={() => elements.selectCell({row, column})}
          onChangeText={text =>
            elements.updateContent(payload =>
              setCellText(payload, {row, column}, text),
            )
          }
        />
      );
    }),
  );
});
