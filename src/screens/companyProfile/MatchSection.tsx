import type { ReactNode } from 'react';
import type { CompanySummary, Schemas } from '@/api/types';
import { AskIntroductionButton } from '@/components/introductions/AskIntroductionButton';
import { listMatchReasons, MatchReasons } from '@/components/matching/MatchReasons';
import { ScoreRing } from '@/components/matching/ScoreRing';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Card, Divider } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useActionStyle } from '@/hooks/useActionStyle';
import type { CompanyProfile } from '@/hooks/useCompanyProfile';
import { useConnectionsSharedWith } from '@/hooks/useConnections';
import { formatCount } from '@/lib/text';

const NAMED_COMPANY_COUNT = 2;

function SharedConnectionNames({
  companies,
  totalCount,
}: {
  companies: CompanySummary[];
  totalCount: number;
}): ReactNode {
  const namedCompanies = companies.slice(0, NAMED_COMPANY_COUNT);
  const names = namedCompanies.map(({ name }) => name);
  const otherCount = totalCount - names.length;
  return (
    <Row gap="md">
      <Row gap="xs">
        {namedCompanies.map((company) => (
          <CompanyLogo key={company.id} company={company} size={28} />
        ))}
      </Row>
      <Column isFlexible>
        <Text variant="small" color="mutedText">
          You’re both linked with <Text variant="label">{names.join(otherCount > 0 ? ', ' : ' and ')}</Text>
          {otherCount > 0 && ` and ${formatCount(otherCount, 'other')}`}
        </Text>
      </Column>
    </Row>
  );
}

export function MatchSection({
  profile,
  match: { score, reasons },
}: {
  profile: CompanyProfile;
  match: Schemas['Match'];
}): ReactNode {
  const actionStyle = useActionStyle();
  const sharedCount = reasons.sharedConnectionCount;
  const sharedCompanies = useConnectionsSharedWith(profile.id, sharedCount > 0).items.map(
    ({ company }) => company,
  );
  if (listMatchReasons(reasons).length === 0) return null;

  return (
    <Column gap="sm">
      <SectionTitle>Why you match</SectionTitle>
      <Card gap="md">
        <Row gap="md">
          <ScoreRing score={score} />
          <Column isFlexible>
            <MatchReasons reasons={reasons} />
          </Column>
        </Row>
        {sharedCount > 0 && sharedCompanies.length > 0 && (
          <>
            <Divider />
            <SharedConnectionNames companies={sharedCompanies} totalCount={sharedCount} />
            {['none', 'outgoing'].includes(profile.linkStatus) && (
              <Row>
                <AskIntroductionButton
                  target={profile}
                  introducers={sharedCompanies}
                  variant="tinted"
                  style={actionStyle}
                />
              </Row>
            )}
          </>
        )}
      </Card>
    </Column>
  );
}
