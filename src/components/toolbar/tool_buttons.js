import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {TOOL_COLORS, TOOL_NAMES} from '../../stores/ToolStore';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';
import {createThemedStyles} from '../theme/theme';

export const ToolButtons = observer(function ToolButtons() {
  const {t} = useTranslation();
  const {tools, playback} = useStore();
  const styles = useStyles();
  const selectedTool = playback.is_review_mode ? null : tools.active_tool;

  function handlePress(toolName) {
    if (toolName === selectedTool && toolName in TOOL_COLORS) {
      showSheet('toolStyle', {toolName});
    } else {
      playback.exitReviewMode();
      tools.selectTool(toolName);
    }
  }

  return TOOL_NAMES.map(toolName => (
    <View key={toolName}>
      <IconButton
        icon={toolName}
        label={t(`toolNames.${toolName}`)}
        isSelected={toolName === selectedTool}
        onPress={() => handlePress(toolName)}
      />
      {toolName in TOOL_COLORS && (
        <View
          style={[styles.colorMark, {backgroundColor: tools[toolName].color}]}
        />
      )}
    </View>
  ));
});

const useStyles = createThemedStyles(colors => ({
  colorMark: {
    position: 'absolute',
    end: 4,
    bottom: 4,
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
}));
