import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LEAD_STAGES } from '@/constants/leads';
import { useColors } from '@/hooks/useTheme';

export function StageLabel({
  stage,
  headingLevel,
}: {
  stage: Schemas['LeadStage'];
  headingLevel?: 2;
}): ReactNode {
  const backgroundColor = useColors()[LEAD_STAGES[stage].color];
  return (
    <Row gap="sm">
      <View style={{ width: 8, height: 8, borderRadius: 4, backgroundColor }} />
      <Text variant="label" headingLevel={headingLevel}>
        {LEAD_STAGES[stage].label}
      </Text>
    </Row>
  );
}
