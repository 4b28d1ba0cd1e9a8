import {StyleSheet, View} from 'react-native';
import {SymbolView} from 'expo-symbols';
import {useLocale} from '@react-navigation/native';
import {ICON_SYMBOLS} from '../theme/icon_symbols';
import {useColors} from '../theme/theme';

// color is the name of a theme colour.
export function Icon({name, size = 22, color = 'text'}) {
  const colors = useColors();
  const {direction} = useLocale();
  const {sf, material, isMirroredInRtl} = ICON_SYMBOLS[name];
  return (
    <View
      aria-hidden
      style={isMirroredInRtl && direction === 'rtl' && styles.mirrored}>
      <SymbolView
        name={{ios: sf, android: material, web: material}}
        size={size}
        tintColor={colors[color]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
