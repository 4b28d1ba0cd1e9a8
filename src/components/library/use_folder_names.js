import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';

export function useFolderNames() {
  const {t} = useTranslation();
  const {folder_tree} = useStore().library;
  const rootFolder = {id: null, name: t('library.rootFolder'), level: 0};

  function getFolderName(folderId) {
    return (folder_tree.getFolder(folderId) ?? rootFolder).name;
  }

  return {
    rootFolder,
    getFolderName,
    // Returns an empty string for the root.
    formatFolderPath: folderId =>
      folder_tree.getPath(folderId).map(getFolderName).join(' / '),
  };
}
