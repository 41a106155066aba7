import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UNLISTED_COMPANY_LABEL } from '@/constants/leads';

export function LeadLogo({ lead, size }: { lead: Schemas['Lead']; size?: number }): ReactNode {
  const company = lead.company ?? { id: lead.id, name: lead.companyName, logoUrl: null };
  return <CompanyLogo company={company} size={size} />;
}

/** A `CompanyIdentity` that also covers a company that is not on Firmkin. Place it in a `Row`. */
export function LeadIdentity({ lead }: { lead: Schemas['Lead'] }): ReactNode {
  if (lead.company) return <CompanyIdentity company={lead.company} />;
  return (
    <Row gap="md" isFlexible>
      <LeadLogo lead={lead} />
      <Column isFlexible>
        <Text variant="strong">{lead.companyName}</Text>
        <Text variant="small" color="mutedText">
          {UNLISTED_COMPANY_LABEL}
        </Text>
      </Column>
    </Row>
  );
}
