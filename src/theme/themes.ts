import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type ThemeColors } from './colors';
import { fontFamilies } from './typography';

export interface AppTheme {
  isDark: boolean;
  colors: ThemeColors;
  paperTheme: MD3Theme;
  navigationTheme: NavigationTheme;
}

function createPaperTheme(colors: ThemeColors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.primary,
      onErrorContainer: colors.error,
      elevation: {
        ...baseTheme.colors.elevation,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

function createNavigationTheme(colors: ThemeColors, isDark: boolean): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

function createTheme(colors: ThemeColors, isDark: boolean): AppTheme {
  return {
    isDark,
    colors,
    paperTheme: createPaperTheme(colors, isDark),
    navigationTheme: createNavigationTheme(colors, isDark),
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
