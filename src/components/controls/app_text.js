import {StyleSheet, Text} from 'react-native';
import {useColors} from '../theme/theme';

// React Native mirrors 'left' in a right-to-left layout, so text aligns with the interface while
// its first letter sets its writing direction.
const START_ALIGNMENT = {textAlign: 'left'};

// variant is a key of the style sheet below, and color is the name of a theme colour.
export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      style={[styles[variant], START_ALIGNMENT, {color: colors[color]}, style]}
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
