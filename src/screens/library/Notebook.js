import {useEffect, useLayoutEffect} from 'react';
import {observer} from 'mobx-react';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {NoteCardCell} from '../../components/cells/note_card_cell';
import {ActionButton} from '../../components/controls/action_button';
import {IconButton} from '../../components/controls/icon_button';
import {MenuButton} from '../../components/controls/menus';
import {SafeArea} from '../../components/controls/safe_area';
import {EmptyState} from '../../components/feedback/empty_state';
import {HeaderActions} from '../../components/header/header_actions';
import {useStore} from '../../components/hooks/store_context';
import {AccessGate} from '../../components/library/access_gate';
import {CardGrid} from '../../components/library/card_grid';
import {useNotebookActions} from '../../components/library/use_notebook_actions';
import {useOpenNote} from '../../components/library/use_open_note';

function useStartNote(notebookId) {
  const {library, feedback} = useStore();
  const navigation = useNavigation();
  const openNote = useOpenNote();
  return function startNote() {
    // The second tap of a double tap arrives while the editor is sliding in.
    if (navigation.isFocused()) {
      feedback.runReportingErrors(() =>
        openNote({noteId: library.createNote({notebookId})}),
      );
    }
  };
}

const NotebookHeaderActions = observer(function NotebookHeaderActions({
  notebook,
}) {
  const {t} = useTranslation();
  const {lock} = useStore();
  const actions = useNotebookActions(notebook);
  const startNote = useStartNote(notebook.id);
  return (
    lock.canAccess(notebook.id) && (
      <HeaderActions>
        <MenuButton actions={actions} color="accent" />
        <IconButton
          icon="newNote"
          color="accent"
          label={t('library.newNote')}
          onPress={startNote}
        />
      </HeaderActions>
    )
  );
});

const NoteGrid = observer(function NoteGrid({notebookId}) {
  const {t} = useTranslation();
  const notes = useStore().library.listNotes(notebookId);
  const openNote = useOpenNote();
  const startNote = useStartNote(notebookId);

  if (notes.length === 0) {
    return (
      <EmptyState icon="note" message={t('library.emptyNotebook')}>
        <ActionButton
          icon="newNote"
          label={t('library.newNote')}
          onPress={startNote}
        />
      </EmptyState>
    );
  }
  return (
    <CardGrid
      records={notes}
      renderCard={(note, width) => (
        <NoteCardCell
          note={note}
          width={width}
          onPress={() => openNote({noteId: note.id})}
        />
      )}
    />
  );
});

export const Notebook = observer(function Notebook({navigation, route}) {
  const {notebookId} = route.params;
  const {library, lock} = useStore();
  const notebook = library.notebooks.find(({id}) => id === notebookId);
  const isFocused = useIsFocused();
  // Leaving at a relock behind the editor makes cancelling there return to the Library.
  const shouldLeave =
    !notebook || (!isFocused && !lock.canAccessNotebook(notebook));

  useLayoutEffect(() => {
    if (notebook) {
      navigation.setOptions({
        title: notebook.title,
        headerRight: () => <NotebookHeaderActions notebook={notebook} />,
      });
    }
  }, [navigation, notebook]);

  useEffect(() => {
    if (shouldLeave) {
      navigation.popToTop();
    }
  }, [navigation, shouldLeave]);

  return (
    <SafeArea edges={['left', 'right']}>
      {notebook && (
        <AccessGate notebookId={notebookId} onDenied={navigation.goBack}>
          <NoteGrid notebookId={notebookId} />
        </AccessGate>
      )}
    </SafeArea>
  );
});
