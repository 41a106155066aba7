import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useUpdateLead } from '@/hooks/useLeads';
import { getThreadHref } from '@/lib/conversationId';
import { CompanyPickerSheet } from './CompanyPickerSheet';
import { FollowUpRow } from './FollowUpRow';
import { LeadIdentity } from './LeadIdentity';
import { OwnerRow } from './OwnerRow';
import { StagePicker } from './StagePicker';
import { TakeOverButton } from './TakeOverButton';

/** A lead's company, stage, owner and follow-up date, with the sheets that change them. */
export function LeadSummary({ lead }: { lead: Schemas['Lead'] }): ReactNode {
  const ownCompanyId = useMember().company.id;
  const updateLead = useUpdateLead();
  const [isPickingCompany, setIsPickingCompany] = useState(false);
  const closeSheet = (): void => setIsPickingCompany(false);

  return (
    <>
      <Card isPadded={false}>
        <Column gap="md" style={{ padding: SPACING.lg }}>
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
          <TakeOverButton lead={lead} />
        </Column>
        <StagePicker lead={lead} />
      </Card>
      <RowGroup>
        <OwnerRow lead={lead} />
        <FollowUpRow lead={lead} />
        {!lead.company && (
          <ListRow
            icon={Building}
            label="Change company"
            description="Rename it, or attach its Firmkin profile"
            trailing={<Icon icon={ChevronRight} size={18} />}
            onPress={() => setIsPickingCompany(true)}
          />
        )}
      </RowGroup>
      {isPickingCompany && (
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
