import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RedirectBack } from '@/components/navigation/redirects';
import { useSessionStore } from '@/store/session';

/** The routes that only a signed-out user sees. */
export function SignedOutLayout(): ReactNode {
  const userId = useSessionStore((state) => state.userId);
  return userId ? <RedirectBack /> : <Stack screenOptions={{ headerShown: false }} />;
}
