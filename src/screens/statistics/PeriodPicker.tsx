import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ENUM_VALUES } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

type PeriodDays = Schemas['PeriodDays'];

const DEFAULT_PERIOD: PeriodDays = '30';
const OPTIONS = ENUM_VALUES.PeriodDays.map((days) => ({ value: days, label: `${days} days` }));

/** Keeps the selected period in the URL parameter `days`. */
export function usePeriodParam(): [PeriodDays, (days: PeriodDays) => void] {
  const params = useLocalSearchParams();
  const period = ENUM_VALUES.PeriodDays.find((days) => days === params.days) ?? DEFAULT_PERIOD;
  return [period, (days) => router.setParams({ days })];
}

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
