import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AVAILABILITY_LABELS } from '@/constants/navigation';
import { RADII, SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useNextSteps } from '@/hooks/useSuggestions';
import { createStyles } from '@/hooks/useTheme';

interface Step {
  label: string;
  description: string;
  isDone: boolean;
  /** Missing when this user cannot take the step here. */
  href?: string;
}

const ADMIN_STEP_DESCRIPTION = 'An admin of your company can do this';

function describeMissingFields({ hasLogo, hasDescription, hasTags }: Schemas['NextSteps']): string {
  const fields = [
    !hasLogo && 'a logo',
    !hasDescription && 'a description',
    !hasTags && 'what you offer or need',
  ].filter(Boolean);
  const leadingFields = fields.slice(0, -1).join(', ');
  return `Add ${[leadingFields, fields.at(-1)].filter(Boolean).join(' and ')}`;
}

function listSteps(progress: Schemas['NextSteps'], isAdmin: boolean, isWeb: boolean): Step[] {
  const publishDescription = isWeb
    ? 'It appears on your connections’ Home'
    : AVAILABILITY_LABELS.web;
  return [
    {
      label: 'Complete your profile',
      description: isAdmin ? describeMissingFields(progress) : ADMIN_STEP_DESCRIPTION,
      isDone: progress.hasLogo && progress.hasDescription && progress.hasTags,
      href: isAdmin ? '/company-admin/profile' : undefined,
    },
    {
      label: 'Link with a suggested company',
      description: 'Done once a request is accepted',
      isDone: progress.hasLinked,
      href: '/network?tab=suggestions',
    },
    {
      label: 'Publish an article',
      description: isAdmin ? publishDescription : ADMIN_STEP_DESCRIPTION,
      isDone: progress.hasPublished,
      href: isAdmin && isWeb ? '/articles/new' : undefined,
    },
  ];
}

/** A new company's three first steps. Renders nothing once they are all done. */
export function NextSteps(): ReactNode {
  const styles = useStyles();
  const { isAdmin } = useMember();
  const { isWeb } = useLayout();
  const { data: progress } = useNextSteps();
  if (!progress) return null;

  const steps = listSteps(progress, isAdmin, isWeb);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Card isPadded={false} style={styles.card}>
      <Column gap="md" style={styles.header}>
        <Row gap="sm" justify="space-between" wraps>
          <Text variant="heading" headingLevel={2}>
            Next steps
          </Text>
          <Text variant="small" color="mutedText">
            {doneCount} of {steps.length} done
          </Text>
        </Row>
        <Row gap="xs" aria-hidden>
          {steps.map(({ label }, index) => (
            <View key={label} style={[styles.segment, index < doneCount && styles.doneSegment]} />
          ))}
        </Row>
      </Column>
      {steps.map(({ label, description, isDone, href }) => (
        <Fragment key={label}>
          <Divider />
          {isDone ? (
            <ListRow
              label={label}
              value="Done"
              leading={<Icon icon={CircleCheck} color="success" />}
            />
          ) : (
            <ListRow label={label} description={description} icon={Circle} href={href} />
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: SPACING.md },
  header: { padding: SPACING.lg },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  doneSegment: { backgroundColor: colors.success },
}));
