import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';

// The only way into the editor. openNote resolves to whether the note opened.
export function useOpenNote() {
  const {t} = useTranslation();
  const {library, lock, feedback} = useStore();
  const navigation = useNavigation();

  return async function openNote({noteId, pageId, pageY, playFrom}) {
    const note = library.getNote(noteId);
    if (!note) {
      feedback.showToast(t('errors.note_not_found'));
      return false;
    }
    const isGranted = await lock.requestAccess(note.notebook_id);
    if (isGranted) {
      // With pop, an editor that is already in the stack gets the new params.
      navigation.navigate(
        'Editor',
        {noteId, pageId, pageY, playFrom},
        {pop: true},
      );
    }
    return isGranted;
  };
}
