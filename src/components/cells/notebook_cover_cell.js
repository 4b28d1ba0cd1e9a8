import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {MenuButton, MenuItemTouchable} from '../controls/menus';
import {useStore} from '../hooks/store_context';
import {COVER_ASPECT_RATIO, CoverArt} from '../library/cover_art';
import {useNotebookActions} from '../library/use_notebook_actions';
import {LIGHT_COLORS} from '../theme/palette';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';

export const NotebookCoverCell = observer(function NotebookCoverCell({
  notebook,
  width,
  onPress,
}) {
  const {t} = useTranslation();
  const {library, lock} = useStore();
  const actions = useNotebookActions(notebook);
  const styles = useStyles();
  const noteCountText = t('library.noteCount', {
    count: library.countNotes(notebook.id),
  });
  const isOpen = lock.canAccessNotebook(notebook);
  const lockText = isOpen ? t('lock.unlocked') : t('lock.locked');
  // The text sits between the spine and the elastic band, which scale with the cover.
  const coverSize = {
    minHeight: width / COVER_ASPECT_RATIO,
    paddingStart: width * 0.135,
    paddingEnd: width * 0.2,
    paddingTop: width * 0.17,
  };

  return (
    <View>
      <MenuItemTouchable
        actions={actions}
        aria-label={[notebook.title, noteCountText, notebook.locked && lockText]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
        style={[styles.cover, coverSize]}>
        <CoverArt colorName={notebook.cover_color} />
        <View style={styles.label}>
          <View style={styles.labelBorder}>
            <AppText
              variant="label"
              numberOfLines={4}
              android_hyphenationFrequency="normal"
              style={styles.title}>
              {notebook.title}
            </AppText>
          </View>
        </View>
        <View style={styles.footer}>
          {notebook.locked && (
            <Icon name={isOpen ? 'unlock' : 'lock'} size={16} color="onCover" />
          )}
          <AppText variant="caption" color="onCover" style={styles.noteCount}>
            {noteCountText}
          </AppText>
        </View>
      </MenuItemTouchable>
      <View style={styles.menuButton}>
        <MenuButton
          actions={actions}
          color="onCover"
          label={t('library.actionsFor', {name: notebook.title})}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  cover: {
    paddingBottom: 8,
    justifyContent: 'space-between',
    borderRadius: 4,
    borderTopEndRadius: 16,
    borderBottomEndRadius: 14,
    boxShadow: `0 4px 10px ${colors.shadow}`,
  },
  // The label is paper, so its colours are the same in both themes.
  label: {padding: 3, borderRadius: 6, backgroundColor: colors.paper},
  labelBorder: {
    minHeight: 56,
    paddingHorizontal: 2,
    paddingVertical: 6,
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: LIGHT_COLORS.divider,
  },
  title: {textAlign: 'center', color: LIGHT_COLORS.text},
  footer: {
    minHeight: TOUCH_TARGET,
    paddingEnd: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  noteCount: {flexShrink: 1, fontWeight: '600'},
  menuButton: {position: 'absolute', bottom: 8, end: '14%'},
}));
