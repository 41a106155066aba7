import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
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
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { countLeads, useLeads, useUpdateLead } from '@/hooks/useLeads';
import { createStyles } from '@/hooks/useTheme';
import { LeadDetails } from './LeadDetails';
import { LeadLogo } from './LeadIdentity';
import type { LeadViewProps } from './LeadList';
import { NoLeadsState } from './NoLeadsState';
import { StageLabel } from './StageLabel';
import { TakeOverButton } from './TakeOverButton';

type Lead = Schemas['Lead'];

const STAGE_OPTIONS = ENUM_VALUES.LeadStage.map((value) => ({
  value,
  label: LEAD_STAGES[value].label,
}));

function BoardCard({ lead, onMove }: { lead: Lead; onMove(): void }): ReactNode {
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
      <TakeOverButton key={lead.id} lead={lead} style={styles.takeOver} />
      <IconButton
        icon={ArrowRightLeft}
        label={`Move ${lead.companyName}`}
        color="mutedText"
        onPress={onMove}
        style={styles.moveButton}
      />
    </Card>
  );
}

interface BoardColumnProps {
  owner: Schemas['LeadOwnerFilter'];
  stage: Schemas['LeadStage'];
  onMove(lead: Lead): void;
}

function BoardColumn({ owner, stage, onMove }: BoardColumnProps): ReactNode {
  const styles = useStyles();
  const list = useLeads(owner, stage);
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
        renderItem={(lead) => <BoardCard lead={lead} onMove={() => onMove(lead)} />}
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
export function LeadBoard({ owner, ownerFilter }: LeadViewProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const updateLead = useUpdateLead();
  const [movingLead, setMovingLead] = useState<Lead>();
  // Every page has the count of every stage, so the first column tells whether all are empty.
  const firstColumn = useLeads(owner, ENUM_VALUES.LeadStage[0]);

  const columns = (
    <Row gap="md" align="stretch" isFlexible>
      {ENUM_VALUES.LeadStage.map((stage) => (
        <BoardColumn key={stage} owner={owner} stage={stage} onMove={setMovingLead} />
      ))}
    </Row>
  );

  return (
    <Column gap="lg" isFlexible style={contentStyle}>
      <View style={styles.ownerFilter}>{ownerFilter}</View>
      <QueryView query={firstColumn.query} skeleton={columns}>
        {() => (countLeads(firstColumn) === 0 ? <NoLeadsState owner={owner} /> : columns)}
      </QueryView>
      {movingLead && (
        <SelectSheet
          title={`Move ${movingLead.companyName}`}
          options={STAGE_OPTIONS}
          value={movingLead.stage}
          onChange={(stage) => updateLead.run({ leadId: movingLead.id, stage })}
          isOpen
          onClose={() => setMovingLead(undefined)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  ownerFilter: { maxWidth: SIZES.formColumn },
  column: { borderRadius: RADII.sheet, borderWidth: 1, borderColor: colors.border },
  columnHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  columnContent: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  emptyColumn: { paddingVertical: SPACING.xl },
  cardLink: { gap: SPACING.sm, padding: SPACING.md, outlineOffset: -2 },
  activeCard: { opacity: 0.85 },
  takeOver: { margin: SPACING.md, marginTop: 0, paddingHorizontal: SPACING.xs },
  moveButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
