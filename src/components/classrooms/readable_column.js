import {StyleSheet, View} from 'react-native';
import {READABLE_WIDTH} from '../theme/theme';

// Lists wrap each row in one, so that the margins of a wide screen scroll too.
export function ReadableColumn({isPadded = false, style, children}) {
  return (
    <View style={[styles.column, isPadded && styles.padding, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center'},
  padding: {paddingHorizontal: 16, paddingVertical: 8},
});
