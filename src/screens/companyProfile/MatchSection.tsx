import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { CompanySummary, Schemas } from '@/api/types';
import { AskIntroductionButton } from '@/components/introductions/AskIntroductionButton';
import type { IntroductionParties } from '@/components/introductions/AskIntroductionSheet';
import { listMatchReasons, MatchReasons } from '@/components/matching/MatchReasons';
import { ScoreRing } from '@/components/matching/ScoreRing';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Card, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useActionStyle } from '@/hooks/useActionStyle';
import type { CompanyProfile } from '@/hooks/useCompanyProfile';
import { useConnectionsSharedWith } from '@/hooks/useConnections';
import { usePendingIntroduction } from '@/hooks/useIntroductions';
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

function IntroductionAction(parties: IntroductionParties): ReactNode {
  const style = useActionStyle();
  const pendingIntroduction = usePendingIntroduction(parties.target.id);
  return (
    <>
      {pendingIntroduction && (
        <Notice
          tone="neutral"
          icon={Clock}
          message={`Waiting for ${pendingIntroduction.introducer.name} to introduce you.`}
        />
      )}
      <Row>
        <AskIntroductionButton {...parties} variant="tinted" style={style} />
      </Row>
    </>
  );
}

export function MatchSection({
  profile,
  match: { score, reasons },
}: {
  profile: CompanyProfile;
  match: Schemas['Match'];
}): ReactNode {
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
<IntroductionAction target={profile} introducers={sharedCompanies} />
            )}
          </>
        )}
      </Card>
    </Column>
  );
}
