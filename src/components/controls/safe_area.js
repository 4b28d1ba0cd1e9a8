import {StyleSheet, View} from 'react-native';
import {useLocale} from '@react-navigation/native';
import {SafeAreaView} from 'react-native-safe-area-context';

const FRAME_STYLE = {flex: 1, direction: 'ltr'};

// Fills its parent and lays children out inside the insets of edges. In a right-to-left layout,
// React Native would swap SafeAreaView's left and right padding, although the insets are physical.
export function SafeArea({edges, style, children}) {
  const {direction} = useLocale();
  return (
    <SafeAreaView edges={edges} style={FRAME_STYLE}>
      <View style={[{direction}, styles.content, style]}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
