import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';

// previousIndex and nextIndex are attachment indexes, or undefined at either end.
export function ImageStepper({previousIndex, nextIndex, onSelect}) {
  const {t} = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevronForward"
        color="accent"
        label={t('feed.previousImage')}
        disabled={previousIndex === undefined}
        onPress={() => onSelect(previousIndex)}
        style={styles.mirrored}
      />
      <IconButton
        icon="chevronForward"
        color="accent"
        label={t('feed.nextImage')}
        disabled={nextIndex === undefined}
        onPress={() => onSelect(nextIndex)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', justifyContent: 'center', gap: 48},
  mirrored: {transform: [{scaleX: -1}]},
});
