import Eye from 'lucide-react-native/icons/eye';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { getImagePath } from '@/lib/articleUrls';
import type { ArticleContent } from '@/store/articleDrafts';
import { ArticleView } from '@/screens/articles/ArticleView';
import { markdownParser } from '@/screens/articles/markdown/ArticleBody';

/** Short table rows are padded, so a small body can have enough tokens to freeze the page. */
const MAX_TOKEN_COUNT = 10_000;

export function ArticlePreview({ content }: { content: ArticleContent }): ReactNode {
  const { title, coverImageId } = content;
  const bodyMd = useDebouncedValue(content.bodyMd);
  const tokenCount = useMemo(() => markdownParser.parse(bodyMd, {}).length, [bodyMd]);

  if (tokenCount > MAX_TOKEN_COUNT)
    return <Notice tone="warning" message="This has too many table cells or lines to preview." />;
  if (!title && !bodyMd && !coverImageId)
    return (
      <EmptyState
        icon={Eye}
        title="Live preview"
        message="Your article appears here as you write."
      />
    );
  return (
    <ArticleView
      title={title}
      coverUrl={coverImageId && getImagePath(coverImageId)}
      bodyMd={bodyMd}
    />
  );
}
