import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {getPageCellHeight, PageCell} from '../cells/page_cell';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

const IMAGE_WIDTH = 108;
const COMPACT_IMAGE_WIDTH = 76;
const CONTROLS_WIDTH = 62;
// Leaves short movements to the list, which could not scroll otherwise.
const DRAG_ACTIVATION_DISTANCE = 12;
// FlatList renders no row above initialScrollIndex until it scrolls, which a short list cannot.
const MAX_VISIBLE_ROWS = 12;

export const PagePanel = observer(function PagePanel({editor, isCompact}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const styles = useStyles();
  const listRef = useRef(null);
  const [listHeight, setListHeight] = useState(0);
  const currentPageId = editor.current_page.id;
  const [initialIndex] = useState(() =>
    editor.current_page_index < MAX_VISIBLE_ROWS
      ? 0
      : editor.current_page_index,
  );
  const pageIds = editor.pages.map(page => page.id);
  const imageWidth = isCompact ? COMPACT_IMAGE_WIDTH : IMAGE_WIDTH;
  const rowHeight = getPageCellHeight(imageWidth);

  // Before its layout, the list would centre the page in a height of 0, and then scroll back.
  useEffect(() => {
    if (listHeight > 0) {
      const index = editor.getPageIndex(currentPageId);
      listRef.current?.scrollToIndex({index, viewPosition: 0.5});
    }
  }, [editor, currentPageId, listHeight]);

  const renderPage = useCallback(
    ({item: pageId, drag, isActive}) => (
      <PageCell
        editor={editor}
        pageId={pageId}
        imageWidth={imageWidth}
        isDragged={isActive}
        onDragStart={drag}
      />
    ),
    [editor, imageWidth],
  );

  return (
    <View style={[styles.panel, {width: imageWidth + CONTROLS_WIDTH}]}>
      <DraggableFlatList
        ref={listRef}
        testID="page-list"
        data={pageIds}
        keyExtractor={pageId => pageId}
        renderItem={renderPage}
        onDragEnd={({from, to}) =>
          feedback.runReportingErrors(() => editor.movePage(pageIds[from], to))
        }
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        initialScrollIndex={Math.min(initialIndex, pageIds.length - 1)}
        initialNumToRender={6}
        onLayout={event => setListHeight(event.nativeEvent.layout.height)}
        windowSize={5}
        containerStyle={styles.list}
      />
      <IconButton
        icon="add"
        color="accent"
        label={t('pagePanel.newPage')}
        onPress={() =>
          feedback.runReportingErrors(() =>
            editor.addPage(editor.current_page_index),
          )
        }
        style={styles.addButton}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingTop: 4,
    borderStartWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  list: {flex: 1},
  addButton: {width: 'auto', margin: 8, backgroundColor: colors.accentSurface},
}));
