import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EmailField } from '@/components/account/EmailField';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestPasswordReset } from '@/hooks/usePasswords';

export function ForgotPasswordScreen(): ReactNode {
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({ defaultValues: { email } });
  const requestReset = useRequestPasswordReset();
  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    await requestReset.runAsync(values);
    setRequestedEmail(values.email.trim());
  });

  if (requestedEmail !== null) {
    return (
      <AuthScreen title="Check your email">
        <Notice
          icon={MailCheck}
          message={`If ${requestedEmail} has an account, a link to set a new password is on its way. It works once, for one hour.`}
        />
        <Column gap="sm">
          <Button label="Back to sign in" size="large" href="/sign-in" />
          <Button
            label="No email? Try again"
            variant="ghost"
            onPress={() => setRequestedEmail(null)}
          />
        </Column>
      </AuthScreen>
    );
  }

  return (
    <AuthScreen title="Reset your password" subtitle="We’ll email you a link to set a new one.">
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Column gap="sm">
        <Button label="Send reset link" size="large" isLoading={isSubmitting} onPress={submit} />
        <Button label="Back to sign in" variant="ghost" href="/sign-in" />
      </Column>
    </AuthScreen>
  );
}
