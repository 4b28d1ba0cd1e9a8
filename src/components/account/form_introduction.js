import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {Illustration} from '../feedback/illustration';

const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 760;

export function FormIntroduction({icon, title, message}) {
  const {height} = useWindowDimensions();
  return (
    <View style={styles.column}>
      {height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION && (
        <Illustration icon={icon} />
      )}
      <AppText role="heading" variant="title" style={styles.centeredText}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.centeredText}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'center', gap: 4},
  centeredText: {textAlign: 'center'},
});
