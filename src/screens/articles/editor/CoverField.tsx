import ImageUp from 'lucide-react-native/icons/image-up';
import type { ReactNode } from 'react';
import { ArticleCover } from '@/components/articles/ArticleCover';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ArticleEditor } from '@/hooks/useArticleEditor';
import { useImageUpload } from '@/hooks/useImageUpload';
import { getImagePath } from '@/lib/articleUrls';

export function CoverField({ editor }: { editor: ArticleEditor }): ReactNode {
  const { coverImageId } = editor.content;
  const upload = useImageUpload(({ id }) => editor.changeContent({ coverImageId: id }));

  return (
    <Field label="Cover image" error={upload.error ?? editor.errors.coverImageId}>
      <Row gap="md" wraps>
        {coverImageId !== null && (
          <ArticleCover
            coverUrl={getImagePath(coverImageId)}
            width={78}
            style={{ borderRadius: 8 }}
          />
        )}
        <Button
          label={coverImageId ? 'Replace cover' : 'Upload cover'}
          icon={ImageUp}
          variant="secondary"
          isLoading={upload.isUploading}
          onPress={upload.pickImage}
        />
        {coverImageId ? (
          <Button
            label="Remove"
            variant="ghost"
            onPress={() => editor.changeContent({ coverImageId: null })}
          />
        ) : (
          <Text variant="small" color="mutedText">
            JPEG, PNG or WebP, shown at 16:9
          </Text>
        )}
      </Row>
    </Field>
  );
}
