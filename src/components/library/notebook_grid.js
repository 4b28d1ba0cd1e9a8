import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BackupBanner} from '../backup/backup_banner';
import {NotebookCoverCell} from '../cells/notebook_cover_cell';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {EmptyState} from '../feedback/empty_state';
import {useStore} from '../hooks/store_context';
import {ContinueCard} from '../playback/continue_card';
import {CardGrid} from './card_grid';
import {FolderPanel, SIDEBAR_WIDTH} from './folder_navigation';
import {useFolderNames} from './use_folder_names';
import {useLibraryPrompts} from './use_library_prompts';

// The selected folder's notebooks, below the banner, the Continue card and the folder's heading.
export const NotebookGrid = observer(function NotebookGrid({hasSidebar}) {
  const {t} = useTranslation();
  const {library} = useStore();
  const navigation = useNavigation();
  const {promptNewNotebook} = useLibraryPrompts();
  const {getFolderName} = useFolderNames();
  const folderId = library.folder_tree.selected_id;
  const isLibraryEmpty = library.notebooks.length === 0;

  return (
    <CardGrid
      records={library.listNotebooks(folderId)}
      sidebarWidth={hasSidebar ? SIDEBAR_WIDTH : 0}
      renderCard={(notebook, width) => (
        <NotebookCoverCell
          notebook={notebook}
          width={width}
          onPress={() =>
            navigation.navigate('Notebook', {notebookId: notebook.id})
          }
        />
      )}
      header={
        <View style={styles.header}>
          <BackupBanner />
          <ContinueCard />
          {hasSidebar ? (
            <AppText role="heading" variant="title" style={styles.folderName}>
              {getFolderName(folderId)}
            </AppText>
          ) : (
            <FolderPanel />
          )}
        </View>
      }
      emptyState={
        <EmptyState
          icon={isLibraryEmpty ? 'notebook' : 'folder'}
          message={
            isLibraryEmpty ? t('library.empty') : t('library.emptyFolder')
          }>
          <ActionButton
            icon="add"
            label={t('library.newNotebook')}
            onPress={() => promptNewNotebook({folderId})}
          />
        </EmptyState>
      }
    />
  );
});

const styles = StyleSheet.create({
  header: {paddingVertical: 8, gap: 12},
  folderName: {marginTop: 4},
});
