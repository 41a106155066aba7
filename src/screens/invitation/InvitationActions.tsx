import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Spinner } from '@/components/ui/Spinner';
import { Column } from '@/components/ui/Stack';
import { useAccountQuery, type Account } from '@/hooks/useAccount';
import { useAcceptInvitation, type InvitationPreview } from '@/hooks/useInvitations';
import { useSignOut } from '@/hooks/useSession';
import { useSessionStore } from '@/store/session';

interface ActionsProps {
  token: string;
  invitation: InvitationPreview;
}

export function SignedOutActions({ token, invitation }: ActionsProps): ReactNode {
  function openAndReturn(pathname: '/sign-up' | '/sign-in'): void {
    useSessionStore.setState({ returnHref: `/invitation?token=${encodeURIComponent(token)}` });
    router.replace({ pathname, params: { email: invitation.email } });
  }

  return (
    <Column gap="sm">
      <Button label="Create an account" size="large" onPress={() => openAndReturn('/sign-up')} />
      <Button
        label="I already have an account"
        variant="secondary"
        size="large"
        onPress={() => openAndReturn('/sign-in')}
      />
    </Column>
  );
}

/** The main action, and a way into the app, since the screen has no Back. */
function AnswerButtons(props: ButtonProps): ReactNode {
  return (
    <Column gap="sm">
      <Button size="large" {...props} />
      <Button label="Not now" variant="ghost" onPress={() => router.replace('/')} />
    </Column>
  );
}

function AccountActions({
  token,
  invitation,
  account,
}: ActionsProps & { account: Account }): ReactNode {
  const { user, membership } = account;
  const isInvitingCompany = membership?.companyId === invitation.company.id;
  const acceptance = useAcceptInvitation();
  const signOut = useSignOut();

  if (user.email !== invitation.email) {
    return (
      <>
        <Notice
          tone="warning"
          message={`You’re signed in as ${user.email}. Sign out to accept with the invited address.`}
        />
        <AnswerButtons
          label="Sign out"
          isLoading={signOut.isPending}
          onPress={() => signOut.run()}
        />
      </>
    );
  }
  if (membership?.status === 'active' && !isInvitingCompany) {
    return (
      <>
        <Notice
          tone="warning"
          message={`You’re a member of ${membership.company.name}. Leave it in Settings, then open this invitation again.`}
        />
        <AnswerButtons label="Open Settings" href="/settings" />
      </>
    );
  }
  if (membership?.status === 'active') return <Redirect href="/" />;
  return (
    <>
      {membership && !isInvitingCompany && (
        <Notice message={`Accepting withdraws your request to join ${membership.company.name}.`} />
      )}
      <AnswerButtons
        label="Accept invitation"
        isLoading={acceptance.isPending}
        onPress={() => acceptance.run(token)}
      />
    </>
  );
}

export function SignedInActions(props: ActionsProps): ReactNode {
  return (
    <QueryView query={useAccountQuery()} skeleton={<Spinner />}>
      {(account) => <AccountActions {...props} account={account} />}
    </QueryView>
  );
}
