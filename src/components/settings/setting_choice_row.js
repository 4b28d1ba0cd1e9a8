import {observer} from 'mobx-react';
import {RowCell} from '../cells/row_cell';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';

// Shows the setting named settingName and opens a sheet with its options.
export const SettingChoiceRow = observer(function SettingChoiceRow({
  settingName,
  icon,
  title,
  explanation,
  options,
}) {
  const {settings} = useStore();
  const selectedValue = settings[settingName];

  async function chooseValue() {
    const value = await showSheet('choice', {
      title,
      footer: explanation,
      options,
      selectedValue,
    });
    if (value !== undefined) {
      settings.updateSettings({[settingName]: value});
    }
  }

  return (
    <RowCell
      icon={icon}
      title={title}
      value={options.find(option => option.value === selectedValue)?.title}
      hasChevron
      onPress={chooseValue}
    />
  );
});
