import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ENUM_VALUES } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { ChipButton } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useScreenMetrics } from '@/components/ui/ScreenContext';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { LEAD_STAGES } from '@/constants/leads';
import { SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { countLeads, useLeads, useLeadsWithOfflineFilter } from '@/hooks/useLeads';
import { joinDetails } from '@/lib/text';
import { LeadDetails } from './LeadDetails';
import { LeadFilterBar } from './LeadFilterBar';
import { LeadIdentity } from './LeadIdentity';
import { NoLeadsState } from './NoLeadsState';
import { StageLabel } from './StageLabel';
import { TakeOverButton } from './TakeOverButton';
import type { LeadFilterState } from './useLeadFilter';

function LeadCard({ lead }: { lead: Schemas['Lead'] }): ReactNode {
  const isNarrow = useIsNarrow();
  const stageLabel = <StageLabel stage={lead.stage} />;
  return (
    <Card isPadded={false}>
      <Touchable href={`/leads/${lead.id}`} style={styles.cardLink} activeStyle={styles.activeCard}>
        <Row gap="sm" align="flex-start" wraps>
          <Row style={styles.identity}>
            <LeadIdentity lead={lead} />
          </Row>
          {!isNarrow && stageLabel}
        </Row>
        <LeadDetails lead={lead}>{isNarrow && stageLabel}</LeadDetails>
      </Touchable>
      <TakeOverButton key={lead.id} lead={lead} style={styles.takeOver} />
    </Card>
  );
}

/** The leads as one list with a stage filter, for a phone or a narrow window. */
export function LeadList({ filter }: { filter: LeadFilterState }): ReactNode {
  const { gutter } = useScreenMetrics();
  const [selectedStage, setSelectedStage] = useState<Schemas['LeadStage']>();
  // The counts come from the unfiltered list, so that they stay while a stage loads.
  const allLeads = useLeads(filter);
  const list = useLeadsWithOfflineFilter(filter, selectedStage);

  const stageFilter = (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Stage"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter, marginVertical: -SPACING.xs }}
      contentContainerStyle={{ gap: 6, paddingHorizontal: gutter }}
    >
      {[undefined, ...ENUM_VALUES.LeadStage].map((stage) => {
        const label = stage ? LEAD_STAGES[stage].label : 'All';
        return (
          <ChipButton
            key={label}
            role="radio"
            label={joinDetails(label, countLeads(allLeads, stage)?.toString())}
            isSelected={stage === selectedStage}
            onPress={() => setSelectedStage(stage)}
          />
        );
      })}
    </ScrollView>
  );

  return (
    <PagedList
      list={list}
      keyExtractor={(lead) => lead.id}
      renderItem={(lead) => <LeadCard lead={lead} />}
      keyboardDismissMode="on-drag"
      header={
        <>
          <LeadFilterBar filter={filter} list={list} />
          {countLeads(allLeads) !== 0 && stageFilter}
        </>
      }
      emptyState={
        selectedStage === undefined || countLeads(allLeads) === 0 ? (
          <NoLeadsState filter={filter} />
        ) : (
          <EmptyState
            icon={Target}
            title="No leads at this stage"
            message="Open a lead to move it to another stage."
            action={{
              label: 'Show all',
              variant: 'tinted',
              onPress: () => setSelectedStage(undefined),
            }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  cardLink: { gap: SPACING.md, padding: SPACING.lg, outlineOffset: -2 },
  // The stage wraps below the name once less than this width is left for it.
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 210 },
  activeCard: { opacity: 0.85 },
  takeOver: { margin: SPACING.lg, marginTop: 0 },
});
