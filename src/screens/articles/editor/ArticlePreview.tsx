import Eye from 'lucide-react-native/icons/eye';
import { Suspense, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { getImagePath } from '@/lib/articleUrls';
import { ArticleView } from '@/screens/articles/ArticleView';
import type { ArticleContent } from '@/store/articleDrafts';

export function ArticlePreview({ content }: { content: ArticleContent }): ReactNode {
  const { title, coverImageId } = content;
  const bodyMd = useDebouncedValue(content.bodyMd);

  if (!title && !bodyMd && !coverImageId)
    return (
      <EmptyState
        icon={Eye}
        title="Live preview"
        message="Your article appears here as you write."
      />
    );
  return (
    <Suspense fallback={<Spinner />}>
      <ArticleView
        title={title}
        coverUrl={coverImageId && getImagePath(coverImageId)}
        bodyMd={bodyMd}
      />
    </Suspense>
  );
}
