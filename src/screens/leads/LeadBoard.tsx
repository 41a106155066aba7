import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { Fragment, useState, type ReactNode } from 'react';
import { ENUM_VALUES } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { useContentStyle } from '@/components/ui/ScreenContext';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LEAD_STAGES, UNLISTED_COMPANY_LABEL } from '@/constants/leads';
import { RADII, SPACING } from '@/constants/theme';
import { countLeads, useLeads, useUpdateLead, type LeadFilter } from '@/hooks/useLeads';
import { createStyles } from '@/hooks/useTheme';
import { LeadDetails } from './LeadDetails';
import { LeadFilterBar } from './LeadFilterBar';
import { LeadLogo } from './LeadIdentity';
import { NoLeadsState } from './NoLeadsState';
import { StageLabel } from './StageLabel';
import { TakeOverButton } from './TakeOverButton';
import type { LeadFilterState } from './useLeadFilter';

type Lead = Schemas['Lead'];

const STAGE_OPTIONS = ENUM_VALUES.LeadStage.map((value) => ({
  value,
  label: LEAD_STAGES[value].label,
}));

function MoveButton({ lead }: { lead: Lead }): ReactNode {
  const styles = useStyles();
  const updateLead = useUpdateLead();
  const [isOpen, setIsOpen] = useState(false);
  const label = `Move ${lead.companyName}`;
  return (
    <>
      <IconButton
        icon={ArrowRightLeft}
        label={label}
        color="mutedText"
        isLoading={updateLead.isPending}
        onPress={() => setIsOpen(true)}
        style={styles.moveButton}
      />
      <SelectSheet
        title={label}
        options={STAGE_OPTIONS}
        value={lead.stage}
        onChange={(stage) => updateLead.run({ leadId: lead.id, stage })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function BoardCard({ lead }: { lead: Lead }): ReactNode {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <Touchable href={`/leads/${lead.id}`} style={styles.cardLink} activeStyle={styles.activeCard}>
        <LeadLogo lead={lead} size={32} />
        <Column>
          <Text variant="label" numberOfLines={3}>
            {lead.companyName}
          </Text>
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {lead.company?.city ?? UNLISTED_COMPANY_LABEL}
          </Text>
        </Column>
        <LeadDetails lead={lead} />
      </Touchable>
      {/* The key resets the buttons' state when the list reuses this card for another lead. */}
      <Fragment key={lead.id}>
        <TakeOverButton lead={lead} style={styles.takeOver} />
        <MoveButton lead={lead} />
      </Fragment>
    </Card>
  );
}

interface BoardColumnProps {
  filter: LeadFilter;
  stage: Schemas['LeadStage'];
}

function BoardColumn({ filter, stage }: BoardColumnProps): ReactNode {
  const styles = useStyles();
  const list = useLeads(filter, stage);
  return (
    <Column role="region" aria-label={LEAD_STAGES[stage].label} isFlexible style={styles.column}>
      <Row justify="space-between" style={styles.columnHeader}>
        <StageLabel stage={stage} headingLevel={2} />
        <Text variant="label" color="mutedText">
          {countLeads(list, stage)}
        </Text>
      </Row>
      <PagedList
        list={list}
        keyExtractor={(lead) => lead.id}
        renderItem={(lead) => <BoardCard lead={lead} />}
        skeleton={<RowSkeletons rowCount={2} />}
        emptyState={
          <Text variant="small" color="mutedText" isCentered style={styles.emptyColumn}>
            No leads
          </Text>
        }
        contentContainerStyle={styles.columnContent}
      />
    </Column>
  );
}

/** The leads in one column per stage, for a wide window. */
export function LeadBoard({ filter }: { filter: LeadFilterState }): ReactNode {
  const contentStyle = useContentStyle();
  // Every page has the count of every stage, so the first column tells whether all are empty.
  const firstColumn = useLeads(filter, ENUM_VALUES.LeadStage[0]);

  const columns = (
    <Row gap="md" align="stretch" isFlexible>
      {ENUM_VALUES.LeadStage.map((stage) => (
        <BoardColumn key={stage} filter={filter} stage={stage} />
      ))}
    </Row>
  );

  return (
    <Column gap="lg" isFlexible style={contentStyle}>
      <LeadFilterBar filter={filter} list={firstColumn} />
      <QueryView query={firstColumn.query} skeleton={columns}>
        {() => (countLeads(firstColumn) === 0 ? <NoLeadsState filter={filter} /> : columns)}
      </QueryView>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  column: { borderRadius: RADII.sheet, borderWidth: 1, borderColor: colors.border },
  columnHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  columnContent: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  emptyColumn: { paddingVertical: SPACING.xl },
  cardLink: { gap: SPACING.sm, padding: SPACING.md, outlineOffset: -2 },
  activeCard: { opacity: 0.85 },
  takeOver: { margin: SPACING.md, marginTop: 0, paddingHorizontal: SPACING.xs },
  moveButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
