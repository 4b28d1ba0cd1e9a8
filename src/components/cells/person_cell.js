import {StyleSheet, View} from 'react-native';
import {Avatar} from '../account/avatar';
import {RowCell} from './row_cell';

// children, a button, is beside the row rather than inside it, so that screen readers reach it.
export function PersonCell({
  person,
  title = person.displayName,
  value,
  children,
}) {
  return (
    <View style={styles.container}>
      <RowCell
        leading={<Avatar uid={person.uid} name={person.displayName} />}
        title={title}
        value={value}
        style={styles.row}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', alignItems: 'center', paddingEnd: 4},
  row: {flex: 1, paddingVertical: 8},
});
