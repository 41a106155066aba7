import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { hasErrorCode } from '@/api/errors';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useConfirmPasswordReset } from '@/hooks/usePasswords';
import { useSessionStore } from '@/store/session';

function InvalidLinkScreen(): ReactNode {
  // The reset form is for signed-out users. The others request their link in Change password.
  const isSignedIn = useSessionStore((state) => state.userId !== null);
  return (
    <AuthScreen title="This link no longer works" subtitle="A reset link works once, for one hour.">
      <Column gap="sm">
        <Button
          label="Request a new link"
          size="large"
          href={isSignedIn ? '/settings/password' : '/forgot-password'}
        />
        <Button
          label={isSignedIn ? 'Open Firmkin' : 'Back to sign in'}
          variant="ghost"
          href={isSignedIn ? '/' : '/sign-in'}
        />
      </Column>
    </AuthScreen>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const [status, setStatus] = useState<'editing' | 'saved' | 'invalid'>(
    token ? 'editing' : 'invalid',
  );
  const form = useForm({ defaultValues: { password: '' } });
  const confirmReset = useConfirmPasswordReset();
  const { submit, isSubmitting } = useFormSubmit(form, async ({ password }) => {
    try {
      await confirmReset.runAsync({ token, password });
      setStatus('saved');
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      setStatus('invalid');
    }
  });

  if (status === 'saved') {
    return (
      <AuthScreen
        title="Your new password is set"
        subtitle="We’ve signed you out on every device. Sign in again with the new password."
      >
        <Button label="Go to sign in" size="large" href="/sign-in" />
      </AuthScreen>
    );
  }

  if (status === 'invalid') return <InvalidLinkScreen />;

  return (
    <AuthScreen title="Set a new password" subtitle="This signs you out on every device.">
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmit={submit}
      />
      <Button label="Set password" size="large" isLoading={isSubmitting} onPress={submit} />
    </AuthScreen>
  );
}
