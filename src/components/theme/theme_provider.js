import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {DARK_THEMES, LIGHT_THEMES} from './library_themes';

export function ThemeProvider({appearance = 'system', children}) {
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const {paper} = isDark ? DARK_THEMES : LIGHT_THEMES;
  return (
    <PaperProvider theme={paper}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.window, {backgroundColor: paper.colors.background}]}>
        {children}
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  window: {flex: 1},
});
