import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useHeaderHeight} from '@react-navigation/elements';
import {READABLE_WIDTH} from '../theme/theme';

// The body of a form or settings screen: a readable column that stays above the keyboard.
export function ScrollingScreen({children}) {
  const headerHeight = useHeaderHeight();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <SafeAreaView edges={['left', 'right', 'bottom']}>
          <View style={styles.column}>{children}</View>
        </SafeAreaView>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  column: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: 16,
    gap: 20,
  },
});
