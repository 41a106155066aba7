import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { CompanySummary } from '@/api/types';
import { AskIntroductionButton } from '@/components/introductions/AskIntroductionButton';
import type { IntroductionParties } from '@/components/introductions/AskIntroductionSheet';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useActionStyle } from '@/hooks/useActionStyle';
import type { CompanyProfile } from '@/hooks/useCompanyProfile';
import { useConnectionsSharedWith } from '@/hooks/useConnections';
import { usePendingIntroducers } from '@/hooks/useIntroductions';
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
          You’re both linked with{' '}
          <Text variant="label">{names.join(otherCount > 0 ? ', ' : ' and ')}</Text>
          {otherCount > 0 && ` and ${formatCount(otherCount, 'other')}`}
        </Text>
      </Column>
    </Row>
  );
}

/** Names the introducers that have yet to answer, and offers to ask the remaining ones. */
function IntroductionAction({ target, introducers }: IntroductionParties): ReactNode {
  const style = useActionStyle();
  const pendingIntroducers = usePendingIntroducers(target.id);
  const pendingIds = pendingIntroducers.map(({ id }) => id);
  const pendingNames = pendingIntroducers.map(({ name }) => name).join(' or ');
  const remainingIntroducers = introducers.filter(({ id }) => !pendingIds.includes(id));
  const isWaiting = pendingIntroducers.length > 0;
  return (
    <>
      {isWaiting && (
        <Notice
          tone="neutral"
          icon={Clock}
          message={`Waiting for ${pendingNames} to introduce you.`}
        />
      )}
      {remainingIntroducers.length > 0 && (
        <Row>
          <AskIntroductionButton
            target={target}
            introducers={remainingIntroducers}
            label={isWaiting ? 'Ask another company' : undefined}
            variant="tinted"
            style={style}
          />
        </Row>
      )}
    </>
  );
}

/** The shared connections and the way to an introduction, as children of a card. */
export function SharedConnections({
  profile,
  totalCount,
}: {
  profile: CompanyProfile;
  totalCount: number;
}): ReactNode {
  const companies = useConnectionsSharedWith(profile.id).items.map(({ company }) => company);
  if (companies.length === 0) return null;
  return (
    <>
      <Divider />
      <SharedConnectionNames companies={companies} totalCount={totalCount} />
      {['none', 'outgoing'].includes(profile.linkStatus) && (
        <IntroductionAction target={profile} introducers={companies} />
      )}
    </>
  );
}
