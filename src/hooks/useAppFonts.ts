import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { loadAsync, useFonts } from 'expo-font';
import { FONTS } from '@/constants/theme';

const FONT_FILES = {
  [FONTS.heading]: BricolageGrotesque_700Bold,
  [FONTS.body]: DMSans_400Regular,
  [FONTS.strong]: DMSans_600SemiBold,
};

/** Starts loading before the first render. `useAreFontsSettled` handles a failure. */
export function prefetchFonts(): void {
  loadAsync(FONT_FILES).catch(() => undefined);
}

/** True once the fonts have loaded or failed. After a failure, text uses the system's font. */
export function useAreFontsSettled(): boolean {
  const [areFontsLoaded, error] = useFonts(FONT_FILES);
  return areFontsLoaded || error !== null;
}
