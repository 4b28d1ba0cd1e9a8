import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {RowCell} from './row_cell';

// The whole row is the control, so the switch inside it only shows the state.
export function SwitchCell({isOn, onChange, ...rowProps}) {
  return (
    <RowCell
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});
