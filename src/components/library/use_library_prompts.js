import {useTranslation} from 'react-i18next';
import {MAX_NOTEBOOK_TITLE_LENGTH} from '../../stores/LibraryStore';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';

// The forms, menu actions and toasts that folders, notebooks and notes share.
export function useLibraryPrompts() {
  const {t} = useTranslation();
  const {library, feedback} = useStore();

  return {
    // Resolves to the new notebook's id, or to undefined if the form is dismissed.
    promptNewNotebook({folderId, suggestedTitle}) {
      return showSheet('name', {
        title: t('library.newNotebook'),
        label: t('library.title'),
        submitLabel: t('common.create'),
        initialText: [...(suggestedTitle ?? '')]
          .slice(0, MAX_NOTEBOOK_TITLE_LENGTH)
          .join(''),
        onSubmit: title => library.createNotebook({title, folderId}),
      });
    },

    // form is {label, initialText, onSubmit}.
    createRenameAction(form) {
      const title = t('common.rename');
      return {
        id: 'rename',
        title,
        icon: 'edit',
        onSelect: () =>
          showSheet('name', {title, submitLabel: t('common.save'), ...form}),
      };
    },

    createMoveAction(onSelect) {
      return {id: 'move', title: t('common.move'), icon: 'move', onSelect};
    },

    createDeleteAction(onSelect) {
      return {
        id: 'delete',
        title: t('common.delete'),
        icon: 'delete',
        isDestructive: true,
        onSelect,
      };
    },

    // deletedItem is {kind, id}.
    showUndoToast(message, deletedItem) {
      feedback.showToast(message, {
        label: t('common.undo'),
        onPress: () =>
          feedback.runReportingErrors(() =>
            library.recently_deleted.restoreItem(deletedItem),
          ),
      });
    },
  };
}
