import {Icon} from '../controls/icon';
import {RowCell} from './row_cell';

export function ChoiceCell({isSelected, ...rowProps}) {
  return (
    <RowCell
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" color="accent" />}
      {...rowProps}
    />
  );
}
