import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AppStack } from '@/components/navigation/AppStack';
import { RedirectAndRemember } from '@/components/navigation/redirects';
import { Column, Row } from '@/components/ui/Stack';
import {
  AccountContext,
  MemberContext,
  useAccountQuery,
  useCurrentMember,
  type Account,
} from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useSocketConnection } from '@/hooks/useSocketConnection';
import { useSessionStore } from '@/store/session';
import { trackMembership, useLoadedAccountStore } from '@/store/sessionLifecycle';
import { AccountErrorScreen } from './AccountErrorScreen';
import { LoadingScreen } from './LoadingScreen';
import { MemberServices } from './MemberServices';
import { Sidebar } from './Sidebar';

/** The routes that need a session. A signed-out user returns to the requested route after Sign in. */
export function AuthenticatedLayout(): ReactNode {
  const userId = useSessionStore((state) => state.userId);
  const endReason = useSessionStore((state) => state.endReason);
  const loadedUserId = useLoadedAccountStore((state) => state.userId);
  const [wasSignedIn] = useState(userId !== null);

  if (userId) return userId === loadedUserId ? <AccountLoader /> : <LoadingScreen />;
  // After the user's own sign-out the route is theirs, and the next user must not land on it.
  return wasSignedIn && endReason === 'signedOut' ? (
    <Redirect href="/sign-in" />
  ) : (
    <RedirectAndRemember href="/sign-in" />
  );
}

function AccountLoader(): ReactNode {
  const query = useAccountQuery();
  useSocketConnection();

  if (query.data) return <AccountShell account={query.data} />;
  // A retry clears `error`, and must not close the sheet of the error screen.
  return query.errorUpdateCount > 0 ? <AccountErrorScreen query={query} /> : <LoadingScreen />;
}

function AccountShell({ account }: { account: Account }): ReactNode {
  const { hasSidebar } = useLayout();
  const member = useCurrentMember(account);
  const membershipId = member?.membership.id ?? null;
  const dataMembershipId = useSessionStore((state) => state.dataMembershipId);

  useEffect(() => {
    void trackMembership(membershipId);
  }, [membershipId]);

  // No screen of the new company mounts until the former company's data is deleted.
  if (member && dataMembershipId && dataMembershipId !== membershipId) return <LoadingScreen />;

  return (
    <AccountContext value={account}>
      <MemberContext value={member}>
        {member?.company.status === 'active' && <MemberServices key={membershipId} />}
        <Row align="stretch" isFlexible>
          {member && hasSidebar && <Sidebar />}
          <Column isFlexible>
            <AppStack />
          </Column>
        </Row>
      </MemberContext>
    </AccountContext>
  );
}
