import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { RowGroup } from '@/components/ui/RowGroup';
import { goBack } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMember } from '@/hooks/useAccount';
import { useDeletionPreview } from '@/hooks/useAccountSettings';
import {
  LAST_ADMIN_MESSAGE,
  useEndMembership,
  useUpdateMembership,
  type Membership,
} from '@/hooks/useMemberships';
import { showSnackbar } from '@/store/snackbar';
import { PersonIdentity } from './PersonIdentity';

type MembershipChange = Schemas['UpdateMembershipRequest'];

export function MemberSheet({
  membership,
  onClose,
}: {
  membership: Membership;
  onClose(): void;
}): ReactNode {
  const { id, user } = membership;
  const isOwn = useMember().membership.id === id;
  const companyEffect = useDeletionPreview().data?.companyEffect ?? 'none';
  const isLastAdmin = isOwn && companyEffect !== 'none';
  const [confirmation, setConfirmation] = useState<'removal' | 'ownDemotion' | null>(null);
  const [lastChange, setLastChange] = useState<MembershipChange>({});
  const update = useUpdateMembership(id);
  const removal = useEndMembership();
  // A switch moves at once, and moves back if the change is refused.
  const { role, isDecisionMaker } = update.isPending
    ? { ...membership, ...lastChange }
    : membership;

  function applyChange(change: MembershipChange, onSuccess?: () => void): void {
    // The switches stay enabled meanwhile, since a disabled one loses the keyboard focus.
    if (update.isPending) return;
    setLastChange(change);
    update.run(change, onSuccess);
  }

  function setAdminRole(isAdmin: boolean): void {
    if (isOwn && !isAdmin) setConfirmation('ownDemotion');
    else applyChange({ role: isAdmin ? 'admin' : 'member' });
  }

  function cancelConfirmation(): void {
    setConfirmation(null);
  }

  if (confirmation === 'removal') {
    return (
      <Sheet title={`Remove ${user.displayName}?`} isOpen onClose={cancelConfirmation}>
        <ConfirmPrompt
          message="They lose access at once. Links, conversations and articles stay with the company, and their leads become unassigned."
          confirmLabel="Remove"
          isLoading={removal.isPending}
          onConfirm={() => removal.run(id, () => showSnackbar(`${user.displayName} was removed.`))}
          onCancel={cancelConfirmation}
        />
      </Sheet>
    );
  }

  if (confirmation === 'ownDemotion') {
    return (
      <Sheet title="Give up your admin role?" isOpen onClose={cancelConfirmation}>
        <ConfirmPrompt
          message="Only another admin can give it back, and the invitations that you sent stop working."
          confirmLabel="Become a member"
          isLoading={update.isPending}
          onConfirm={() => applyChange({ role: 'member' }, () => goBack('/company-admin'))}
          onCancel={cancelConfirmation}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title="Member" isOpen onClose={onClose}>
      <Row>
        <PersonIdentity user={user} />
      </Row>
      <RowGroup footer={isLastAdmin ? LAST_ADMIN_MESSAGE : undefined}>
        <SwitchRow
          label="Admin"
          description="Edits the profile, manages members, answers link requests and publishes"
          value={role === 'admin'}
          disabled={isLastAdmin}
          onChange={setAdminRole}
        />
        <SwitchRow
          label="Decision maker"
          description="Listed first on your profile, for other companies to contact"
          value={isDecisionMaker}
          onChange={(value) => applyChange({ isDecisionMaker: value })}
        />
      </RowGroup>
      {!isOwn && (
        <Button
          label="Remove from company"
          variant="danger"
          onPress={() => setConfirmation('removal')}
        />
      )}
    </Sheet>
  );
}
