import {ScrollView, View} from 'react-native';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FolderCell} from '../cells/folder_cell';
import {RowCell} from '../cells/row_cell';
import {useStore} from '../hooks/store_context';
import {CORNER_RADIUS, createThemedStyles, TOUCH_TARGET} from '../theme/theme';
import {useFolderNames} from './use_folder_names';

// Includes the margin.
export const SIDEBAR_WIDTH = 284;
const SIDEBAR_MARGIN = 16;

const FolderRows = observer(function FolderRows({
  rootDisclosure,
  onSelectFolder,
}) {
  const {t} = useTranslation();
  const tree = useStore().library.folder_tree;
  const navigation = useNavigation();
  const {rootFolder} = useFolderNames();
  const styles = useStyles();

  function selectFolder(folderId) {
    tree.selectFolder(folderId);
    onSelectFolder?.();
  }

  function getDisclosure({id, name}) {
    return {
      label: t('library.subfolders', {name}),
      isExpanded: tree.isExpanded(id),
      onPress: () => tree.toggleExpanded(id),
    };
  }

  return (
    <View style={styles.rows}>
      <FolderCell
        folder={rootFolder}
        disclosure={rootDisclosure}
        onSelect={selectFolder}
      />
      {tree.visible_folders.map(folder => (
        <FolderCell
          key={folder.id}
          folder={folder}
          disclosure={folder.has_children && getDisclosure(folder)}
          onSelect={selectFolder}
        />
      ))}
      <RowCell
        icon="delete"
        title={t('recentlyDeleted.title')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
        style={styles.compactRow}
      />
    </View>
  );
});

// The folder tree of the wide layout.
export function FolderSidebar({onSelectFolder}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.sidebar]}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <FolderRows onSelectFolder={onSelectFolder} />
      </ScrollView>
    </View>
  );
}

// The folder tree of the narrow layout. Collapsed, it is one row that names the selected folder.
export const FolderPanel = observer(function FolderPanel() {
  const {t} = useTranslation();
  const tree = useStore().library.folder_tree;
  const {getFolderName} = useFolderNames();
  const styles = useStyles();
  const label = t('library.folders');
  const togglePanel = () => tree.togglePanel();

  return (
    <View style={styles.card}>
      {tree.is_panel_expanded ? (
        <FolderRows
          rootDisclosure={{label, isExpanded: true, onPress: togglePanel}}
        />
      ) : (
        <RowCell
          icon="folder"
          title={label}
          value={getFolderName(tree.selected_id)}
          aria-expanded={false}
          hasChevron
          onPress={togglePanel}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  sidebar: {
    width: SIDEBAR_WIDTH - SIDEBAR_MARGIN,
    marginStart: SIDEBAR_MARGIN,
    marginTop: 4,
    marginBottom: 12,
  },
  rows: {padding: 4},
  compactRow: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
}));
