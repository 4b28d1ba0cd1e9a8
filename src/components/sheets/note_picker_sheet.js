import {useState} from 'react';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {NOTEBOOK_ROW_HEIGHT, NotebookRowCell} from '../cells/notebook_row_cell';
import {RowCell} from '../cells/row_cell';
import {ActionButton} from '../controls/action_button';
import {EmptyState} from '../feedback/empty_state';
import {useStore} from '../hooks/store_context';
import {useDateFormat} from '../hooks/use_date_format';
import {NoteThumbnail} from '../library/note_thumbnail';
import {SheetList} from '../library/sheet_list';
import {Sheet, useCloseSheet} from './sheet';

const NOTE_ROW_HEIGHT = 76;

const NotebookOptions = observer(function NotebookOptions({onChoose}) {
  const {t} = useTranslation();
  const {notebooks} = useStore().library;
  return notebooks.length === 0 ? (
    <EmptyState icon="notebook" message={t('library.empty')} />
  ) : (
    <SheetList
      data={notebooks}
      rowHeight={NOTEBOOK_ROW_HEIGHT}
      renderItem={({item}) => (
        <NotebookRowCell
          notebook={item}
          hasChevron
          onPress={() => onChoose(item)}
        />
      )}
    />
  );
});

const NoteOptions = observer(function NoteOptions({notebookId, onChoose}) {
  const {t} = useTranslation();
  const notes = useStore().library.listNotes(notebookId);
  const {formatShortDate} = useDateFormat();
  return notes.length === 0 ? (
    <EmptyState icon="note" message={t('library.emptyNotebook')} />
  ) : (
    <SheetList
      data={notes}
      rowHeight={NOTE_ROW_HEIGHT}
      renderItem={({item}) => (
        <RowCell
          leading={<NoteThumbnail noteId={item.id} />}
          title={item.title}
          description={formatShortDate(item.updated_at)}
          onPress={() => onChoose(item.id)}
        />
      )}
    />
  );
});

// Closes with the chosen note's id. It lists the notebooks again if the chosen one relocks.
export const NotePickerSheet = observer(function NotePickerSheet({payload}) {
  const {t} = useTranslation();
  const {lock, feedback} = useStore();
  const closeSheet = useCloseSheet();
  const [notebook, setNotebook] = useState(null);
  const showsNotes = notebook !== null && lock.canAccess(notebook.id);

  function chooseNotebook(chosenNotebook) {
    feedback.runReportingErrors(async () => {
      if (await lock.requestAccess(chosenNotebook.id)) {
        setNotebook(chosenNotebook);
      }
    });
  }

  return (
    <Sheet
      title={showsNotes ? notebook.title : payload.title}
      isScrollable={false}
      footer={
        showsNotes && (
          <ActionButton
            variant="secondary"
            label={t('common.back')}
            onPress={() => setNotebook(null)}
          />
        )
      }>
      {showsNotes ? (
        <NoteOptions notebookId={notebook.id} onChoose={closeSheet} />
      ) : (
        <NotebookOptions onChoose={chooseNotebook} />
      )}
    </Sheet>
  );
});
