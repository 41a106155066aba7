import Pencil from 'lucide-react-native/icons/pencil';
import { Suspense, type ReactNode } from 'react';
import { isRefusal } from '@/api/errors';
import { ArticleByline } from '@/components/articles/ArticleByline';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useAccount';
import { useArticle, type Article } from '@/hooks/useArticles';
import { useLayout } from '@/hooks/useLayout';
import { ArticleSkeleton } from './ArticleSkeleton';
import { ArticleView } from './ArticleView';
import { PublishedArticle, type PublishedArticleProps } from './PublishedArticle';

function HeaderActions({ article }: { article: Article }): ReactNode {
  const { isAdmin, company } = useMember();
  const { isWeb } = useLayout();
  if (isWeb && isAdmin && article.company.id === company.id)
    return (
      <Button
        label="Edit"
        icon={Pencil}
        variant="secondary"
        href={`/articles/${article.id}/edit`}
      />
    );
  return <SafetyMenu subject={{ type: 'article', id: article.id }} company={article.company} />;
}

function ArticleContent(props: Omit<PublishedArticleProps, 'children'>): ReactNode {
  const { article } = props;
  const articleView = (
    <ArticleView
      title={article.title}
      coverUrl={article.coverUrl}
      bodyMd={article.bodyMd}
      byline={
        <Row>
          <ArticleByline article={article} />
        </Row>
      }
    />
  );
  if (article.status === 'published') {
    return <PublishedArticle {...props}>{articleView}</PublishedArticle>;
  }
  return (
    <ScreenScroll>
      <Notice message="Only your company’s admins can see this draft." />
      {articleView}
    </ScreenScroll>
  );
}

export function ArticleScreen({
  articleId,
  startsAtComments,
}: {
  articleId: string;
  startsAtComments: boolean;
}): ReactNode {
  const query = useArticle(articleId);
  // A cached article that the server now refuses has been deleted.
  const article = isRefusal(query.error) ? undefined : query.data;

  return (
    <Screen
      title={article?.title ?? 'Article'}
      titleContent={
        <Text variant="heading" headingLevel={1} maxFontSizeMultiplier={1.4}>
          Article
        </Text>
      }
      backHref="/"
      actions={article && <HeaderActions article={article} />}
    >
      {article && (
        <Suspense fallback={<ArticleSkeleton />}>
          <ArticleContent
            key={article.id}
            article={article}
            startsAtComments={startsAtComments}
            refetchArticle={query.refetch}
          />
        </Suspense>
      )}
      {!article && query.error && (
        <ScreenScroll>
          <ErrorState error={query.error} onRetry={query.refetch} />
        </ScreenScroll>
      )}
      {query.isPending && <ArticleSkeleton />}
    </Screen>
  );
}
