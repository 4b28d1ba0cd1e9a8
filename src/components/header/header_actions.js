import {StyleSheet, View} from 'react-native';

// The row of buttons at a header's trailing edge.
export function HeaderActions({children}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
});
