import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Schemas } from '@/api/types';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { EmailField } from '@/components/account/EmailField';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { SupportLinkFooter } from '@/components/account/SupportLinks';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSignUp } from '@/hooks/useSession';
import { useSupportLinks } from '@/hooks/useSupportLinks';
import { useSessionStore } from '@/store/session';
import { showSnackbar } from '@/store/snackbar';

const TERMS_NOTE = 'By creating an account you accept the terms of service.';

export function SignUpScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({ defaultValues: { displayName: '', email, password: '' } });
  const typedEmail = useWatch({ control: form.control, name: 'email' });
  const isInvited = useSessionStore((state) => state.returnHref?.startsWith('/invitation'));
  const hasTerms = Boolean(useSupportLinks().data?.termsUrl);
  const signUp = useSignUp();
  const { submit, isSubmitting } = useFormSubmit(form, createAccount, { email_taken: 'email' });

  async function createAccount(values: Schemas['SignUpRequest']): Promise<void> {
    await signUp.runAsync(values);
    // Accepting an invitation verifies the address, so the link is of no use to an invitee.
    if (!isInvited) showSnackbar(`We’ve sent a verification link to ${values.email.trim()}.`);
  }

  return (
    <AuthScreen
      title="Create your account"
      subtitle={
        isInvited
          ? 'Next, you’ll accept your invitation.'
          : 'Next, you’ll create your company or join it.'
      }
    >
      <Column gap="lg">
        <DisplayNameField
          control={form.control}
          name="displayName"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          name="email"
          label="Work email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label="Password"
          onSubmit={submit}
        />
      </Column>
      <Column gap="sm">
        <Button label="Create account" size="large" isLoading={isSubmitting} onPress={submit} />
        <Row justify="center" wraps>
          <Text variant="small" color="mutedText">
            Already have an account?
          </Text>
          <Button
            label="Sign in"
            variant="ghost"
            href={`/sign-in?email=${encodeURIComponent(typedEmail)}`}
          />
        </Row>
      </Column>
      <SupportLinkFooter note={hasTerms ? TERMS_NOTE : undefined} />
    </AuthScreen>
  );
}
