import Newspaper from 'lucide-react-native/icons/newspaper';
import Pencil from 'lucide-react-native/icons/pencil';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { ArticleHeadline } from '@/components/articles/ArticleHeadline';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useDeleteArticle } from '@/hooks/useArticleMutations';
import { useOwnArticles, type ArticleSummary } from '@/hooks/useArticles';
import { useTabParam } from '@/hooks/useTabParam';
import { NEW_ARTICLE_KEY, useArticleDraftStore } from '@/store/articleDrafts';
import { showSnackbar } from '@/store/snackbar';

const TITLE = 'Articles';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'published', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
] as const;

function OwnArticleRow({
  article,
  onDelete,
}: {
  article: ArticleSummary;
  onDelete(): void;
}): ReactNode {
  const hasUnsavedChanges = useArticleDraftStore(({ drafts }) => Boolean(drafts[article.id]));
  const isDraft = article.status === 'draft';
  const editHref = `/articles/${article.id}/edit`;
  return (
    <Card style={{ padding: SPACING.md }}>
      <Row gap="sm" justify="flex-end" wraps>
        <ArticleHeadline article={article} href={isDraft ? editHref : `/articles/${article.id}`} />
        <Row gap="sm" justify="flex-end" wraps style={{ flexShrink: 1 }}>
          {hasUnsavedChanges && <Chip label="Unsaved changes" tone="warning" />}
          <Chip label={isDraft ? 'Draft' : 'Published'} tone={isDraft ? 'neutral' : 'success'} />
          <Row>
            <IconButton icon={Pencil} label={`Edit ${article.title}`} href={editHref} />
            <IconButton icon={Trash2} label={`Delete ${article.title}`} onPress={onDelete} />
          </Row>
        </Row>
      </Row>
    </Card>
  );
}

function DeleteArticleSheet({
  article,
  onClose,
}: {
  article: ArticleSummary;
  onClose(): void;
}): ReactNode {
  const deleteArticle = useDeleteArticle();
  const consequence =
    article.status === 'draft'
      ? 'can’t be restored.'
      : 'leaves every feed and can’t be restored. Its statistics are kept.';

  function handleDeleted(): void {
    onClose();
    showSnackbar('Article deleted.');
  }

  return (
    <ConfirmSheet
      isOpen
      title="Delete this article?"
      message={`“${article.title}” ${consequence}`}
      confirmLabel="Delete article"
      isLoading={deleteArticle.isPending}
      onConfirm={() => deleteArticle.run(article.id, handleDeleted)}
      onClose={onClose}
    />
  );
}

function OwnArticles(): ReactNode {
  const [filter, setFilter] = useTabParam('status', FILTERS);
  const [articleToDelete, setArticleToDelete] = useState<ArticleSummary | null>(null);
  const hasUnsavedArticle = useArticleDraftStore(({ drafts }) => Boolean(drafts[NEW_ARTICLE_KEY]));
  const articles = useOwnArticles(filter === 'all' ? undefined : filter);

  return (
    <Screen
      title={TITLE}
      backHref="/menu"
      isInSidebar
      actions={<Button label="New article" icon={SquarePen} href="/articles/new" />}
      toolbar={
        <SegmentedControl
          label="Status"
          variant="tabs"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <PagedList
        list={articles}
        keyExtractor={({ id }) => id}
        renderItem={(article) => (
          <OwnArticleRow article={article} onDelete={() => setArticleToDelete(article)} />
        )}
        header={
          hasUnsavedArticle && (
            <Notice message="You started an article that isn’t saved yet.">
              <Button label="Continue writing" variant="secondary" href="/articles/new" />
            </Notice>
          )
        }
        emptyState={
          <EmptyState
            icon={Newspaper}
            title={filter === 'draft' ? 'No drafts' : 'Nothing published yet'}
            message="An article appears on the Home of every company that you’re linked with."
            action={{ label: 'Write an article', href: '/articles/new', variant: 'secondary' }}
          />
        }
      />
      {articleToDelete && (
        <DeleteArticleSheet article={articleToDelete} onClose={() => setArticleToDelete(null)} />
      )}
    </Screen>
  );
}

export function OwnArticlesScreen(): ReactNode {
  return (
    <FeatureGate title={TITLE} onlyOn="web" isAdminOnly>
      <OwnArticles />
    </FeatureGate>
  );
}
