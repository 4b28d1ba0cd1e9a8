import {useEffect, useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {isRightToLeftText, LINE_HEIGHT} from '../../rendering/paragraph';
import {useServices} from '../hooks/store_context';
import {LIGHT_COLORS} from '../theme/palette';

// An input that fills box and sets its text as the page renders textBlock. Both are in page points.
export function ElementTextInput({
  box,
  textBlock,
  scale,
  isHighlighted,
  ...inputProps
}) {
  const {fonts} = useServices();
  const {text, fontSize, color} = textBlock;
  const padding = (textBlock.x - box.x) * scale;
  // The cursor starts after the text, and is the input's own from then on.
  const [selection, setSelection] = useState({start: text.length});
  useEffect(() => setSelection(undefined), []);

  return (
    <TextInput
      multiline
      value={text}
      selection={selection}
      scrollEnabled={false}
      allowFontScaling={false}
      disableFullscreenUI
      textBreakStrategy="simple"
      // Paper is light in both themes.
      placeholderTextColor={LIGHT_COLORS.secondaryText}
      cursorColor={LIGHT_COLORS.accent}
      style={[
        styles.input,
        isHighlighted && styles.highlighted,
        isRightToLeftText(text) ? styles.rightToLeft : styles.leftToRight,
        {
          left: box.x * scale,
          top: box.y * scale,
          width: box.w * scale,
          height: box.h * scale,
          paddingHorizontal: padding,
          paddingTop: padding,
          fontFamily: fonts.fontFamilies[0],
          fontSize: fontSize * scale,
          lineHeight: fontSize * LINE_HEIGHT * scale,
          color,
        },
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    paddingBottom: 0,
    includeFontPadding: false,
    textAlignVertical: 'top',
  },
  highlighted: {backgroundColor: `${LIGHT_COLORS.accent}1A`},
  leftToRight: {writingDirection: 'ltr', textAlign: 'left'},
  rightToLeft: {writingDirection: 'rtl', textAlign: 'right'},
});
