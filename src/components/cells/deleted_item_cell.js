import {useWindowDimensions, View} from 'react-native';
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

// At the default text size. With less room, the buttons wrap below the summary.
const MIN_SUMMARY_WIDTH = 220;

export const DeletedItemCell = observer(function DeletedItemCell({
  item,
  onRestore,
  onPurge,
}) {
  const {t} = useTranslation();
  const {library} = useStore();
  const {fontScale} = useWindowDimensions();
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
          style={[styles.summary, {flexBasis: MIN_SUMMARY_WIDTH * fontScale}]}
        />
        <View style={styles.buttons}>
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
      </View>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingEnd: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.background,
  },
  summary: {flexGrow: 1, flexShrink: 1, paddingEnd: 0},
  buttons: {flexDirection: 'row', alignItems: 'center'},
  restoreButton: {paddingHorizontal: 8},
}));
