import {View} from 'react-native';
import {createThemedStyles} from '../theme/theme';

export const SEPARATOR_WIDTH = 13;

export function ToolbarSeparator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(colors => ({
  separator: {
    width: 1,
    height: 24,
    marginHorizontal: (SEPARATOR_WIDTH - 1) / 2,
    backgroundColor: colors.divider,
  },
}));
