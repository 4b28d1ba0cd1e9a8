import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useColors} from '../theme/theme';

export function LoadingState() {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useColors().accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {flexGrow: 1, padding: 32},
});
