import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/RowGroup';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { Spinner } from '@/components/ui/Spinner';
import { UNASSIGNED_LABEL } from '@/constants/leads';
import { useMember } from '@/hooks/useAccount';
import { useAllPages } from '@/hooks/useAllPages';
import { useCompanyMembers } from '@/hooks/useCompanyMembers';
import { useUpdateLead } from '@/hooks/useLeads';

export function OwnerRow({ lead }: { lead: Schemas['Lead'] }): ReactNode {
  const { user, company } = useMember();
  const members = useAllPages(useCompanyMembers(company.id)).items;
  const colleagues = members.filter(({ id }) => id !== user.id);
  const updateLead = useUpdateLead();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={UserRound}
        label="Owner"
        value={lead.owner?.displayName ?? UNASSIGNED_LABEL}
        trailing={updateLead.isPending ? <Spinner /> : <Icon icon={ChevronRight} size={18} />}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title="Owner"
        options={[
          { value: user.id, label: `${user.displayName} (you)` },
          ...colleagues.map(({ id, displayName }) => ({ value: id, label: displayName })),
          { value: '', label: UNASSIGNED_LABEL },
        ]}
        value={lead.owner?.id ?? ''}
        onChange={(userId) => updateLead.run({ leadId: lead.id, ownerUserId: userId || null })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
