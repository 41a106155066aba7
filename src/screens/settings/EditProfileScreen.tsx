import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { DiscardChangesSheet } from '@/components/companyForm/DiscardChangesSheet';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { goBack, Screen, ScreenScroll } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateProfile } from '@/hooks/useAccountSettings';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { showSnackbar } from '@/store/snackbar';

const LIMITS = FIELD_LIMITS.UpdateProfileRequest;

export function EditProfileScreen(): ReactNode {
  const { displayName, title } = useAccount().user;
  const form = useForm({ defaultValues: { displayName, title } });
  const { isDirty, isSubmitSuccessful } = form.formState;
  const updateProfile = useUpdateProfile();
  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    await updateProfile.runAsync(values);
    showSnackbar('Your profile is saved.');
    goBack('/settings');
  });

  return (
    <Screen title="Name and title" backHref="/settings" width="form">
      <ScreenScroll>
        <Text color="mutedText">
          Other companies see these on your company’s profile and beside your messages.
        </Text>
        <Column gap="lg">
          <DisplayNameField
            control={form.control}
            name="displayName"
            onSubmitEditing={() => form.setFocus('title')}
          />
          <FormTextField
            control={form.control}
            name="title"
            label="Job title"
            hint="Optional. It helps others reach the right person."
            placeholder="Head of Purchasing"
            limits={LIMITS.title}
            autoComplete="organization-title"
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        </Column>
        <Button label="Save" size="large" isLoading={isSubmitting} onPress={submit} />
      </ScreenScroll>
      <DiscardChangesSheet hasChanges={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </Screen>
  );
}
