import {StyleSheet, TextInput, useWindowDimensions, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {MAX_DRAFT_TEXT_LENGTH} from '../../stores/classrooms/PostDraft';
import {AppText} from '../controls/app_text';
import {useInputAlignment} from '../hooks/use_input_alignment';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 11;
const MAX_FONT_SCALE = 2;
// Keeps the native view from laying out a paste of megabytes. A paste that is truncated to this
// length still exceeds the draft's limit, so it is refused whole.
const MAX_NATIVE_TEXT_LENGTH = 2 * MAX_DRAFT_TEXT_LENGTH;

// TextInput's own placeholder is clipped when it wraps. This one sets the height of the empty
// field, and the input covers it.
export const ComposerInput = observer(function ComposerInput({
  draft,
  minLineCount,
  autoFocus,
}) {
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const alignment = useInputAlignment();
  const styles = useStyles();
  const lineHeight = LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const minHeight = Math.max(
    TOUCH_TARGET,
    minLineCount * lineHeight + 2 * VERTICAL_PADDING,
  );
  const maxHeight = Math.max(minHeight, height / 5);
  const isEmpty = draft.text === '';

  return (
    <View style={[styles.field, {minHeight}]}>
      {isEmpty && (
        <AppText
          aria-hidden
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.padding}>
          {t('composer.placeholder')}
        </AppText>
      )}
      <TextInput
        multiline
        autoFocus={autoFocus}
        aria-label={t('composer.placeholder')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_NATIVE_TEXT_LENGTH}
        value={draft.text}
        onChangeText={draft.setText}
        style={[
          styles.input,
          styles.padding,
          alignment,
          isEmpty ? StyleSheet.absoluteFill : {minHeight, maxHeight},
        ]}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  field: {
    flex: 1,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
  },
  padding: {
    paddingHorizontal: 16,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
  input: {
    borderRadius: TOUCH_TARGET / 2,
    fontSize: 16,
    verticalAlign: 'top',
    color: colors.text,
  },
}));
