import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../controls/action_button';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/store_context';
import {SmallCover} from '../library/cover_art';
import {NoteThumbnail} from '../library/note_thumbnail';
import {createThemedStyles} from '../theme/theme';
import {RowCell} from './row_cell';
import {SwipeToDelete} from './swipe_to_delete';

export const DeletedItemCell = observer(function DeletedItemCell({
  item,
  onRestore,
  onPurge,
}) {
  const {t} = useTranslation();
  const {library} = useStore();
  const styles = useStyles();
  const isNotebook = item.kind === 'notebook';
  const details = [
    isNotebook
      ? t('library.noteCount', {count: library.countNotes(item.id)})
      : library.getStoredNotebook(item.notebook_id)?.title,
    t('recentlyDeleted.daysLeft', {
      count: library.recently_deleted.getRemainingDays(item),
    }),
  ];

  return (
    <SwipeToDelete key={item.id} onDelete={onPurge}>
      <View style={styles.row}>
        <RowCell
          leading={
            isNotebook ? (
              <SmallCover colorName={item.cover_color} />
            ) : (
              <NoteThumbnail noteId={item.id} />
            )
          }
          title={item.title}
          description={details.join(' · ')}
          style={styles.summary}
        />
        <ActionButton
          variant="plain"
          label={t('common.restore')}
          aria-label={t('recentlyDeleted.restoreItem', {name: item.title})}
          onPress={onRestore}
          style={styles.restoreButton}
        />
        <IconButton
          icon="delete"
          color="danger"
          label={t('recentlyDeleted.deleteItem', {name: item.title})}
          onPress={onPurge}
        />
      </View>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingEnd: 4,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.background,
  },
  summary: {flex: 1, paddingEnd: 0},
  restoreButton: {maxWidth: '40%', paddingHorizontal: 8},
}));
