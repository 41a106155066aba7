import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { isRefusal } from '@/api/errors';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useAccount } from '@/hooks/useAccount';
import { useResendVerificationEmail, useVerifyEmail } from '@/hooks/useEmailVerification';

function VerificationResult({ token }: { token: string }): ReactNode {
  const { email, isEmailVerified } = useAccount().user;
  const { runAsync: verifyEmail, isPending } = useVerifyEmail();
  const resend = useResendVerificationEmail();
  const [error, setError] = useState<unknown>(null);
  const submitToken = useCallback(
    () => void verifyEmail(token).catch(setError),
    [verifyEmail, token],
  );

  useEffect(submitToken, [submitToken]);

  if (isEmailVerified) {
    return (
      <EmptyState
        icon={MailCheck}
        title="Your email is verified"
        message={`We can now email ${email} about messages and requests you’ve missed.`}
        action={{ label: 'Continue', href: '/' }}
      />
    );
  }
  if (isPending || !error) return <Spinner />;
  if (!isRefusal(error)) return <ErrorState error={error} onRetry={submitToken} />;
  return (
    <EmptyState
      icon={MailX}
      title="This link doesn’t work"
      message={`It has expired or is for another account. You’re signed in as ${email}.`}
      action={{
        label: 'Send a new link',
        isLoading: resend.isPending,
        onPress: () => resend.run(),
      }}
    />
  );
}

export function VerifyEmailScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return (
    <Screen title="Verify email" backHref="/">
      <ScreenScroll>
        <VerificationResult token={token} />
      </ScreenScroll>
    </Screen>
  );
}
