import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS} from './palette';

export const CORNER_RADIUS = 12;
export const TOUCH_TARGET = 44;
// The widest that forms, feeds and settings grow on a tablet.
export const READABLE_WIDTH = 680;

export function useColors() {
  return useTheme().dark ? DARK_COLORS : LIGHT_COLORS;
}

// Returns a hook that gives the style sheet of the current theme.
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
