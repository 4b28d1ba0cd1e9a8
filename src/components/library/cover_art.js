import {Image, StyleSheet, View} from 'react-native';
import {useLocale} from '@react-navigation/native';
import BINDING_IMAGE from '../../../assets/covers/binding.png';
import {COVER_COLORS} from '../theme/palette';

export const COVER_ASPECT_RATIO = 150 / 200;
export const ROW_PICTURE_WIDTH = 36;

// A bound notebook that stretches to fill its parent. All covers lay one translucent bitmap
// (from scripts/render_cover.js) over their colour, so none has to draw vector paths.
export function CoverArt({colorName}) {
  const {direction} = useLocale();
  const backgroundColor = COVER_COLORS[colorName] ?? COVER_COLORS.indigo;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.board, {backgroundColor}]}>
      <Image
        source={BINDING_IMAGE}
        resizeMode="stretch"
        fadeDuration={0}
        style={[styles.binding, direction === 'rtl' && styles.mirrored]}
      />
    </View>
  );
}

// The cover as a list row's leading picture.
export function SmallCover({colorName}) {
  return (
    <View style={styles.smallCover}>
      <CoverArt colorName={colorName} />
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    borderRadius: '2%',
    borderTopEndRadius: '6%',
    borderBottomEndRadius: '6%',
  },
  binding: {width: '100%', height: '100%'},
  mirrored: {transform: [{scaleX: -1}]},
  smallCover: {width: ROW_PICTURE_WIDTH, aspectRatio: COVER_ASPECT_RATIO},
});
