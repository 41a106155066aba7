import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useDailyViews, type DailyViews } from '@/hooks/useArticleStats';
import { formatCount } from '@/lib/text';
import { DailyViewsPlot, PLOT_HEIGHT } from './DailyViewsPlot';
import { PeriodPicker, usePeriodParam } from './PeriodPicker';

function describePeriod(days: DailyViews[]): string {
  const viewCount = days.reduce((sum, day) => sum + day.viewCount, 0);
  return `${formatCount(viewCount, 'view')} in the last ${days.length} days`;
}

export function DailyViewsChart(): ReactNode {
  const [period, setPeriod] = usePeriodParam();
  const query = useDailyViews(period);

  return (
    <Card gap="lg">
      <Row gap="md" justify="space-between" wraps>
        <Column>
          <Text variant="heading" headingLevel={2}>
            Views per day
          </Text>
          <Text variant="small" color="mutedText">
            {query.data && describePeriod(query.data.items)}
          </Text>
        </Column>
        <PeriodPicker value={period} onChange={setPeriod} />
      </Row>
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={PLOT_HEIGHT + SPACING.xxl} />
          </Skeleton>
        }
      >
        {({ items }) => <DailyViewsPlot days={items} />}
      </QueryView>
    </Card>
  );
}
