import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {TOOL_COLORS, TOOL_WIDTHS} from '../../stores/ToolStore';
import {useStore} from '../hooks/store_context';
import {useLayoutSize} from '../hooks/use_layout_size';
import {TOUCH_TARGET} from '../theme/theme';
import {ColorOptions, WidthOptions} from './style_options';
import {SEPARATOR_WIDTH, ToolbarSeparator} from './toolbar_separator';

const MIN_COLOR_COUNT = 3;
const QUICK_WIDTH_COUNT = 3;

// Fills the toolbar's free width with as many of the active tool's colours and widths as fit.
export const QuickStyles = observer(function QuickStyles() {
  const {tools, playback} = useStore();
  const [size, handleLayout] = useLayoutSize();
  const toolName = tools.active_tool;
  const slotCount = Math.floor(
    (size.width - 2 * SEPARATOR_WIDTH) / TOUCH_TARGET,
  );
  const hasColors =
    toolName in TOOL_COLORS &&
    !playback.is_review_mode &&
    slotCount >= MIN_COLOR_COUNT;
  const hasWidths =
    hasColors && slotCount >= MIN_COLOR_COUNT + QUICK_WIDTH_COUNT;
  const colorCount = hasWidths ? slotCount - QUICK_WIDTH_COUNT : slotCount;

  return (
    <View onLayout={handleLayout} style={styles.row}>
      {hasColors && (
        <>
          <ToolbarSeparator />
          <ColorOptions
            colors={Object.fromEntries(
              Object.entries(TOOL_COLORS[toolName]).slice(0, colorCount),
            )}
            selectedColor={tools[toolName].color}
            onSelect={color => tools.updateToolStyle(toolName, {color})}
          />
        </>
      )}
      {hasWidths && (
        <>
          <ToolbarSeparator />
          <WidthOptions
            widths={TOOL_WIDTHS[toolName].slice(0, QUICK_WIDTH_COUNT)}
            selectedWidth={tools[toolName].width}
            onSelect={width => tools.updateToolStyle(toolName, {width})}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // useLayoutSize ignores a width of zero.
  row: {
    flex: 1,
    minWidth: 1,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
  },
});
