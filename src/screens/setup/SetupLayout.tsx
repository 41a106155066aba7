import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RedirectBack } from '@/components/navigation/redirects';
import { useAccount } from '@/hooks/useAccount';

/** The routes of a user without a company. They close by themselves when the membership changes. */
export function SetupLayout(): ReactNode {
  const { membership } = useAccount();
  if (membership?.status === 'active') return <RedirectBack />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={membership === null}>
        <Stack.Screen name="create" />
        <Stack.Screen name="join" />
      </Stack.Protected>
    </Stack>
  );
}
