import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';
import {useLibraryPrompts} from './use_library_prompts';

export function useFolderActions() {
  const {t} = useTranslation();
  const {library, feedback} = useStore();
  const tree = library.folder_tree;
  const prompts = useLibraryPrompts();

  // Checks the level first, so that nobody types a name for a folder that cannot exist.
  function promptNewFolder(parentId) {
    return feedback.runReportingErrors(() => {
      tree.assertCanAddFolder(parentId);
      return showSheet('name', {
        title: t('library.newFolder'),
        label: t('library.name'),
        submitLabel: t('common.create'),
        onSubmit: name => tree.createFolder({name, parentId}),
      });
    });
  }

  async function moveFolder({id, parent_id}) {
    const parentId = await showSheet('folderPicker', {selectedId: parent_id});
    if (parentId !== undefined && parentId !== parent_id) {
      tree.moveFolder(id, parentId);
    }
  }

  async function deleteFolder({id, name}) {
    const isConfirmed =
      tree.isEmpty(id) ||
      (await feedback.requestConfirmation({
        title: t('library.deleteFolderTitle', {name}),
        message: t('library.deleteFolderMessage', {
          name: t('library.rootFolder'),
        }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      tree.deleteFolder(id);
    }
  }

  function getFolderActions(folder) {
    return [
      {
        id: 'newFolder',
        title: t('library.newFolder'),
        icon: 'newFolder',
        onSelect: () => promptNewFolder(folder.id),
      },
      ...(folder.id === null
        ? []
        : [
            prompts.createRenameAction({
              label: t('library.name'),
              initialText: folder.name,
              onSubmit: name => tree.renameFolder(folder.id, name),
            }),
            prompts.createMoveAction(() => moveFolder(folder)),
            prompts.createDeleteAction(() => deleteFolder(folder)),
          ]),
    ];
  }

  return {promptNewFolder, getFolderActions};
}
