import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useHeaderHeight} from '@react-navigation/elements';
import {READABLE_WIDTH} from '../theme/theme';
import {SafeArea} from './safe_area';

// The body of a form or settings screen: a readable column that stays above the keyboard.
export function ScrollingScreen({children}) {
  const headerHeight = useHeaderHeight();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.screen}>
      <SafeArea edges={['left', 'right']}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <SafeAreaView edges={['bottom']} style={styles.column}>
            {children}
          </SafeAreaView>
        </ScrollView>
      </SafeArea>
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
