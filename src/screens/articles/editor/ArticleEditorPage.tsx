import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { isRefusal } from '@/api/errors';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { RADII } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useArticleEditor } from '@/hooks/useArticleEditor';
import { useArticle, type Article } from '@/hooks/useArticles';
import { useLayout } from '@/hooks/useLayout';
import { useArticleDraftStore } from '@/store/articleDrafts';
import { showSnackbar } from '@/store/snackbar';
import { EditorActions } from './EditorActions';
import { SplitPanes } from './SplitPanes';
import { TabbedPanes } from './TabbedPanes';

function Editor({ article }: { article: Article | null }): ReactNode {
  const { hasSidebar, hasRightPanel: isSplit } = useLayout();
  const isHydrated = useArticleDraftStore((state) => state.isHydrated);
  const editor = useArticleEditor(article, ({ id, status }, action) => {
    if (action === 'publish') {
      showSnackbar('Published. Your connections can read it now.');
      router.replace(`/articles/${id}`);
      return;
    }
    showSnackbar(status === 'draft' ? 'Draft saved.' : 'Changes saved.', {
      label: 'View',
      onPress: () => router.navigate(`/articles/${id}`),
    });
    if (id !== article?.id) router.replace(`/articles/${id}/edit`);
  });
  const actions = <EditorActions editor={editor} article={article} />;
  const Panes = isSplit ? SplitPanes : TabbedPanes;

  return (
    <Screen
      title={article ? 'Edit article' : 'New article'}
      backHref="/articles"
      width={isSplit ? 'wide' : 'content'}
      actions={hasSidebar && actions}
      toolbar={!hasSidebar && actions}
    >
      {isHydrated && <Panes editor={editor} />}
    </Screen>
  );
}

function EditorSkeleton({ isSplit }: { isSplit: boolean }): ReactNode {
  return (
    <Skeleton>
      <Row gap="xl" align="stretch">
        <Column gap="lg" isFlexible>
          <SkeletonBlock height={48} borderRadius={RADII.control} />
          <SkeletonBlock width={160} height={44} borderRadius={RADII.control} />
          <SkeletonBlock height={400} borderRadius={RADII.control} />
        </Column>
        {isSplit && (
          <Column isFlexible>
            <SkeletonBlock height="100%" borderRadius={RADII.card} />
          </Column>
        )}
      </Row>
    </Skeleton>
  );
}

function SavedArticleEditor({ articleId }: { articleId: string }): ReactNode {
  const query = useArticle(articleId);
  const { company } = useMember();
  const { hasRightPanel: isSplit } = useLayout();
  const hasDraft = useArticleDraftStore(({ drafts }) => Boolean(drafts[articleId]));
  // Unsaved changes keep the editor of a deleted article open, so that they can still be saved.
  const isAvailable = hasDraft || !isRefusal(query.error);
  if (isAvailable && query.data?.company.id === company.id)
    return <Editor key={articleId} article={query.data} />;
  return (
    <Screen title="Edit article" backHref="/articles" width={isSplit ? 'wide' : 'content'}>
      <ScreenScroll>
        <QueryView query={query} skeleton={<EditorSkeleton isSplit={isSplit} />}>
          {() => <Redirect href={`/articles/${articleId}`} />}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

export function ArticleEditorPage({ articleId }: { articleId?: string }): ReactNode {
  return articleId ? <SavedArticleEditor articleId={articleId} /> : <Editor article={null} />;
}
