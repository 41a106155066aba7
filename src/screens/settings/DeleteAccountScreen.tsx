import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building';
import Trash from 'lucide-react-native/icons/trash';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { Schemas } from '@/api/types';
import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useDeleteAccount, useDeletionPreview } from '@/hooks/useAccountSettings';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { showSnackbar } from '@/store/snackbar';
import { ResetLinkButton } from './ResetLinkButton';
import { SuccessorField } from './SuccessorField';

function DeletionForm({ companyEffect }: Schemas['DeletionPreview']): ReactNode {
  const companyName = useAccount().membership?.company.name;
  const form = useForm<Schemas['DeleteAccountRequest']>({ defaultValues: { password: '' } });
  const deleteAccount = useDeleteAccount();
  const { submit, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      await deleteAccount.runAsync(values);
      showSnackbar('Your account is deleted.');
    },
    { incorrect_password: 'password' },
  );

  return (
    <>
      {companyEffect === 'archived' && (
        <Notice
          tone="warning"
          icon={Archive}
          title={`${companyName} will be archived`}
          message="You’re its only member. Partners can still read their conversations, but nobody can find, join or contact it."
        />
      )}
      {companyEffect === 'successor_required' && (
        <Column gap="lg">
          <Notice
            tone="warning"
            icon={UserCog}
            title="You’re the last admin"
            message={`Choose who takes over ${companyName}.`}
          />
          <Controller
            control={form.control}
            name="successorMembershipId"
            rules={{ required: 'Choose a new admin.' }}
            shouldUnregister
            render={({ field, fieldState }) => (
              <SuccessorField
                value={field.value ?? ''}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Column>
      )}
      <CurrentPasswordField
        control={form.control}
        name="password"
        label="Your password"
        returnKeyType="done"
      />
      <Column gap="sm">
        <Button
          label="Delete my account"
          variant="danger"
          size="large"
          isLoading={isSubmitting}
          onPress={submit}
        />
        <ResetLinkButton />
      </Column>
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const preview = useDeletionPreview();
  return (
    <Screen title="Delete account" backHref="/settings" width="form">
      <ScreenScroll>
        <Text color="secondaryText">Deleting your account is immediate and can’t be undone.</Text>
        <RowGroup>
          <ListRow
            icon={Trash}
            label="What is deleted"
            description="Your name, email, password, membership, position, likes and notifications."
          />
          <ListRow
            icon={Building}
            label="What stays with the company"
            description="Links, articles and leads. Your messages and comments show “Deleted user”."
          />
        </RowGroup>
        <QueryView query={preview} skeleton={<Spinner />}>
          {(data) => <DeletionForm {...data} />}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
