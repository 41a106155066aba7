import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { EmailField } from '@/components/account/EmailField';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack, Screen, ScreenScroll } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useChangeEmail } from '@/hooks/useEmailVerification';
import { useFormSubmit } from '@/hooks/useFormSubmit';

function EmailForm({ currentEmail }: { currentEmail: string }): ReactNode {
  const form = useForm({ defaultValues: { email: currentEmail, password: '' } });
  const changeEmail = useChangeEmail();
  const { submit, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      await changeEmail.runAsync(values);
      goBack('/settings');
    },
    { email_taken: 'email', incorrect_password: 'password' },
  );

  return (
    <>
      <Text color="mutedText">
        Mistyped your address? Correct it, and we’ll send a new verification link there.
      </Text>
      <Column gap="lg">
        <EmailField
          control={form.control}
          name="email"
          label="Work email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <CurrentPasswordField
          control={form.control}
          name="password"
          label="Your password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </Column>
      <Button label="Change email" size="large" isLoading={isSubmitting} onPress={submit} />
    </>
  );
}

export function ChangeEmailScreen(): ReactNode {
  const { email, isEmailVerified } = useAccount().user;
  return (
    <Screen title="Change email" backHref="/settings" width="form">
      <ScreenScroll>
        {isEmailVerified ? (
          <EmptyState
            icon={MailCheck}
            title="Your email is verified"
            message={`${email} is the address of this account. A verified address can’t be changed.`}
          />
        ) : (
          <EmailForm currentEmail={email} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
