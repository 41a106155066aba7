import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { MoreArticlesButton } from '@/components/articles/MoreArticlesButton';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { useArticleStats, type StatsOrder } from '@/hooks/useArticleStats';
import { DailyViewsChart } from './DailyViewsChart';
import { StatsTable } from './StatsTable';
import { StatTile } from './StatTile';

const TITLE = 'Article Stats';
const TILE_COUNT = 4;

function TotalTiles({ totals }: { totals: Schemas['ArticleStatsTotals'] }): ReactNode {
  return (
    <Row gap="lg" align="stretch" wraps>
      <StatTile icon={Eye} label="Total views" value={totals.viewCount} />
      <StatTile icon={Heart} label="Total likes" value={totals.likeCount} />
      <StatTile icon={MessageCircle} label="Total comments" value={totals.commentCount} />
      <StatTile icon={Newspaper} label="Articles published" value={totals.articleCount} />
    </Row>
  );
}

function StatsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row gap="lg">
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Column key={index} isFlexible>
            <SkeletonBlock height={100} borderRadius={RADII.card} />
          </Column>
        ))}
      </Row>
      <SkeletonBlock height={300} borderRadius={RADII.card} />
      <SkeletonBlock height={260} borderRadius={RADII.card} />
    </Skeleton>
  );
}

function ArticleStats(): ReactNode {
  const [statsOrder, setStatsOrder] = useState<StatsOrder>({ sort: 'publishedAt', order: 'desc' });
  const { items, query } = useArticleStats(statsOrder);

  return (
    <QueryView query={query} skeleton={<StatsSkeleton />}>
      {({ pages: [firstPage] }) =>
        firstPage?.totals.articleCount ? (
          <Column gap="lg">
            <TotalTiles totals={firstPage.totals} />
            <DailyViewsChart />
            <StatsTable
              items={items}
              totals={firstPage.totals}
              statsOrder={statsOrder}
              onSort={setStatsOrder}
            />
            {query.hasNextPage && <MoreArticlesButton query={query} />}
            <Text variant="small" color="mutedText">
              A view counts once per person and day (UTC). Your own team’s views don’t count.
            </Text>
          </Column>
        ) : (
          <EmptyState
            icon={ChartColumn}
            title="No statistics yet"
            message="Publish an article to see its views, likes and comments."
            action={{ label: 'Write an article', href: '/articles/new' }}
          />
        )
      }
    </QueryView>
  );
}

export function ArticleStatsScreen(): ReactNode {
  return (
    <FeatureGate title={TITLE} onlyOn="web" isAdminOnly>
      <Screen title={TITLE} backHref="/menu" isInSidebar width="wide">
        <ScreenScroll>
          <ArticleStats />
        </ScreenScroll>
      </Screen>
    </FeatureGate>
  );
}
