import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '@react-navigation/native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {COVER_COLORS} from '../theme/palette';
import {useColors} from '../theme/theme';

export const COVER_ASPECT_RATIO = 150 / 200;
export const ROW_PICTURE_WIDTH = 36;

// Path data in a 150 × 200 box, with the spine on the left.
const BACK_BOARD =
  'M4 2H139a11 11 0 0 1 11 11V189a11 11 0 0 1-11 11H4a4 4 0 0 1-4-4V6z';
const PAGE_BLOCK = 'M8 4H139a9 9 0 0 1 9 9V189a9 9 0 0 1-9 9H8a3 3 0 0 1-3-3z';
const PAGE_EDGE = 'M146 10V187a9 9 0 0 1-9 9H6';
const FRONT_BOARD =
  'M4 0H134a10 10 0 0 1 10 10V184a10 10 0 0 1-10 10H0V4a4 4 0 0 1 4-4z';
const SPINE = 'M4 0H13V194H5v6H4a4 4 0 0 1-4-4V4a4 4 0 0 1 4-4z';
const ELASTIC_BAND = 'M130 0h6V200h-6z';
const HIGHLIGHTS = 'M3 1h2V194H3zM13 0h1V194h-1zM136 1h.7V193h-.7z';
const STITCHING = 'M9 5V190';

// A bound notebook with page edges and an elastic band. It stretches to fill its parent.
export const CoverArt = memo(function CoverArt({colorName}) {
  const {paper, media: shade} = useColors();
  const {direction} = useLocale();
  const sheenId = useId();
  const color = COVER_COLORS[colorName] ?? COVER_COLORS.indigo;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, direction === 'rtl' && styles.mirrored]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 150 200"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={sheenId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={paper} stopOpacity={0.16} />
            <Stop offset="0.5" stopColor={color} stopOpacity={0} />
            <Stop offset="1" stopColor={shade} stopOpacity={0.2} />
          </LinearGradient>
        </Defs>
        <Path d={BACK_BOARD} fill={color} />
        <Path d={PAGE_BLOCK} fill={paper} fillOpacity={0.92} />
        <Path
          d={PAGE_EDGE}
          fill="none"
          stroke={shade}
          strokeOpacity={0.2}
          strokeWidth={0.5}
        />
        <Path d={FRONT_BOARD + ELASTIC_BAND} fill={color} />
        <Path d={FRONT_BOARD} fill={`url(#${sheenId})`} />
        <Path d={SPINE + ELASTIC_BAND} fill={shade} fillOpacity={0.3} />
        <Path d={HIGHLIGHTS} fill={paper} fillOpacity={0.14} />
        <Path
          d={STITCHING}
          stroke={paper}
          strokeOpacity={0.4}
          strokeWidth={0.7}
          strokeDasharray="3 2.5"
        />
      </Svg>
    </View>
  );
});

// The cover as a list row's leading picture.
export function SmallCover({colorName}) {
  return (
    <View style={styles.smallCover}>
      <CoverArt colorName={colorName} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
  smallCover: {width: ROW_PICTURE_WIDTH, aspectRatio: COVER_ASPECT_RATIO},
});
