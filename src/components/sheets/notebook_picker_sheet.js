import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {NOTEBOOK_ROW_HEIGHT, NotebookRowCell} from '../cells/notebook_row_cell';
import {ActionButton} from '../controls/action_button';
import {useStore} from '../hooks/store_context';
import {SheetList} from '../library/sheet_list';
import {useLibraryPrompts} from '../library/use_library_prompts';
import {Sheet, useCloseSheet} from './sheet';

// Closes with the id of the chosen or newly created notebook.
export const NotebookPickerSheet = observer(function NotebookPickerSheet({
  payload,
}) {
  const {title, selectedId, suggestedTitle} = payload;
  const {t} = useTranslation();
  const {library} = useStore();
  const {promptNewNotebook} = useLibraryPrompts();
  const closeSheet = useCloseSheet();

  async function chooseNewNotebook() {
    const notebookId = await promptNewNotebook({suggestedTitle});
    if (notebookId) {
      closeSheet(notebookId);
    }
  }

  return (
    <Sheet
      title={title}
      isScrollable={false}
      footer={
        <ActionButton
          variant="secondary"
          icon="add"
          label={t('library.newNotebook')}
          onPress={chooseNewNotebook}
        />
      }>
      <SheetList
        data={library.notebooks}
        rowHeight={NOTEBOOK_ROW_HEIGHT}
        renderItem={({item}) => (
          <NotebookRowCell
            notebook={item}
            isSelected={item.id === selectedId}
            onPress={() => closeSheet(item.id)}
          />
        )}
      />
    </Sheet>
  );
});
