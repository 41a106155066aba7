import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/components/ui/Screen';
import { useMember } from '@/hooks/useAccount';
import { useDeleteLead } from '@/hooks/useLeads';
import { showSnackbar } from '@/store/snackbar';

/** Renders nothing for a user who cannot delete `lead`. */
export function DeleteLeadButton({ lead }: { lead: Schemas['Lead'] }): ReactNode {
  const { user, isAdmin } = useMember();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted(): void {
    setIsConfirming(false);
    goBack('/leads');
    showSnackbar('Lead deleted.');
  }

  const deleteLead = useDeleteLead(lead.id, handleDeleted);
  if (!isAdmin && (lead.owner?.id !== user.id || lead.noteCount > 0)) return null;

  return (
    <>
      <IconButton icon={Trash} label="Delete lead" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        title="Delete this lead?"
        message={`Everyone at your company loses its notes and stage. Your messages and link with ${lead.companyName} stay.`}
        confirmLabel="Delete lead"
        isOpen={isConfirming}
        isLoading={deleteLead.isPending}
        onConfirm={() => deleteLead.run()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
