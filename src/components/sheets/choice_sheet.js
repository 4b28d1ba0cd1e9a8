import {ChoiceCell} from '../cells/choice_cell';
import {RowGroup} from '../cells/row_group';
import {Sheet, useCloseSheet} from './sheet';

// Closes with the value of the chosen option. An option is {value, title, description, icon}.
export function ChoiceSheet({payload}) {
  const {title, footer, options, selectedValue} = payload;
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title}>
      <RowGroup footer={footer}>
        {options.map(({value, ...rowProps}) => (
          <ChoiceCell
            key={String(value)}
            isSelected={value === selectedValue}
            onPress={() => closeSheet(value)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
