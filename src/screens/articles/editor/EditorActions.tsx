import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import type { ArticleEditor } from '@/hooks/useArticleEditor';
import type { Article } from '@/hooks/useArticles';

/** `article` is null until the first save. */
export function EditorActions({
  editor,
  article,
}: {
  editor: ArticleEditor;
  article: Article | null;
}): ReactNode {
  const { hasUnsavedChanges, pendingAction } = editor;
  const isPublished = article?.status === 'published';

  return (
    <Row gap="sm" justify="flex-end" wraps>
      {hasUnsavedChanges ? (
        <Row gap="sm">
          <Chip label="Unsaved changes" tone="warning" />
          <Button
            label="Discard"
            variant="ghost"
            disabled={pendingAction !== null}
            onPress={editor.discardChanges}
          />
        </Row>
      ) : (
        article && <Chip label="All changes saved" tone="success" />
      )}
      <Row gap="sm">
        <Button
          label={isPublished ? 'Save changes' : 'Save draft'}
          variant={isPublished ? 'primary' : 'secondary'}
          disabled={pendingAction === 'publish'}
          isLoading={pendingAction === 'save'}
          onPress={() => editor.submit('save')}
        />
        {!isPublished && (
          <Button
            label="Publish"
            disabled={pendingAction === 'save'}
            isLoading={pendingAction === 'publish'}
            onPress={() => editor.submit('publish')}
          />
        )}
      </Row>
    </Row>
  );
}
