import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { queryClient } from '@/api/queryClient';
import { RouteTracker } from '@/components/navigation/redirects';
import { SnackbarHost } from '@/components/ui/SnackbarHost';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useAreFontsSettled } from '@/hooks/useAppFonts';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useLayout } from '@/hooks/useLayout';
import { useLoadedAccountStore } from '@/store/sessionLifecycle';

/** Clears the tab bar and the message composer. */
const SNACKBAR_OFFSET = 72;

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const areFontsSettled = useAreFontsSettled();
  const isSessionRestored = useLoadedAccountStore((state) => state.isRestored);
  useAppLifecycle();
  const { isWeb } = useLayout();
  // A browser swaps the fonts in when they arrive, so the web app does not wait for them.
  const isReady = isSessionRestored && (isWeb || areFontsSettled);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <QueryClientProvider client={queryClient}>
      <RouteTracker />
      {isReady && (
        <ThemeProvider>
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
          <SnackbarHost bottomOffset={SNACKBAR_OFFSET} />
        </ThemeProvider>
      )}
    </QueryClientProvider>
  );
}
