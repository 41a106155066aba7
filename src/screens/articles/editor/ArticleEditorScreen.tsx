import { lazy, Suspense, type ReactNode } from 'react';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { LoadingScreen } from '@/screens/shell/LoadingScreen';

// Two routes use the editor, so a static import would put it in the shared bundle that Home loads.
const ArticleEditorPage = lazy(async () => ({
  default: (await import('./ArticleEditorPage')).ArticleEditorPage,
}));

/** Edits the article `articleId`, or a new one without it. */
export function ArticleEditorScreen({ articleId }: { articleId?: string }): ReactNode {
  return (
    <FeatureGate title="Article Editor" onlyOn="web" isAdminOnly>
      <Suspense fallback={<LoadingScreen />}>
        <ArticleEditorPage articleId={articleId} />
      </Suspense>
    </FeatureGate>
  );
}
