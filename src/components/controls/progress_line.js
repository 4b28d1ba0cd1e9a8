import {View} from 'react-native';
import {createThemedStyles} from '../theme/theme';

// fraction is 0..1.
export function ProgressLine({fraction, label, style}) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: {height: 4, borderRadius: 2, backgroundColor: colors.accent},
}));
