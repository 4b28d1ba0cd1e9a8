import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {Icon} from '../controls/icon';
import {useColors} from '../theme/theme';

const SCRAWL_PATH =
  'M52 44c4-12 9-12 8-3s4 7 8-1 6-3 6 1 5 3 9-3 6 7 12 2M52 64c5-8 8-5 8-1s6 2 9-3 4 7 11 2M52 84c3-7 7-7 8-2s6 2 10-2';

// A handwritten page with a badge that holds the subject's icon.
export function Illustration({icon}) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={160} height={128} viewBox="0 0 160 128">
        <Rect
          x={34}
          y={14}
          width={76}
          height={100}
          rx={10}
          fill={colors.accentSurface}
          transform="rotate(-10 72 64)"
        />
        <G transform="rotate(3 78 62)">
          <Rect
            x={40}
            y={12}
            width={76}
            height={100}
            rx={10}
            fill={colors.background}
            stroke={colors.divider}
            strokeWidth={2}
          />
          <Path
            d={SCRAWL_PATH}
            fill="none"
            stroke={colors.outline}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
        <Circle
          cx={116}
          cy={96}
          r={27}
          fill={colors.accent}
          stroke={colors.background}
          strokeWidth={4}
        />
      </Svg>
      <View style={styles.badgeIcon}>
        <Icon name={icon} size={28} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
  // A translation, unlike left or start, is not mirrored in a right-to-left layout.
  badgeIcon: {
    position: 'absolute',
    transform: [{translateX: 36}, {translateY: 32}],
  },
});
