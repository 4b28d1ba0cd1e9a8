import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {Illustration} from './illustration';

const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 600;

// For empty and error states. children are the buttons that say what to do next.
export function EmptyState({icon, title, message, children}) {
  const {height} = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      {height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION && (
        <Illustration icon={icon} />
      )}
      {title && (
        <AppText role="heading" variant="title" style={styles.text}>
          {title}
        </AppText>
      )}
      {message && (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: 24,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  text: {maxWidth: 380, textAlign: 'center'},
  actions: {
    marginTop: 12,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
  },
});
