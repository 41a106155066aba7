import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Button } from '@/components/ui/Button';
import { goBack, Screen, ScreenScroll } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useChangePassword } from '@/hooks/usePasswords';
import { showSnackbar } from '@/store/snackbar';
import { ResetLinkButton } from './ResetLinkButton';

export function ChangePasswordScreen(): ReactNode {
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const changePassword = useChangePassword();
  const { submit, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      await changePassword.runAsync(values);
      showSnackbar('Your password is changed.');
      goBack('/settings');
    },
    { incorrect_password: 'currentPassword' },
  );

  return (
    <Screen title="Change password" backHref="/settings" width="form">
      <ScreenScroll>
        <Text color="mutedText">
          You stay signed in here, and are signed out on every other device.
        </Text>
        <Column gap="lg">
          <CurrentPasswordField
            control={form.control}
            name="currentPassword"
            label="Current password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <NewPasswordField
            control={form.control}
            name="newPassword"
            label="New password"
            onSubmit={submit}
          />
        </Column>
        <Column gap="sm">
          <Button label="Change password" size="large" isLoading={isSubmitting} onPress={submit} />
          <ResetLinkButton />
        </Column>
      </ScreenScroll>
    </Screen>
  );
}
