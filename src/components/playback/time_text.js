import {StyleSheet} from 'react-native';
import {formatTimestamp} from '../../utils/timestamps';
import {AppText} from '../controls/app_text';

// The largest text scale that fits the fixed-height playback controls.
export const CONTROL_FONT_SCALE_LIMIT = 1.3;

// A video time whose width stays constant as its digits change.
export function TimeText({seconds, style, ...textProps}) {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
      style={[styles.time, style]}
      {...textProps}>
      {formatTimestamp(seconds)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: {fontVariant: ['tabular-nums']},
});
