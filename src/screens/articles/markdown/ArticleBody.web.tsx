import { lazy, type ComponentType, type ReactNode } from 'react';
import { Text } from '@/components/ui/Text';

interface ArticleBodyProps {
  bodyMd: string;
}

function UnformattedBody({ bodyMd }: ArticleBodyProps): ReactNode {
  return <Text color="secondaryText">{bodyMd}</Text>;
}

// Several routes use the renderer, so a static import would put the Markdown parser in the shared
// bundle that Home loads. The download starts with the route, in parallel with the article's request.
// Offline it fails, and the text stays readable.
const rendererModule = import('./MarkdownRenderer').then(
  ({ MarkdownRenderer }) => ({ default: MarkdownRenderer }),
  () => ({ default: UnformattedBody }),
);

/** Render it inside `Suspense`. */
export const ArticleBody = lazy<ComponentType<ArticleBodyProps>>(() => rendererModule);
