import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { SupportLinkFooter } from '@/components/account/SupportLinks';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/FormTextField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSignUp } from '@/hooks/useSession';
import { showSnackbar } from '@/store/snackbar';

const LIMITS = FIELD_LIMITS.SignUpRequest;

export function SignUpScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({ defaultValues: { displayName: '', email, password: '' } });
  const typedEmail = useWatch({ control: form.control, name: 'email' });
  const signUp = useSignUp();
  const { submit, isSubmitting } = useFormSubmit(form, createAccount, { email_taken: 'email' });

  async function createAccount(values: Schemas['SignUpRequest']): Promise<void> {
    await signUp.runAsync(values);
    showSnackbar(`We’ve sent a verification link to ${values.email.trim()}.`);
  }

  return (
    <AuthScreen title="Create your account" subtitle="Next, you’ll create your company or join it.">
      <Column gap="lg">
        <DisplayNameField
          control={form.control}
          name="displayName"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label="Work email"
          limits={LIMITS.email}
          returnKeyType="next"
          submitBehavior="submit"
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
      <SupportLinkFooter />
    </AuthScreen>
  );
}
