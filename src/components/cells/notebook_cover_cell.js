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

// Fractions of the cover's width: the label sits between the spine and the elastic band.
const LABEL_START = 0.125;
const LABEL_END = 0.165;
const LABEL_TOP = 0.17;
const LABEL_INSET = 6;

const MIN_TITLE_SIZE = 11;
const MAX_TITLE_SIZE = 16;
const AVERAGE_LETTER_WIDTH_EM = 0.6;
// Latin, Greek and Cyrillic.
const ALPHABETIC_WORD_PATTERN = /[!-\u052f]+/g;

// Shrinks the title so that a long word such as "Thermodynamics" fits on one line.
function getTitleFont(title, coverWidth) {
  const lineWidth =
    coverWidth * (1 - LABEL_START - LABEL_END) - 2 * LABEL_INSET;
  const words = title.match(ALPHABETIC_WORD_PATTERN) ?? [];
  const letterCount = Math.max(1, ...words.map(word => word.length));
  const fittingSize = lineWidth / letterCount / AVERAGE_LETTER_WIDTH_EM;
  const fontSize = Math.min(
    MAX_TITLE_SIZE,
    Math.max(MIN_TITLE_SIZE, fittingSize),
  );
  return {fontSize, lineHeight: Math.round(fontSize * 1.35)};
}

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
  const coverSize = {
    minHeight: width / COVER_ASPECT_RATIO,
    paddingStart: width * LABEL_START,
    paddingEnd: width * LABEL_END,
    paddingTop: width * LABEL_TOP,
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
              style={[styles.title, getTitleFont(notebook.title, width)]}>
              {notebook.title}
            </AppText>
          </View>
        </View>
        {notebook.locked && (
          <View style={styles.lock}>
            <Icon name={isOpen ? 'unlock' : 'lock'} color="onCover" />
          </View>
        )}
        <View style={styles.footer}>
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
  lock: {paddingTop: 8, alignItems: 'center'},
  footer: {
    minHeight: TOUCH_TARGET,
    paddingEnd: 28,
    justifyContent: 'center',
  },
  noteCount: {fontWeight: '600'},
  menuButton: {position: 'absolute', bottom: 8, end: '11%'},
}));
