import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { SignOutSheet } from '@/components/account/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';

/** Replaces the whole app while the account cannot be loaded, so it has its own Sign out. */
export function AccountErrorScreen({ query }: { query: UseQueryResult }): ReactNode {
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen
      title="Your account"
      actions={<Button label="Sign out" variant="ghost" onPress={() => setIsSigningOut(true)} />}
    >
      <ScreenScroll>
        {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Spinner />}
      </ScreenScroll>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
