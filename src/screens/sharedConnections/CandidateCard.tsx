import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { CompanySummary, Schemas } from '@/api/types';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { AskIntroductionButton } from '@/components/introductions/AskIntroductionButton';
import type { IntroductionParties } from '@/components/introductions/AskIntroductionSheet';
import { RequestLinkButton } from '@/components/links/RequestLinkButton';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useIntroductions } from '@/hooks/useIntroductions';
import { createStyles } from '@/hooks/useTheme';
import { formatCount, formatNumber } from '@/lib/text';

function SharedCompanyLink({ company }: { company: CompanySummary }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable href={`/companies/${company.id}`} style={styles.link} activeStyle={styles.active}>
      <CompanyLogo company={company} size={24} />
      <Text variant="small" color="secondaryText" numberOfLines={1} style={styles.name}>
        {company.name}
      </Text>
    </Touchable>
  );
}

/** All cards read one list of requests. The company's profile offers to ask further introducers. */
function IntroductionAction({ target, introducers }: IntroductionParties): ReactNode {
  const styles = useStyles();
  const isPending = useIntroductions('outgoing').items.some(
    (introduction) => introduction.target.id === target.id && introduction.status === 'pending',
  );
  if (!isPending)
    return <AskIntroductionButton target={target} introducers={introducers} variant="ghost" />;
  return (
    <Row style={styles.link}>
      <Chip icon={Clock} label="Introduction requested" />
    </Row>
  );
}

export function CandidateCard({
  candidate,
}: {
  candidate: Schemas['SharedConnectionCandidate'];
}): ReactNode {
  const styles = useStyles();
  const { company, sharedConnectionCount, sharedCompanies, linkState } = candidate;
  const unnamedCount = sharedConnectionCount - sharedCompanies.length;
  return (
    <Card isPadded={false}>
      <Row gap="md" wraps style={styles.header}>
        <Row style={styles.leading}>
          <CompanyLink company={company} />
        </Row>
        <RequestLinkButton company={company} linkState={linkState} variant="tinted" />
      </Row>
      <Row align="flex-end" wraps style={styles.footer}>
        <Column style={styles.leading}>
          <Text variant="overline" color="mutedText" style={styles.inset}>
            {formatCount(sharedConnectionCount, 'shared connection')}
          </Text>
          <Row wraps>
            {sharedCompanies.map((sharedCompany) => (
              <SharedCompanyLink key={sharedCompany.id} company={sharedCompany} />
            ))}
            {unnamedCount > 0 && (
              <Text variant="small" color="mutedText" style={styles.inset}>
                and {formatNumber(unnamedCount)} more
              </Text>
            )}
          </Row>
        </Column>
        {linkState.linkStatus === 'none' && (
          <IntroductionAction target={company} introducers={sharedCompanies} />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  header: { padding: SPACING.lg },
  leading: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  footer: {
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  inset: { paddingHorizontal: SPACING.sm },
  link: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    outlineOffset: -2,
  },
  active: { backgroundColor: colors.surfaceRaised },
  name: { flexShrink: 1 },
}));
