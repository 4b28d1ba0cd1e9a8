import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';

export function useFolderNames() {
  const {t} = useTranslation();
  const {folder_tree} = useStore().library;

  function getFolderName(folderId) {
    return folder_tree.getFolder(folderId)?.name ?? t('library.rootFolder');
  }

  return {
    getFolderName,
    // Returns an empty string for the root.
    formatFolderPath: folderId =>
      folder_tree.getPath(folderId).map(getFolderName).join(' / '),
  };
}
