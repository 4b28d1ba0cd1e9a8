import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {TextField} from '../controls/text_field';

const STEP_SECONDS = 5;
const LABEL_LINE_HEIGHT = 20;

// A time that can be typed, or corrected in steps through onStep(differenceSeconds).
export function TimeField({onStep, ...fieldProps}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  // Level with the input, below the field's label.
  const buttonStyle = {marginTop: LABEL_LINE_HEIGHT * fontScale + 6};
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={t('timestamps.time')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          autoCapitalize="none"
          {...fieldProps}
        />
      </View>
      <IconButton
        icon="minus"
        color="accent"
        label={t('timestamps.earlier')}
        onPress={() => onStep(-STEP_SECONDS)}
        style={buttonStyle}
      />
      <IconButton
        icon="add"
        color="accent"
        label={t('timestamps.later')}
        onPress={() => onStep(STEP_SECONDS)}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 4},
  field: {flex: 1},
});
