import {useLayoutEffect} from 'react';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {NotebookCoverCell} from '../../components/cells/notebook_cover_cell';
import {IconButton} from '../../components/controls/icon_button';
import {useStore} from '../../components/hooks/store_context';
import {CardGrid} from '../../components/library/card_grid';
import {useLibraryPrompts} from '../../components/library/use_library_prompts';

function LibraryHeaderActions() {
  const {t} = useTranslation();
  const {promptNewNotebook} = useLibraryPrompts();
  return (
    <IconButton
      icon="add"
      color="accent"
      label={t('library.newNotebook')}
      onPress={() => promptNewNotebook({})}
    />
  );
}

export const Library = observer(function Library({navigation}) {
  const {library} = useStore();
  useLayoutEffect(() => {
    navigation.setOptions({headerRight: () => <LibraryHeaderActions />});
  }, [navigation]);
  return (
    <CardGrid
      records={library.notebooks}
      renderCard={(notebook, width) => (
        <NotebookCoverCell
          notebook={notebook}
          width={width}
          onPress={() =>
            navigation.navigate('Notebook', {notebookId: notebook.id})
          }
        />
      )}
    />
  );
});
