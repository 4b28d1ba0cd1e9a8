import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {showSheet} from '../sheets/sheet';
import {useInsertTools} from './use_insert_tools';

export function InsertButtons({editor}) {
  return useInsertTools(editor).map(({id, icon, title, onSelect}) => (
    <IconButton key={id} icon={icon} label={title} onPress={onSelect} />
  ));
}

// Replaces InsertButtons where they do not fit.
export function InsertSheetButton({editor}) {
  const {t} = useTranslation();
  const options = useInsertTools(editor);

  async function chooseTool() {
    const tool = await showSheet('tiles', {
      title: t('toolbar.insert'),
      options,
    });
    await tool?.onSelect();
  }

  return (
    <IconButton icon="add" label={t('toolbar.insert')} onPress={chooseTool} />
  );
}
