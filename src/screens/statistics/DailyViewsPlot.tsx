import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tooltip } from '@/components/ui/Tooltip';
import { SPACING } from '@/constants/theme';
import type { DailyViews } from '@/hooks/useArticleStats';
import { createStyles } from '@/hooks/useTheme';
import { getAxisTicks } from '@/lib/chartAxis';
import { formatDate } from '@/lib/dates';
import { formatCount, formatNumber } from '@/lib/text';

export const PLOT_HEIGHT = 168;
const AXIS_WIDTH = 40;
const TOOLTIP_WIDTH = 200;
const STEPS_BY_KEY: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 };

/** `parseISO` reads a day as local midnight, so it shows as the same day in every time zone. */
function formatDay({ day }: DailyViews): string {
  return formatDate(parseISO(day));
}

function describeDay(day: DailyViews): string {
  return `${formatCount(day.viewCount, 'view')} on ${formatDay(day)}`;
}

interface BarProps {
  day: DailyViews;
  height: number;
  isSelected: boolean;
  /** The edge of the bar that the tooltip is aligned with, so that it stays inside the plot. */
  tooltipEdge: 'left' | 'right';
  onSelect(): void;
}

function Bar({ day, height, isSelected, tooltipEdge, onSelect }: BarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.barSlot, isSelected && styles.selectedSlot]} onPointerEnter={onSelect}>
      <View style={[styles.bar, { height }]} />
      {isSelected && (
        <View style={[styles.anchor, styles[tooltipEdge], { bottom: height + SPACING.xs }]}>
          <Tooltip text={describeDay(day)} />
        </View>
      )}
    </View>
  );
}

/** One bar per day. The pointer or the arrow keys select a day to show its count. */
export function DailyViewsPlot({ days }: { days: DailyViews[] }): ReactNode {
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const ticks = getAxisTicks(Math.max(...days.map(({ viewCount }) => viewCount)));
  const pointsPerView = PLOT_HEIGHT / Math.max(...ticks);
  const lastIndex = days.length - 1;
  const labelledDays = [days[0], days[Math.floor(days.length / 2)], days[lastIndex]];

  // React Native's types lack the browser's key events.
  const keyboardProps = {
    onKeyDown({ key }: { key: string }): void {
      const index = (selectedIndex ?? lastIndex) + (STEPS_BY_KEY[key] ?? 0);
      if (days[index]) setSelectedIndex(index);
    },
  };

  return (
    <Column
      role="img"
      aria-label={days.map(describeDay).join(', ')}
      tabIndex={0}
      {...keyboardProps}
      onFocus={() => setSelectedIndex(selectedIndex ?? lastIndex)}
      onBlur={() => setSelectedIndex(null)}
      gap="sm"
      style={styles.chart}
    >
      <Row align="stretch" style={styles.plot} onPointerLeave={() => setSelectedIndex(null)}>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.gridLine, { bottom: tick * pointsPerView }]}>
            <Text variant="caption" color="mutedText" style={styles.tickLabel}>
              {formatNumber(tick)}
            </Text>
          </View>
        ))}
        {days.map((day, index) => (
          <Bar
            key={day.day}
            day={day}
            height={day.viewCount * pointsPerView}
            isSelected={index === selectedIndex}
            tooltipEdge={index < days.length / 2 ? 'left' : 'right'}
            onSelect={() => setSelectedIndex(index)}
          />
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

const useStyles = createStyles((colors) => ({
  chart: {
    paddingTop: SPACING.sm,
    paddingLeft: AXIS_WIDTH,
    borderRadius: 4,
    outlineOffset: SPACING.sm,
  },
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
  selectedSlot: { zIndex: 1, borderRadius: 4, backgroundColor: colors.accentTint },
  anchor: { position: 'absolute', width: TOOLTIP_WIDTH, pointerEvents: 'none' },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
}));
