import {StyleSheet, Text} from 'react-native';
import {useLocale} from '@react-navigation/native';
import {useColors} from '../theme/theme';

// variant is a key of the style sheet below, and color is the name of a theme colour.
export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const colors = useColors();
  // iOS aligns text by its writing direction, which otherwise follows the system language.
  const {direction} = useLocale();
  return (
    <Text
      style={[
        styles[variant],
        {color: colors[color], writingDirection: direction},
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  title: {fontSize: 20, lineHeight: 28, fontWeight: '700'},
  heading: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  detail: {fontSize: 14, lineHeight: 20},
  caption: {fontSize: 12, lineHeight: 17},
});
