import {View} from 'react-native';
import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../../ink/page_size';
import {AppText} from '../controls/app_text';
import {MenuButton} from '../controls/menus';
import {Touchable} from '../controls/touchable';
import {PageImage} from '../pages/page_image';
import {usePageActions} from '../pages/use_page_actions';
import {createThemedStyles} from '../theme/theme';

const DRAG_DELAY_MS = 250;
const ROW_PADDING = 4;
const RING_WIDTH = 2;
const RING_GAP = 2;

export function getPageCellHeight(imageWidth) {
  const imageHeight = Math.ceil((imageWidth * PAGE_HEIGHT) / PAGE_WIDTH);
  return imageHeight + 2 * (ROW_PADDING + RING_WIDTH + RING_GAP);
}

export const PageCell = observer(function PageCell({
  editor,
  pageId,
  imageWidth,
  isDragged,
  onDragStart,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pageIndex = editor.getPageIndex(pageId);
  const actions = usePageActions(editor, pageId, pageIndex);
  // As a computed value, it renders only the two cells whose state changes.
  const isCurrent = computed(() => pageId === editor.current_page.id).get();
  const number = pageIndex + 1;
  return (
    <View style={[styles.row, {height: getPageCellHeight(imageWidth)}]}>
      <Touchable
        aria-label={t('pagePanel.page', {number})}
        aria-selected={isCurrent}
        onPress={() => editor.scrollToPage(pageId)}
        onLongPress={onDragStart}
        delayLongPress={DRAG_DELAY_MS}
        style={[
          styles.ring,
          isCurrent && styles.currentRing,
          isDragged && styles.dragged,
        ]}>
        <PageImage
          pageId={pageId}
          revision={editor.pages[pageIndex]?.revision}
          width={imageWidth}
          style={styles.image}
        />
      </Touchable>
      <View style={styles.controls}>
        <AppText
          aria-hidden
          variant="label"
          color={isCurrent ? 'accent' : 'secondaryText'}
          maxFontSizeMultiplier={1.6}>
          {t('pagePanel.number', {number})}
        </AppText>
        <MenuButton
          actions={actions}
          color="secondaryText"
          label={t('pagePanel.pageActions', {number})}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {paddingStart: 8, flexDirection: 'row', alignItems: 'center'},
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: 8,
  },
  currentRing: {borderColor: colors.accent},
  dragged: {transform: [{scale: 1.06}, {rotate: '-2deg'}]},
  image: {borderRadius: 4, boxShadow: `0 0 0 1px ${colors.divider}`},
  controls: {alignItems: 'center', paddingTop: 12},
}));
