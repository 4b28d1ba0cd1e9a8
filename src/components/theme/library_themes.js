import {DefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS} from './palette';

function createPaperTheme(baseTheme, colors, inverseColors) {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: DefaultTheme.fonts.regular.fontFamily,
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentSurface,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.accentSurface,
      onSecondaryContainer: colors.accent,
      tertiary: colors.accent,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.accentSurface,
      onTertiaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.surface,
      onSurfaceDisabled: colors.outline,
      error: colors.danger,
      onError: colors.onDanger,
      errorContainer: colors.dangerSurface,
      onErrorContainer: colors.danger,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      backdrop: 'rgba(0, 0, 0, 0.45)',
      elevation: {
        level0: 'transparent',
        level1: colors.raised,
        level2: colors.raised,
        level3: colors.raised,
        level4: colors.raised,
        level5: colors.raised,
      },
    },
  };
}

function createNavigationTheme(colors, isDark) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}

export const LIGHT_THEMES = {
  paper: createPaperTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS),
  navigation: createNavigationTheme(LIGHT_COLORS, false),
};

export const DARK_THEMES = {
  paper: createPaperTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS),
  navigation: createNavigationTheme(DARK_COLORS, true),
};
