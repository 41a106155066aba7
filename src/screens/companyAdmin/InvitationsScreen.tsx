import Mail from 'lucide-react-native/icons/mail';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { EmailField } from '@/components/account/EmailField';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { SectionTitle } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import {
  useInvitations,
  useRevokeInvitation,
  useSendInvitation,
  type Invitation,
} from '@/hooks/useInvitations';
import { formatDate } from '@/lib/dates';

const TITLE = 'Invitations';

function InvitationForm(): ReactNode {
  const form = useForm({ defaultValues: { email: '' } });
  const sendInvitation = useSendInvitation();
  const { submit, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      await sendInvitation.runAsync(values);
      form.reset();
    },
    { already_member: 'email', rate_limited: 'email' },
  );

  return (
    <Card gap="lg">
      <EmailField
        autoComplete="off"
        control={form.control}
        name="email"
        label="Colleague’s email"
        placeholder="name@company.com"
        hint="They join as a member without another approval. The link works once, for 7 days."
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button label="Send invitation" isLoading={isSubmitting} onPress={submit} />
    </Card>
  );
}

function InvitationCard({
  invitation: { id, email, expiresAt },
}: {
  invitation: Invitation;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const resending = useSendInvitation();
  const revocation = useRevokeInvitation();
  return (
    <Card>
      <Row gap="md" wraps>
        <Row gap="md" style={styles.recipient}>
          <Icon icon={Mail} />
          <Column isFlexible>
            <Text variant="strong">{email}</Text>
            <Text variant="small" color="mutedText">
              Expires {formatDate(expiresAt)}
            </Text>
          </Column>
        </Row>
        <Row gap="sm">
          <Button
            label="Send again"
            aria-label={`Send again to ${email}`}
            variant="secondary"
            isLoading={resending.isPending}
            onPress={() => resending.run({ email })}
          />
          <Button
            label="Revoke"
            aria-label={`Revoke the invitation of ${email}`}
            variant="ghost"
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      </Row>
      <ConfirmSheet
        title="Revoke this invitation?"
        message={`The link that was sent to ${email} stops working.`}
        confirmLabel="Revoke"
        isOpen={isConfirming}
        isLoading={revocation.isPending}
        onConfirm={() => revocation.run(id)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

function InvitationList(): ReactNode {
  const invitations = useInvitations();
  return (
    <PagedList
      list={invitations}
      header={
        <Column gap="xl">
          <InvitationForm />
          {invitations.items.length > 0 && <SectionTitle>Open invitations</SectionTitle>}
        </Column>
      }
      keyExtractor={({ id }) => id}
      renderItem={(invitation) => <InvitationCard key={invitation.id} invitation={invitation} />}
      skeleton={<RowSkeletons rowCount={2} />}
      emptyState={
        <EmptyState
          icon={MailPlus}
          title="No open invitations"
          message="An invitation is listed here until it is accepted or expires."
        />
      }
    />
  );
}

export function InvitationsScreen(): ReactNode {
  return (
    <FeatureGate title={TITLE} isAdminOnly>
      <Screen title={TITLE} backHref="/company-admin">
        <InvitationList />
      </Screen>
    </FeatureGate>
  );
}

const styles = StyleSheet.create({ recipient: { flexGrow: 1, flexShrink: 1, flexBasis: 280 } });
