import {useDeferredValue, useEffect, useLayoutEffect, useState} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {useHeaderHeight} from '@react-navigation/elements';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/controls/icon_button';
import {SafeArea} from '../../components/controls/safe_area';
import {HeaderActions} from '../../components/header/header_actions';
import {useStore} from '../../components/hooks/store_context';
import {FolderSidebar} from '../../components/library/folder_navigation';
import {NotebookGrid} from '../../components/library/notebook_grid';
import {SearchField} from '../../components/library/search_field';
import {SearchResults} from '../../components/library/search_results';
import {useFolderActions} from '../../components/library/use_folder_actions';
import {useLibraryPrompts} from '../../components/library/use_library_prompts';

const MIN_WIDTH_FOR_SIDEBAR = 700;

// Both buttons create in the selected folder.
function LibraryHeaderActions({onCreated}) {
  const {t} = useTranslation();
  const tree = useStore().library.folder_tree;
  const {promptNewFolder} = useFolderActions();
  const {promptNewNotebook} = useLibraryPrompts();

  function handleFormResult(createdId) {
    if (createdId) {
      onCreated();
    }
  }

  return (
    <HeaderActions>
      <IconButton
        icon="newFolder"
        color="accent"
        label={t('library.newFolder')}
        onPress={() => promptNewFolder(tree.selected_id).then(handleFormResult)}
      />
      <IconButton
        icon="add"
        color="accent"
        label={t('library.newNotebook')}
        onPress={() =>
          promptNewNotebook({folderId: tree.selected_id}).then(handleFormResult)
        }
      />
    </HeaderActions>
  );
}

export function Library({navigation}) {
  const hasSidebar = useWindowDimensions().width >= MIN_WIDTH_FOR_SIDEBAR;
  const headerHeight = useHeaderHeight();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <LibraryHeaderActions onCreated={() => setQuery('')} />
      ),
    });
  }, [navigation]);

  useEffect(
    () => navigation.addListener('blur', () => Keyboard.dismiss()),
    [navigation],
  );

  return (
    <SafeArea edges={['left', 'right']} style={styles.screen}>
      {hasSidebar && <FolderSidebar onSelectFolder={() => setQuery('')} />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.content}>
        <SearchField query={query} onChangeQuery={setQuery} />
        {deferredQuery === '' ? (
          <NotebookGrid hasSidebar={hasSidebar} />
        ) : (
          <SearchResults query={deferredQuery} />
        )}
      </KeyboardAvoidingView>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  screen: {flexDirection: 'row'},
  content: {flex: 1},
});
