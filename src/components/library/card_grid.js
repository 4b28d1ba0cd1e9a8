import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_COLUMN_WIDTH = 168;
const MIN_COLUMN_COUNT = 2;
const LARGE_FONT_SCALE = 1.5;
const EMPTY_STATE_HEIGHT_FRACTION = 0.55;
// FlashList renders twice this distance beyond the viewport, which is about one row.
const DRAW_DISTANCE = 120;
// Half of the gap between cards, and half of the margin around the grid.
const CELL_PADDING = 8;

function getColumnCount(gridWidth, fontScale) {
  if (fontScale >= LARGE_FONT_SCALE) {
    return Math.max(
      1,
      Math.floor(gridWidth / (MIN_COLUMN_WIDTH * LARGE_FONT_SCALE)),
    );
  }
  return Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
}

// A grid of notebooks or notes. renderCard(record, cardWidth) returns one card. The width
// comes from the window, less sidebarWidth, because measuring it would render every card twice.
export function CardGrid({
  records,
  renderCard,
  header,
  emptyState,
  sidebarWidth = 0,
}) {
  const {width, height, fontScale} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  const gridWidth = width - left - right - sidebarWidth - 2 * CELL_PADDING;
  const columnCount = getColumnCount(gridWidth, fontScale);
  const cardWidth = Math.floor(gridWidth / columnCount) - 2 * CELL_PADDING;
  return (
    <FlashList
      data={records}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={record => record.id}
      renderItem={({item}) => (
        <View style={styles.cell}>{renderCard(item, cardWidth)}</View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <View style={{minHeight: height * EMPTY_STATE_HEIGHT_FRACTION}}>
          {emptyState}
        </View>
      }
      // Otherwise a card that is added at the start appears above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: CELL_PADDING, paddingBottom: 16},
  header: {paddingHorizontal: CELL_PADDING},
  cell: {padding: CELL_PADDING},
});
