import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import { useMember } from '@/hooks/useAccount';
import { useUpdateLead } from '@/hooks/useLeads';
import { getThreadHref } from '@/lib/conversationId';
import { describeFollowUp } from '@/lib/followUps';
import { CompanyPickerSheet } from './CompanyPickerSheet';
import { FollowUpSheet } from './FollowUpSheet';
import { LeadIdentity } from './LeadIdentity';
import { OwnerRow } from './OwnerRow';
import { StagePicker } from './StagePicker';
import { TakeOverButton } from './TakeOverButton';

/** A lead's company, stage, owner and follow-up date, with the sheets that change them. */
export function LeadSummary({ lead }: { lead: Schemas['Lead'] }): ReactNode {
  const ownCompanyId = useMember().company.id;
  const updateLead = useUpdateLead();
  const [openSheet, setOpenSheet] = useState<'followUp' | 'company'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const chevron = <Icon icon={ChevronRight} size={18} />;

  return (
    <>
      <Card gap="md">
        {lead.company ? (
          <Row gap="sm">
            <CompanyLink company={lead.company} />
            <IconButton
              icon={MessageSquare}
              label="Message"
              variant="secondary"
              href={getThreadHref(ownCompanyId, lead.company.id)}
            />
          </Row>
        ) : (
          <Row>
            <LeadIdentity lead={lead} />
          </Row>
        )}
        <StagePicker lead={lead} />
        <TakeOverButton lead={lead} />
      </Card>
      <RowGroup>
        <OwnerRow lead={lead} />
        <ListRow
          icon={CalendarClock}
          label="Follow-up"
          value={lead.followUpOn ? undefined : 'Not set'}
          trailing={
            <>
              {lead.followUpOn !== null && <Chip {...describeFollowUp(lead.followUpOn)} />}
              {chevron}
            </>
          }
          onPress={() => setOpenSheet('followUp')}
        />
        {!lead.company && (
          <ListRow
            icon={Building}
            label="Change company"
            description="Rename it, or attach its Firmkin profile"
            trailing={chevron}
            onPress={() => setOpenSheet('company')}
          />
        )}
      </RowGroup>
      {openSheet === 'followUp' && <FollowUpSheet lead={lead} onClose={closeSheet} />}
      {openSheet === 'company' && (
        <CompanyPickerSheet
          title="Change company"
          initialName={lead.companyName}
          isSaving={updateLead.isPending}
          onPick={(company) => updateLead.run({ ...company, leadId: lead.id }, closeSheet)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
