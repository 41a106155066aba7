import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ENUM_VALUES } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LEAD_STAGES } from '@/constants/leads';
import { SIZES, SPACING } from '@/constants/theme';
import { useUpdateLead } from '@/hooks/useLeads';
import { createStyles, useColors } from '@/hooks/useTheme';

/** The stages as a progress bar whose segments can be pressed. It spans the bottom of a card. */
export function StagePicker({ lead }: { lead: Schemas['Lead'] }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const updateLead = useUpdateLead();
  const [requestedStage, setRequestedStage] = useState(lead.stage);
  const selectedStage = updateLead.isPending ? requestedStage : lead.stage;
  const { color } = LEAD_STAGES[selectedStage];
  // A lost lead has not passed through the stages before it.
  const passedStageCount =
    selectedStage === 'lost' ? 0 : ENUM_VALUES.LeadStage.indexOf(selectedStage);

  function changeStage(stage: Schemas['LeadStage']): void {
    if (stage === selectedStage) return;
    setRequestedStage(stage);
    updateLead.run({ leadId: lead.id, stage });
  }

  return (
    <Row
      role="radiogroup"
      aria-label="Stage"
      align="stretch"
      wraps
      style={[styles.options, updateLead.isPending && styles.busy]}
    >
      {ENUM_VALUES.LeadStage.map((stage, index) => {
        const isSelected = stage === selectedStage;
        const isFilled = isSelected || index < passedStageCount;
        return (
          <Touchable
            key={stage}
            role="radio"
            aria-label={LEAD_STAGES[stage].label}
            aria-checked={isSelected}
            onPress={() => changeStage(stage)}
            style={styles.option}
            activeStyle={styles.active}
          >
            <View style={[styles.bar, isFilled && { backgroundColor: colors[color] }]} />
            <Text
              variant="captionStrong"
              color={isSelected ? 'primaryText' : 'mutedText'}
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {LEAD_STAGES[stage].label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  options: { columnGap: 2 },
  option: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    outlineOffset: -2,
  },
  bar: { height: 4, backgroundColor: colors.border },
  label: { paddingHorizontal: 6, paddingVertical: SPACING.md },
  active: { opacity: 0.8 },
  busy: { opacity: 0.6 },
}));
