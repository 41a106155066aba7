import { memo, type ReactNode } from 'react';
import type { CompanySummary, Schemas } from '@/api/types';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { listMatchReasons } from '@/components/matching/MatchReasons';
import { ScoreRing } from '@/components/matching/ScoreRing';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/RowGroup';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useLinkRequests } from '@/hooks/useLinks';
import { useSuggestions } from '@/hooks/useSuggestions';
import { createStyles } from '@/hooks/useTheme';
import { formatAge } from '@/lib/dates';

const MAX_REQUEST_COUNT = 3;
const MAX_SUGGESTION_COUNT = 4;

interface PanelCardProps {
  title: string;
  href: string;
  children: ReactNode;
}

function PanelCard({ title, href, children }: PanelCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="strong" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        <Button label="See all" aria-label={`See all: ${title}`} variant="ghost" href={href} />
      </Row>
      <Divider />
      {children}
    </Card>
  );
}

interface PanelRowProps {
  company: CompanySummary;
  subtitle: string | undefined;
  trailing?: ReactNode;
}

function PanelRow({ company, subtitle, trailing }: PanelRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable href={`/companies/${company.id}`} style={styles.row} activeStyle={styles.active}>
      <CompanyIdentity company={company} subtitle={subtitle} logoSize={40} />
      {trailing}
    </Touchable>
  );
}

function PendingRequests(): ReactNode {
  const { items } = useLinkRequests('incoming');
  if (items.length === 0) return null;
  return (
    <PanelCard title="Link requests" href="/network?tab=requests">
      {items.slice(0, MAX_REQUEST_COUNT).map(({ id, company, createdAt }) => (
        <PanelRow key={id} company={company} subtitle={`Wants to link · ${formatAge(createdAt)}`} />
      ))}
    </PanelCard>
  );
}

/** Returns the strongest reason for a match, with its tags if it has any. */
function describeMatch(reasons: Schemas['MatchReasons']): string | undefined {
  const { customerTags, supplierTags } = reasons;
  if (customerTags.length > 0) return `Needs ${customerTags.join(', ')}`;
  if (supplierTags.length > 0) return `Offers ${supplierTags.join(', ')}`;
  return listMatchReasons(reasons)[0]?.label;
}

function TopSuggestions(): ReactNode {
  const styles = useStyles();
  const { items, query } = useSuggestions('all');
  if (query.isPending) return <RowSkeletons rowCount={3} />;
  return (
    <PanelCard title="Suggested for you" href="/network?tab=suggestions">
      {items.slice(0, MAX_SUGGESTION_COUNT).map(({ company, score, reasons }) => (
        <PanelRow
          key={company.id}
          company={company}
          subtitle={describeMatch(reasons)}
          trailing={<ScoreRing score={score} size={38} />}
        />
      ))}
      {!query.data && (
        <ListRow
          label="Couldn’t load suggestions"
          trailing={
            <Button label="Try again" variant="ghost" onPress={() => void query.refetch()} />
          }
        />
      )}
      {query.data && items.length === 0 && (
        <Text variant="small" color="mutedText" style={styles.message}>
          Matches appear here as companies join and your network grows.
        </Text>
      )}
    </PanelCard>
  );
}

/** The right panel of Home: pending link requests and the best suggestions. */
export const NetworkPanel = memo(function NetworkPanel(): ReactNode {
  return (
    <Column gap="md">
      <PendingRequests />
      <TopSuggestions />
    </Column>
  );
});

const useStyles = createStyles((colors) => ({
  header: { padding: SPACING.xs, paddingLeft: SPACING.lg },
  title: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    outlineOffset: -2,
  },
  active: { backgroundColor: colors.surfaceRaised },
  message: { padding: SPACING.lg },
}));
