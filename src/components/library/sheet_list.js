import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';

const BOTTOM_PADDING = 12;

// A virtualized list for a Sheet with isScrollable={false}. FlashList has no intrinsic height, so it
// asks for rowHeight a row and shrinks to fit the sheet.
export function SheetList({data, rowHeight, ...listProps}) {
  const {fontScale, height: windowHeight} = useWindowDimensions();
  const contentHeight =
    data.length * rowHeight * Math.max(1, fontScale) + BOTTOM_PADDING;
  return (
    <View
      style={[styles.frame, {height: Math.min(contentHeight, windowHeight)}]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        data={data}
        keyExtractor={item => String(item.id)}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexShrink: 1},
  content: {paddingHorizontal: 4, paddingBottom: BOTTOM_PADDING},
});
