import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {HEADER_HEIGHT} from '../../utils/editor_layout';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {MenuButton} from '../controls/menus';
import {useStore} from '../hooks/store_context';
import {useNoteActions} from '../library/use_note_actions';
import {CONTROL_FONT_SCALE_LIMIT} from '../playback/time_text';
import {showSheet} from '../sheets/sheet';
import {usePlayerSizeActions} from '../split_view/use_player_size_actions';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';
import {ReviewModeButton} from '../timestamps/review_mode_button';

const NOTE_ACTION_IDS = ['rename', 'linkLecture', 'exportPdf'];
// In a narrower window, a title of two lines would break inside a word.
const MIN_WINDOW_WIDTH_FOR_WRAPPING = 360;
const PADDING = 4;
const BUTTONS_WIDTH = 6 * TOUCH_TARGET;
// Either set of tools that can share the row is about this wide.
const TOOLS_WIDTH = 320;
// At the default text size. With less, Review mode and Pages move into the menu.
const MIN_TITLE_WIDTH = 72;

const EditorMenu = observer(function EditorMenu({
  editor,
  split,
  overflowActions,
}) {
  const {t} = useTranslation();
  const {playback} = useStore();
  const getNoteActions = useNoteActions();
  const playerActions = Object.values(usePlayerSizeActions(split));
  const {note_id: id, title, video_id} = editor;
  const actions = [
    ...overflowActions,
    ...getNoteActions({id, title, video_id}).filter(action =>
      NOTE_ACTION_IDS.includes(action.id),
    ),
    {
      id: 'timestamps',
      title: t('timestamps.title'),
      icon: 'list',
      onSelect: () => showSheet('noteTimestamps'),
    },
    ...(playback.video_id ? playerActions : []),
  ];
  return <MenuButton actions={actions} />;
});

// children are the tools that share the header's row.
export const EditorHeader = observer(function EditorHeader({
  editor,
  split,
  isCompact,
  hasReviewLabel,
  isPagePanelOpen,
  onTogglePagePanel,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {playback} = useStore();
  const {width, fontScale} = useWindowDimensions();
  const canWrapTitle =
    isCompact && fontScale <= 1 && width >= MIN_WINDOW_WIDTH_FOR_WRAPPING;
  const toolsWidth = Children.toArray(children).length > 0 ? TOOLS_WIDTH : 0;
  const titleWidth = split.width - 2 * PADDING - BUTTONS_WIDTH - toolsWidth;
  const hasAllButtons = titleWidth >= MIN_TITLE_WIDTH * fontScale;
  const overflowActions = [
    {
      id: 'reviewMode',
      title: t('playback.reviewMode'),
      icon: 'review',
      isChecked: playback.is_review_mode,
      onSelect: () => playback.toggleReviewMode(),
    },
    {
      id: 'pages',
      title: t('pagePanel.title'),
      icon: 'pages',
      isChecked: isPagePanelOpen,
      onSelect: onTogglePagePanel,
    },
  ];
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton
        icon="back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant={isCompact ? 'label' : 'heading'}
        numberOfLines={canWrapTitle ? 2 : 1}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        style={styles.title}>
        {editor.title}
      </AppText>
      {children}
      <IconButton
        icon="undo"
        label={t('common.undo')}
        disabled={!editor.can_undo}
        onPress={() => editor.undoEdit()}
      />
      <IconButton
        icon="redo"
        label={t('toolbar.redo')}
        disabled={!editor.can_redo}
        onPress={() => editor.redoEdit()}
      />
      {hasAllButtons && (
        <>
          <ReviewModeButton hasLabel={hasReviewLabel} />
          <IconButton
            icon="pages"
            label={t('pagePanel.title')}
            isSelected={isPagePanelOpen}
            onPress={onTogglePagePanel}
          />
        </>
      )}
      <EditorMenu
        editor={editor}
        split={split}
        overflowActions={hasAllButtons ? [] : overflowActions}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  header: {
    height: HEADER_HEIGHT,
    paddingHorizontal: PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  title: {flex: 1, minWidth: 0},
}));
