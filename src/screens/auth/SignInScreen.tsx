import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { EmailField } from '@/components/account/EmailField';
import { SupportLinkFooter } from '@/components/account/SupportLinks';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSignIn } from '@/hooks/useSession';
import { useSessionStore } from '@/store/session';

export function SignInScreen(): ReactNode {
  const hasExpired = useSessionStore((state) => state.endReason === 'expired');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({ defaultValues: { email, password: '' } });
  const typedEmail = useWatch({ control: form.control, name: 'email' });
  const signIn = useSignIn();
  const { submit, isSubmitting } = useFormSubmit(form, signIn.runAsync, {
    invalid_credentials: 'password',
    account_suspended: 'email',
  });

  return (
    <AuthScreen
      title="Sign in"
      subtitle="Find customers and partners, company to company."
      hasGraphic
    >
      {hasExpired && (
        <Notice message="Your sign-in has expired. Sign in to continue where you were." />
      )}
      <Column gap="lg">
        <EmailField
          control={form.control}
          name="email"
          label="Email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <CurrentPasswordField
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </Column>
      <Column gap="sm">
        <Button label="Sign in" size="large" isLoading={isSubmitting} onPress={submit} />
        <Button
          label="Forgot password?"
          variant="ghost"
          href={`/forgot-password?email=${encodeURIComponent(typedEmail)}`}
        />
        <Row justify="center" wraps>
          <Text variant="small" color="mutedText">
            New to Firmkin?
          </Text>
          <Button label="Create an account" variant="ghost" href="/sign-up" />
        </Row>
      </Column>
      <SupportLinkFooter />
    </AuthScreen>
  );
}
