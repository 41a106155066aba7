import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useMember } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useExportLeads } from '@/hooks/useLeads';
import { useCreateLead } from '@/hooks/useSavedCompanies';
import { CompanyPickerSheet } from './CompanyPickerSheet';

/** Export CSV and Add lead, for the header of the Leads screen. */
export function LeadActions(): ReactNode {
  const { isAdmin } = useMember();
  const { hasSidebar } = useLayout();
  const exportLeads = useExportLeads();
  const createLead = useCreateLead();
  const [isAdding, setIsAdding] = useState(false);

  function addLead(company: Schemas['CreateLeadRequest']): void {
    createLead.run({ ...company, id: randomUUID() }, (lead) => {
      setIsAdding(false);
      router.push(`/leads/${lead.id}`);
    });
  }

  const HeaderButton = hasSidebar ? Button : IconButton;
  return (
    <>
      {isAdmin && (
        <HeaderButton
          label="Export CSV"
          icon={Download}
          variant={hasSidebar ? 'secondary' : undefined}
          isLoading={exportLeads.isPending}
          onPress={() => exportLeads.run()}
        />
      )}
      <HeaderButton label="Add lead" icon={Plus} onPress={() => setIsAdding(true)} />
      {isAdding && (
        <CompanyPickerSheet
          title="Add lead"
          isSaving={createLead.isPending}
          onPick={addLead}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
