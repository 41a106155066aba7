import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ENUM_VALUES } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import type { StatsOrder } from '@/hooks/useArticleStats';
import { createStyles } from '@/hooks/useTheme';
import { formatDate } from '@/lib/dates';
import { formatNumber } from '@/lib/text';

type ArticleStats = Schemas['ArticleStats'];

const MIN_TABLE_WIDTH = 580;
const COUNT_KEYS = ['viewCount', 'likeCount', 'commentCount'] as const;
const COLUMN_LABELS: Record<StatsOrder['sort'], string> = {
  publishedAt: 'Published',
  viewCount: 'Views',
  likeCount: 'Likes',
  commentCount: 'Comments',
};

interface SortProps {
  statsOrder: StatsOrder;
  onSort(statsOrder: StatsOrder): void;
}

function SortableHeader({
  sort,
  statsOrder,
  onSort,
}: SortProps & Pick<StatsOrder, 'sort'>): ReactNode {
  const styles = useStyles();
  const isSorted = statsOrder.sort === sort;
  const isDescending = isSorted && statsOrder.order === 'desc';
  const sortProps = isSorted && { 'aria-sort': isDescending ? 'descending' : 'ascending' };
  return (
    <View role="columnheader" {...sortProps} style={styles.valueCell}>
      <Touchable
        onPress={() => onSort({ sort, order: isDescending ? 'asc' : 'desc' })}
        style={styles.sortButton}
      >
        {isSorted && (
          <Icon icon={isDescending ? ArrowDown : ArrowUp} size={15} color="accentText" />
        )}
        <Text variant="label" color={isSorted ? 'accentText' : 'mutedText'}>
          {COLUMN_LABELS[sort]}
        </Text>
      </Touchable>
    </View>
  );
}

function CountCells({
  counts,
  variant,
}: {
  counts: Omit<ArticleStats, 'article'>;
  variant: 'small' | 'label';
}): ReactNode {
  const styles = useStyles();
  return COUNT_KEYS.map((key) => (
    <Text key={key} role="cell" variant={variant} style={[styles.valueCell, styles.number]}>
      {formatNumber(counts[key])}
    </Text>
  ));
}

function StatsRow({ stats }: { stats: ArticleStats }): ReactNode {
  const styles = useStyles();
  const { id, title, status, publishedAt } = stats.article;
  return (
    <Row role="row" style={[styles.row, styles.bodyRow]}>
      <Row role="cell" gap="sm" isFlexible>
        {status === 'deleted' ? (
          <>
            <Text variant="label" color="mutedText" style={styles.title}>
              {title}
            </Text>
            <Chip label="Deleted" />
          </>
        ) : (
          <Touchable href={`/articles/${id}`} style={styles.title}>
            <Text variant="label">{title}</Text>
          </Touchable>
        )}
      </Row>
      <Text role="cell" variant="small" color="mutedText" style={[styles.valueCell, styles.number]}>
        {publishedAt && formatDate(publishedAt)}
      </Text>
      <CountCells counts={stats} variant="small" />
    </Row>
  );
}

interface StatsTableProps extends SortProps {
  items: ArticleStats[];
  totals: Schemas['ArticleStatsTotals'];
}

export function StatsTable({ items, totals, ...sortProps }: StatsTableProps): ReactNode {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
        <View role="table" aria-label="Statistics per article" style={styles.table}>
          <Row role="row" style={styles.row}>
            <Text role="columnheader" variant="label" color="mutedText" style={styles.firstCell}>
              Article
            </Text>
            {ENUM_VALUES.ArticleStatsSort.map((sort) => (
              <SortableHeader key={sort} sort={sort} {...sortProps} />
            ))}
          </Row>
          {items.map((stats) => (
            <StatsRow key={stats.article.id} stats={stats} />
          ))}
          <Row role="row" style={[styles.row, styles.bodyRow, styles.totalRow]}>
            <Text role="rowheader" variant="label" style={styles.firstCell}>
              Total
            </Text>
            <View role="cell" style={styles.valueCell} />
            <CountCells counts={totals} variant="label" />
          </Row>
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  scrollContent: { flexGrow: 1 },
  table: { flexGrow: 1, width: MIN_TABLE_WIDTH },
  row: { minHeight: 52, paddingHorizontal: SPACING.lg },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  totalRow: { backgroundColor: colors.surfaceRaised },
  firstCell: { flex: 1 },
  title: { flexShrink: 1, paddingVertical: SPACING.md },
  valueCell: { width: 96 },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  sortButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
}));
