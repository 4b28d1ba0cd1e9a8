import {StyleSheet, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {AlertText} from '../feedback/alert_text';
import {CORNER_RADIUS} from '../theme/theme';
import {AppText} from './app_text';

export function TextField({label, errorMessage, hint, ...inputProps}) {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        error={Boolean(errorMessage)}
        maxFontSizeMultiplier={2}
        outlineStyle={styles.outline}
        contentStyle={styles.input}
        {...inputProps}
      />
      {errorMessage ? (
        <AlertText message={errorMessage} color="danger" />
      ) : (
        hint && (
          <AppText variant="detail" color="secondaryText">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 4},
  outline: {borderRadius: CORNER_RADIUS},
  input: {minHeight: 48},
});
