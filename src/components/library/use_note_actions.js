import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';
import {useLibraryPrompts} from './use_library_prompts';

// Returns getNoteActions({id, notebook_id, title, video_id}). The action ids are rename, move,
// linkLecture (only for a note with no lecture), exportPdf and delete.
export function useNoteActions() {
  const {t} = useTranslation();
  const {library, feedback} = useStore();
  const prompts = useLibraryPrompts();

  async function moveNote(note) {
    const notebookId = await showSheet('notebookPicker', {
      title: t('library.moveTo'),
      selectedId: note.notebook_id,
    });
    if (notebookId && (await library.moveNote(note.id, notebookId))) {
      feedback.showToast(
        t('library.moved', {name: library.getNotebook(notebookId).title}),
      );
    }
  }

  async function linkLecture(note) {
    const videoId = await showSheet('lecturePicker');
    if (videoId) {
      library.linkLecture(note.id, videoId);
    }
  }

  function deleteNote({id}) {
    library.deleteNote(id);
    prompts.showUndoToast(t('library.noteDeleted'), {kind: 'note', id});
  }

  return function getNoteActions(note) {
    return [
      prompts.createRenameAction({
        label: t('library.title'),
        initialText: note.title,
        onSubmit: title => library.renameNote(note.id, title),
      }),
      prompts.createMoveAction(() => moveNote(note)),
      !note.video_id && {
        id: 'linkLecture',
        title: t('library.linkLecture'),
        icon: 'link',
        onSelect: () => linkLecture(note),
      },
      {
        id: 'exportPdf',
        title: t('library.exportPdf'),
        icon: 'pdf',
        onSelect: () => showSheet('exportPdf', {noteId: note.id}),
      },
      prompts.createDeleteAction(() => deleteNote(note)),
    ].filter(Boolean);
  };
}
