import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useDailyViews } from '@/hooks/useArticleStats';
import { createStyles } from '@/hooks/useTheme';
import { getAxisTicks } from '@/lib/chartAxis';
import { formatDate } from '@/lib/dates';
import { formatCount, formatNumber } from '@/lib/text';
import { PeriodPicker, usePeriodParam } from './PeriodPicker';

type DailyViews = Schemas['DailyViews'];

const PLOT_HEIGHT = 168;
const AXIS_WIDTH = 40;

/** `parseISO` reads a day as local midnight, so it shows as the same day in every time zone. */
function formatDay({ day }: DailyViews): string {
  return formatDate(parseISO(day));
}

function describeDay(day: DailyViews): string {
  return `${formatCount(day.viewCount, 'view')} on ${formatDay(day)}`;
}

function describePeriod(days: DailyViews[]): string {
  const viewCount = days.reduce((sum, day) => sum + day.viewCount, 0);
  return `${formatCount(viewCount, 'view')} in the last ${days.length} days`;
}

interface BarsProps {
  days: DailyViews[];
  hoveredDay: DailyViews | null;
  onHover(day: DailyViews | null): void;
}

function Bars({ days, hoveredDay, onHover }: BarsProps): ReactNode {
  const styles = useStyles();
  const ticks = getAxisTicks(Math.max(...days.map(({ viewCount }) => viewCount)));
  const pointsPerView = PLOT_HEIGHT / Math.max(...ticks);
  const labelledDays = [days[0], days[Math.floor(days.length / 2)], days.at(-1)];

  return (
    <Column role="img" aria-label={days.map(describeDay).join(', ')} gap="sm" style={styles.chart}>
      <Row align="stretch" style={styles.plot} onPointerLeave={() => onHover(null)}>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.gridLine, { bottom: tick * pointsPerView }]}>
            <Text variant="caption" color="mutedText" style={styles.tickLabel}>
              {formatNumber(tick)}
            </Text>
          </View>
        ))}
        {days.map((day) => (
          <View key={day.day} style={styles.barSlot} onPointerEnter={() => onHover(day)}>
            <View
              style={[
                styles.bar,
                day === hoveredDay && styles.hoveredBar,
                { height: day.viewCount * pointsPerView },
              ]}
            />
          </View>
        ))}
      </Row>
      <Row justify="space-between">
        {labelledDays.map((day, index) => (
          <Text key={index} variant="caption" color="mutedText">
            {day && formatDay(day)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

export function DailyViewsChart(): ReactNode {
  const [period, setPeriod] = usePeriodParam();
  const [hoveredDay, setHoveredDay] = useState<DailyViews | null>(null);
  const query = useDailyViews(period);

  return (
    <Card gap="xl">
      <Row gap="md" justify="space-between" wraps>
        <Column>
          <Text variant="heading" headingLevel={2}>
            Views per day
          </Text>
          <Text variant="small" color="mutedText">
            {hoveredDay ? describeDay(hoveredDay) : query.data && describePeriod(query.data.items)}
          </Text>
        </Column>
        <PeriodPicker value={period} onChange={setPeriod} />
      </Row>
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={PLOT_HEIGHT + SPACING.xl} />
          </Skeleton>
        }
      >
        {({ items }) => <Bars days={items} hoveredDay={hoveredDay} onHover={setHoveredDay} />}
      </QueryView>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { paddingLeft: AXIS_WIDTH },
  plot: { height: PLOT_HEIGHT },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  tickLabel: {
    position: 'absolute',
    top: -8,
    left: -AXIS_WIDTH,
    width: AXIS_WIDTH - SPACING.sm,
    textAlign: 'right',
  },
  barSlot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '68%',
    maxWidth: 56,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.accentFill,
  },
  hoveredBar: { opacity: 0.65 },
}));
