import type { ReactNode } from 'react';
import { ArticleHeadline } from '@/components/articles/ArticleHeadline';
import { MoreArticlesButton } from '@/components/articles/MoreArticlesButton';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useCompanyArticles } from '@/hooks/useArticles';

/** The titled section of a company's published articles. It is absent when there are none. */
export function ArticlesSection({ companyId }: { companyId: string }): ReactNode {
  const { items, query } = useCompanyArticles(companyId);
  if (query.isPending) return <RowSkeletons rowCount={1} />;
  if (query.data && items.length === 0) return null;

  return (
    <RowGroup title="Latest articles">
      {items.map((article) => (
        <Row key={article.id} style={{ padding: SPACING.md }}>
          <ArticleHeadline article={article} href={`/articles/${article.id}`} />
        </Row>
      ))}
      {!query.data && (
        <ListRow
          label="Couldn’t load the articles"
          trailing={
            <Button label="Try again" variant="ghost" onPress={() => void query.refetch()} />
          }
        />
      )}
      {query.hasNextPage && <MoreArticlesButton query={query} />}
    </RowGroup>
  );
}
