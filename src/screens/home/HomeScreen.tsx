import Newspaper from 'lucide-react-native/icons/newspaper';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { useContentStyle } from '@/components/ui/ScreenContext';
import { NAVIGATION } from '@/constants/navigation';
import { SIZES, SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import type { ApiList } from '@/hooks/useApiQuery';
import { useFeed, type ArticleSummary } from '@/hooks/useArticles';
import { useLayout } from '@/hooks/useLayout';
import { useRefresh } from '@/hooks/useRefresh';
import { ArticleCard, ArticleCardSkeletons } from './ArticleCard';
import { NetworkPanel } from './NetworkPanel';
import { NextSteps } from './NextSteps';

/** The panel overlays the list's padding, so that the list scrolls from anywhere on the screen. */
function Feed({ feed }: { feed: ApiList<ArticleSummary> }): ReactNode {
  const { hasRightPanel } = useLayout();
  // False in the first render, so that the panel mounts and sends its requests after the feed paints.
  const isPanelVisible = useDeferredValue(hasRightPanel, false);
  const contentStyle = useContentStyle();
  const gutter = contentStyle.paddingHorizontal;
  const panelWidth = hasRightPanel ? SPACING.xl + SIZES.rightPanel : 0;

  return (
    <>
      <PagedList
        list={feed}
        keyExtractor={({ id }) => id}
        getItemType={({ coverUrl }) => (coverUrl ? 'withCover' : 'withoutCover')}
        renderItem={(article) => <ArticleCard article={article} />}
        ListHeaderComponent={NextSteps}
        skeleton={<ArticleCardSkeletons />}
        emptyState={
          <EmptyState
            icon={Newspaper}
            title="Link with companies to see their updates"
            message="Their articles and your own appear here."
            action={{ label: 'Find companies', href: NAVIGATION.network.href }}
          />
        }
        contentContainerStyle={{ ...contentStyle, paddingRight: gutter + panelWidth }}
      />
      {isPanelVisible && (
        <ScrollView
          style={[styles.panel, { right: gutter }]}
          contentContainerStyle={styles.panelContent}
        >
          <NetworkPanel />
        </ScrollView>
      )}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { isAdmin } = useMember();
  const { isWeb, hasSidebar, hasRightPanel } = useLayout();
  const feed = useFeed();
  const { refresh, isRefreshing } = useRefresh(feed.query.refetch);

  return (
    <TabScreen
      title="Home"
      width={hasRightPanel ? 'contentWithPanel' : 'content'}
      actions={
        <>
          {isWeb && (
            <IconButton
              icon={RefreshCw}
              label="Refresh"
              isLoading={isRefreshing}
              onPress={refresh}
            />
          )}
          {hasSidebar && isAdmin && (
            <Button label="New article" icon={SquarePen} href="/articles/new" />
          )}
        </>
      }
    >
      <Feed feed={feed} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, maxHeight: '100%', width: SIZES.rightPanel },
  panelContent: { paddingVertical: SPACING.lg },
});
