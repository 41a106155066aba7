import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useMember } from '@/hooks/useAccount';
import { useUpdateLead } from '@/hooks/useLeads';
import { showSnackbar } from '@/store/snackbar';

interface TakeOverButtonProps extends Pick<ButtonProps, 'style'> {
  lead: Schemas['Lead'];
}

/** Makes the user the owner of `lead`. Renders nothing if it has an owner. */
export function TakeOverButton({ lead, style }: TakeOverButtonProps): ReactNode {
  const { user } = useMember();
  const updateLead = useUpdateLead();
  if (lead.owner) return null;

  function assignToUser(): void {
    updateLead.run({ leadId: lead.id, ownerUserId: user.id }, () =>
      showSnackbar(`${lead.companyName} is now your lead.`, {
        label: 'Undo',
        onPress: () => updateLead.run({ leadId: lead.id, ownerUserId: null }),
      }),
    );
  }

  return (
    <Button
      label="Take over"
      aria-label={`Take over ${lead.companyName}`}
      icon={UserCheck}
      variant="tinted"
      isLoading={updateLead.isPending}
      onPress={assignToUser}
      style={style}
    />
  );
}
