import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/errors';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useInvitationPreview } from '@/hooks/useInvitations';
import { formatDate } from '@/lib/dates';
import { LoadingScreen } from '@/screens/shell/LoadingScreen';
import { useSessionStore } from '@/store/session';
import { useLoadedAccountStore } from '@/store/sessionLifecycle';
import { SignedInActions, SignedOutActions } from './InvitationActions';

function InvitationContent({
  token,
  isSignedIn,
}: {
  token: string;
  isSignedIn: boolean;
}): ReactNode {
  const preview = useInvitationPreview(token);

  if (
    hasErrorCode(preview.error, 'invitation_invalid') ||
    hasErrorCode(preview.error, 'validation_failed')
  ) {
    return (
      <AuthScreen
        title="This invitation no longer works"
        subtitle="It was used, revoked or replaced by a newer one, or it has expired. Ask your colleague to send another."
      >
        <Button label="Open Firmkin" size="large" href="/" />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      title="You’re invited"
      subtitle={
        preview.data &&
        `${preview.data.senderName} has invited you to join their company on Firmkin.`
      }
    >
      <QueryView query={preview} skeleton={<RowSkeletons rowCount={1} />}>
        {(invitation) => (
          <>
            <Card gap="md">
              <Row>
                <CompanyIdentity company={invitation.company} logoSize={56} />
              </Row>
              <Text variant="small" color="mutedText">
                For {invitation.email}, until {formatDate(invitation.expiresAt)}
              </Text>
            </Card>
            {isSignedIn ? (
              <SignedInActions token={token} invitation={invitation} />
            ) : (
              <SignedOutActions token={token} invitation={invitation} />
            )}
          </>
        )}
      </QueryView>
    </AuthScreen>
  );
}

/** What the link in an invitation email opens, with or without a session. */
export function InvitationScreen({ token }: { token: string }): ReactNode {
  const userId = useSessionStore((state) => state.userId);
  const loadedUserId = useLoadedAccountStore((state) => state.userId);
  // Signing in or out clears the query cache, so the content mounts again after that.
  if (userId !== loadedUserId) return <LoadingScreen />;
  return <InvitationContent key={userId} token={token} isSignedIn={userId !== null} />;
}
