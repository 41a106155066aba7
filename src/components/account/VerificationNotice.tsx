import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/useAccount';
import { useResendVerificationEmail } from '@/hooks/useEmailVerification';

/** Renders nothing once the user's address is verified. */
export function VerificationNotice(): ReactNode {
  const { email, isEmailVerified } = useAccount().user;
  const resend = useResendVerificationEmail();
  if (isEmailVerified) return null;
  return (
    <Notice
      tone="warning"
      icon={MailWarning}
      title="Verify your email"
      message={`Open the link we sent to ${email}. Until then, we can’t email you about missed messages.`}
    >
      <Button
        label="Send a new link"
        variant="secondary"
        isLoading={resend.isPending}
        onPress={() => resend.run()}
      />
      <Button label="Change email" variant="ghost" href="/settings/email" />
    </Notice>
  );
}
