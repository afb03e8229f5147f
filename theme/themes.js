import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLORS, FONTS, LIGHT_COLORS } from './tokens';

function createFont(fontFamily) {
  return { fontFamily, fontWeight: 'normal' };
}

function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { ...createFont(FONTS.medium), letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      primary: colors.accentText,
      onPrimary: colors.background,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceRaised,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.surfaceRaised,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      outline: colors.textMuted,
      outlineVariant: colors.divider,
      error: colors.critical,
    },
  };
}

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: {
      regular: createFont(FONTS.medium),
      medium: createFont(FONTS.semibold),
      bold: createFont(FONTS.bold),
      heavy: createFont(FONTS.bold),
    },
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.critical,
    },
  };
}

export const THEMES = {
  dark: {
    paper: createPaperTheme(MD3DarkTheme, DARK_COLORS),
    navigation: createNavigationTheme(DarkTheme, DARK_COLORS),
  },
  light: {
    paper: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
    navigation: createNavigationTheme(DefaultTheme, LIGHT_COLORS),
  },
};
