import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/theme';
import { usePreferencesStore } from '@/store/preferences';

export function useIsDarkTheme(): boolean {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);
  return (preference === 'system' ? systemScheme : preference) === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  return function useStyles(): Styles {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
