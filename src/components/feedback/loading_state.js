import {StyleSheet} from 'react-native';
import {Spinner} from './spinner';

export function LoadingState() {
  return <Spinner size="large" style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: 32},
});
