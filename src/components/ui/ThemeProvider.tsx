import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import type { MD3Theme } from 'react-native-paper';
import { configureFonts, PaperProvider, useTheme } from 'react-native-paper';
import { DARK_COLORS, FONTS, LIGHT_COLORS } from '@/constants/theme';
import { useColors, useIsDarkTheme } from '@/hooks/useTheme';

function createPaperTheme(baseTheme: MD3Theme, isDark: boolean): MD3Theme {
  const [colors, inverseColors] = isDark
    ? [DARK_COLORS, LIGHT_COLORS]
    : [LIGHT_COLORS, DARK_COLORS];
  return {
    ...baseTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONTS.body, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      onPrimary: colors.background,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accentText,
      background: colors.background,
      onBackground: colors.primaryText,
      surface: colors.surface,
      onSurface: colors.primaryText,
      surfaceVariant: colors.surfaceRaised,
      onSurfaceVariant: colors.secondaryText,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accentText,
      surfaceDisabled: colors.surfaceRaised,
      onSurfaceDisabled: colors.inputBorder,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.scrim,
      inverseSurface: inverseColors.surfaceRaised,
      inverseOnSurface: inverseColors.primaryText,
      inversePrimary: inverseColors.accentText,
      elevation: {
        ...baseTheme.colors.elevation,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
      },
    },
  };
}

/** Passes the theme tokens to Paper, the navigators, the status bar and the window. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useIsDarkTheme();
  const { background } = useColors();
  // Paper's default theme. Importing it by name would add all of Paper to the bundle.
  const baseTheme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(baseTheme, isDark), [baseTheme, isDark]);
  const navigationTheme = useMemo(() => {
    const theme = isDark ? DarkTheme : DefaultTheme;
    return { ...theme, colors: { ...theme.colors, background } };
  }, [isDark, background]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </PaperProvider>
  );
}
