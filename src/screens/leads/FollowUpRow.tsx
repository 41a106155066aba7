import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/RowGroup';
import { Spinner } from '@/components/ui/Spinner';
import { useUpdateLead } from '@/hooks/useLeads';
import { createFollowUp, describeFollowUp } from '@/lib/followUps';
import { FollowUpSheet } from './FollowUpSheet';

export function FollowUpRow({ lead }: { lead: Schemas['Lead'] }): ReactNode {
  const updateLead = useUpdateLead();
  const [isOpen, setIsOpen] = useState(false);

  function saveFollowUp(date: Date | null): void {
    setIsOpen(false);
    updateLead.run({ leadId: lead.id, followUp: date && createFollowUp(date) });
  }

  return (
    <>
      <ListRow
        icon={CalendarClock}
        label="Follow-up"
        value={lead.followUpOn ? undefined : 'Not set'}
        trailing={
          <>
            {lead.followUpOn !== null && <Chip {...describeFollowUp(lead.followUpOn)} />}
            {updateLead.isPending ? <Spinner /> : <Icon icon={ChevronRight} size={18} />}
          </>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FollowUpSheet lead={lead} onPick={saveFollowUp} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
