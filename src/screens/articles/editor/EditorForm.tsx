import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { LengthCounter } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { ARTICLE_LIMITS, type ArticleEditor } from '@/hooks/useArticleEditor';
import { BodyField } from './BodyField';
import { CoverField } from './CoverField';

export function EditorForm({ editor }: { editor: ArticleEditor }): ReactNode {
  const { title } = editor.content;
  return (
    <Column gap="lg">
      {editor.hasConflict && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="Another admin changed this article"
          message="Nothing was overwritten. Your changes are still below."
        >
          <Button label="Load their version" variant="secondary" onPress={editor.discardChanges} />
          <Button
            label="Replace it with mine"
            variant="secondary"
            onPress={editor.overwriteConflict}
          />
        </Notice>
      )}
      <TextField
        label="Title"
        labelAccessory={<LengthCounter text={title} maxLength={ARTICLE_LIMITS.title.maxLength} />}
        placeholder="What is it about?"
        autoFocus={title === ''}
        readOnly={editor.pendingAction !== null}
        value={title}
        onChangeText={(text) => editor.changeContent({ title: text })}
        error={editor.errors.title}
      />
      <CoverField editor={editor} />
      <BodyField editor={editor} />
    </Column>
  );
}
