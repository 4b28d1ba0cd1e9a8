import {useCallback, useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useFocusEffect} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {DeletedItemCell} from '../../components/cells/deleted_item_cell';
import {LockedNotebookCell} from '../../components/cells/locked_notebook_cell';
import {ActionButton} from '../../components/controls/action_button';
import {AppText} from '../../components/controls/app_text';
import {SafeArea} from '../../components/controls/safe_area';
import {EmptyState} from '../../components/feedback/empty_state';
import {useStore} from '../../components/hooks/store_context';
import {useFolderNames} from '../../components/library/use_folder_names';
import {READABLE_WIDTH} from '../../components/theme/theme';

function useConfirmPurge() {
  const {t} = useTranslation();
  const {library, feedback} = useStore();
  return async function confirmPurge(title, items) {
    const isConfirmed = await feedback.requestConfirmation({
      title,
      message: t('recentlyDeleted.deleteMessage'),
      confirmLabel: t('recentlyDeleted.deleteNow'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await feedback.runReportingErrors(() =>
        library.recently_deleted.purgeItems(items),
      );
    }
  };
}

const DeleteAllButton = observer(function DeleteAllButton() {
  const {t} = useTranslation();
  const items = useStore().library.recently_deleted.all_items;
  const confirmPurge = useConfirmPurge();
  return (
    <ActionButton
      variant="plain"
      label={t('recentlyDeleted.deleteAll')}
      // A native header does not grow with the text size.
      maxFontSizeMultiplier={1.3}
      disabled={items.length === 0}
      onPress={() => confirmPurge(t('recentlyDeleted.deleteAllTitle'), items)}
    />
  );
});

const ListHeader = observer(function ListHeader() {
  const {t} = useTranslation();
  const {library} = useStore();
  return (
    <>
      <AppText
        variant="detail"
        color="secondaryText"
        style={styles.explanation}>
        {t('recentlyDeleted.explanation')}
      </AppText>
      {library.recently_deleted.closed_notebooks.map(notebook => (
        <LockedNotebookCell
          key={notebook.id}
          notebook={notebook}
          description={t('recentlyDeleted.unlockToSee')}
        />
      ))}
    </>
  );
});

export const RecentlyDeleted = observer(function RecentlyDeleted({navigation}) {
  const {t} = useTranslation();
  const {library, feedback} = useStore();
  const recentlyDeleted = library.recently_deleted;
  const {getFolderName} = useFolderNames();
  const confirmPurge = useConfirmPurge();

  useLayoutEffect(() => {
    navigation.setOptions({headerRight: () => <DeleteAllButton />});
  }, [navigation]);

  useFocusEffect(
    useCallback(() => {
      feedback.runReportingErrors(recentlyDeleted.purgeExpiredItems);
    }, [feedback, recentlyDeleted]),
  );

  function restoreItem(item) {
    recentlyDeleted.restoreItem(item);
    const notebook = library.getNotebook(item.notebook_id);
    const name =
      item.kind === 'note' ? notebook.title : getFolderName(notebook.folder_id);
    feedback.showToast(t('recentlyDeleted.restored', {name}));
  }

  if (recentlyDeleted.all_items.length === 0) {
    return (
      <EmptyState
        icon="delete"
        title={t('recentlyDeleted.emptyTitle')}
        message={t('recentlyDeleted.explanation')}
      />
    );
  }
  return (
    <SafeArea edges={['left', 'right']}>
      <View style={styles.column}>
        <FlashList
          data={recentlyDeleted.visible_items}
          keyExtractor={item => item.id}
          ListHeaderComponent={<ListHeader />}
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item}) => (
            <DeletedItemCell
              item={item}
              onRestore={() =>
                feedback.runReportingErrors(() => restoreItem(item))
              }
              onPurge={() =>
                confirmPurge(t('recentlyDeleted.deleteNowTitle'), [item])
              }
            />
          )}
        />
      </View>
    </SafeArea>
  );
});

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
  },
  explanation: {paddingHorizontal: 16, paddingVertical: 8},
});
