import {View} from 'react-native';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';

// A row of controls above the page.
export function FloatingBar({style, ...viewProps}) {
  const styles = useStyles();
  return <View style={[styles.bar, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.raised,
    boxShadow: `0 0 0 1px ${colors.divider}, 0 4px 14px ${colors.shadow}`,
  },
}));
