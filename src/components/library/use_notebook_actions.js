import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';
import {useFolderNames} from './use_folder_names';
import {useLibraryPrompts} from './use_library_prompts';

// Returns the menu actions of the notebook. The caller must be an observer.
export function useNotebookActions(notebook) {
  const {t} = useTranslation();
  const {library, lock, feedback} = useStore();
  const prompts = useLibraryPrompts();
  const {getFolderName} = useFolderNames();
  const {id} = notebook;

  async function chooseCoverColor() {
    const colorName = await showSheet('coverColor', {
      selectedName: notebook.cover_color,
    });
    if (colorName) {
      library.setCoverColor(id, colorName);
    }
  }

  async function moveNotebook() {
    const folderId = await showSheet('folderPicker', {
      selectedId: notebook.folder_id,
    });
    if (folderId !== undefined && folderId !== notebook.folder_id) {
      library.moveNotebook(id, folderId);
      feedback.showToast(t('library.moved', {name: getFolderName(folderId)}));
    }
  }

  async function deleteNotebook() {
    if (await library.deleteNotebook(id)) {
      prompts.showUndoToast(t('library.notebookDeleted'), {
        kind: 'notebook',
        id,
      });
    }
  }

  return [
    prompts.createRenameAction({
      label: t('library.title'),
      initialText: notebook.title,
      onSubmit: title => library.renameNotebook(id, title),
    }),
    {
      id: 'coverColor',
      title: t('library.coverColor'),
      icon: 'palette',
      onSelect: chooseCoverColor,
    },
    prompts.createMoveAction(moveNotebook),
    !notebook.locked && {
      id: 'addLock',
      title: t('lock.addLock'),
      icon: 'lock',
      onSelect: () => lock.addLock(id),
    },
    notebook.locked &&
      lock.canAccessNotebook(notebook) && {
        id: 'lockNow',
        title: t('lock.lockNow'),
        icon: 'lock',
        onSelect: () => lock.closeNotebook(id),
      },
    notebook.locked && {
      id: 'removeLock',
      title: t('lock.removeLock'),
      icon: 'unlock',
      onSelect: () => lock.removeLock(id),
    },
    prompts.createDeleteAction(deleteNotebook),
  ];
}
