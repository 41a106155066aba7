import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { QueryView } from '@/components/ui/QueryView';
import { ListRow } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { useMember } from '@/hooks/useAccount';
import { useDeletionPreview } from '@/hooks/useAccountSettings';
import { useEndMembership } from '@/hooks/useMemberships';

/** Why the last admin cannot leave yet, and the screen on which they can change that. */
const LAST_ADMIN_PROMPTS = {
  successor_required: {
    message: 'You’re the last admin. Make someone else an admin first, then you can leave.',
    confirmLabel: 'Choose an admin',
    href: '/company-admin/members',
  },
  archived: {
    message:
      'You’re the only member. To hand the company over, invite a colleague and make them an admin. To close it, delete your account in Settings.',
    confirmLabel: 'Invite a colleague',
    href: '/company-admin/invitations',
  },
};

function LeavePrompt({
  companyEffect,
  onClose,
}: Pick<Schemas['DeletionPreview'], 'companyEffect'> & { onClose(): void }): ReactNode {
  const { membership } = useMember();
  const endMembership = useEndMembership();

  if (companyEffect === 'none') {
    return (
      <ConfirmPrompt
        message="You lose access to its conversations and leads at once. They stay with the company, as do its links and articles."
        confirmLabel="Leave"
        isLoading={endMembership.isPending}
        onConfirm={() => endMembership.run(membership.id)}
        onCancel={onClose}
      />
    );
  }

  const { href, ...labels } = LAST_ADMIN_PROMPTS[companyEffect];
  return (
    <ConfirmPrompt
      {...labels}
      isDestructive={false}
      onConfirm={() => {
        onClose();
        router.push(href);
      }}
      onCancel={onClose}
    />
  );
}

function LeaveSheet({ onClose }: { onClose(): void }): ReactNode {
  const { company } = useMember();
  // Leaving and account deletion share the last-admin rule.
  const preview = useDeletionPreview();
  return (
    <Sheet title={`Leave ${company.name}?`} isOpen onClose={onClose}>
      <QueryView query={preview} skeleton={<Spinner />}>
        {({ companyEffect }) => <LeavePrompt companyEffect={companyEffect} onClose={onClose} />}
      </QueryView>
    </Sheet>
  );
}

/** A row of a `RowGroup`. */
export function LeaveCompanyRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={DoorOpen}
        label="Leave company"
        isDestructive
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LeaveSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
