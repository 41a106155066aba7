import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { LengthCounter } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { ARTICLE_LIMITS } from '@/hooks/useArticleEditor';
import { BodyField, type BodyFieldProps } from './BodyField';
import { CoverField } from './CoverField';

export function EditorForm({ editor, onPositionChange }: BodyFieldProps): ReactNode {
  const { title } = editor.content;
  return (
    <Column gap="lg">
      {editor.hasConflict && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="This article has a newer version"
          message="It was saved by another admin or in another window. Nothing was overwritten, and your changes are still below."
        >
          <Button
            label="Load the newer version"
            variant="secondary"
            onPress={editor.discardChanges}
          />
          <Button
            label="Replace it with mine"
            variant="secondary"
            onPress={editor.overwriteConflict}
          />
        </Notice>
      )}
      <Column gap="lg" onFocus={() => onPositionChange?.(0)}>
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
      </Column>
      <BodyField editor={editor} onPositionChange={onPositionChange} />
    </Column>
  );
}
