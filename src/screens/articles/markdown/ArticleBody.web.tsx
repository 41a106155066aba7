import { lazy, type ComponentType, type ReactNode } from 'react';
import { Text } from '@/components/ui/Text';

interface ArticleBodyProps {
  bodyMd: string;
}

function UnformattedBody({ bodyMd }: ArticleBodyProps): ReactNode {
  return <Text color="secondaryText">{bodyMd}</Text>;
}

/**
 * Render it inside `Suspense`. Several routes use it, so a static import would put the Markdown
 * parser in the shared bundle that Home loads. Offline the import fails, and the text stays readable.
 */
export const ArticleBody = lazy<ComponentType<ArticleBodyProps>>(() =>
  import('./MarkdownRenderer').then(
    ({ MarkdownRenderer }) => ({ default: MarkdownRenderer }),
    () => ({ default: UnformattedBody }),
  ),
);
