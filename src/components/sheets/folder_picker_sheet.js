import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ChoiceCell} from '../cells/choice_cell';
import {useStore} from '../hooks/store_context';
import {SheetList} from '../library/sheet_list';
import {useFolderNames} from '../library/use_folder_names';
import {Sheet, useCloseSheet} from './sheet';

const ROW_HEIGHT = 52;
const LEVEL_INDENT = 16;

// Closes with the chosen folder's id, which is null for the root.
export const FolderPickerSheet = observer(function FolderPickerSheet({
  payload,
}) {
  const {t} = useTranslation();
  const {folders} = useStore().library.folder_tree;
  const {rootFolder} = useFolderNames();
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={t('library.moveTo')} isScrollable={false}>
      <SheetList
        data={[rootFolder, ...folders]}
        rowHeight={ROW_HEIGHT}
        renderItem={({item}) => (
          <ChoiceCell
            icon={item.id ? 'folder' : 'library'}
            title={item.name}
            isSelected={item.id === payload.selectedId}
            style={{paddingStart: LEVEL_INDENT * (item.level + 1)}}
            onPress={() => closeSheet(item.id)}
          />
        )}
      />
    </Sheet>
  );
});
