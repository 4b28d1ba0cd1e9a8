import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useColors} from '../theme/theme';

// The label is on a View, because the native ActivityIndicator ignores aria-* props.
export function Spinner({size, style}) {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.frame, style]}>
      <ActivityIndicator size={size} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
});
