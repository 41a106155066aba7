import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ENUM_VALUES } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

export type PeriodDays = Schemas['PeriodDays'];

const OPTIONS = ENUM_VALUES.PeriodDays.map((days) => ({ value: days, label: `${days} days` }));

export function PeriodPicker(props: {
  value: PeriodDays;
  onChange(days: PeriodDays): void;
}): ReactNode {
  return (
    <View style={{ width: 252, maxWidth: '100%' }}>
      <SegmentedControl label="Period" options={OPTIONS} {...props} />
    </View>
  );
}
