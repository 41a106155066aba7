import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ArticleCover } from '@/components/articles/ArticleCover';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES } from '@/constants/theme';
import { ArticleBody } from './markdown/ArticleBody';

interface ArticleViewProps {
  title: string;
  coverUrl: string | null;
  bodyMd: string;
  byline?: ReactNode;
}

/** An article as readers see it, in Article Detail and in the editor's preview. */
export function ArticleView({ title, coverUrl, bodyMd, byline }: ArticleViewProps): ReactNode {
  const isNarrow = useWindowDimensions().width < SIZES.contentColumn;
  return (
    <Column role="article" gap="lg">
      {coverUrl !== null && (
        <ArticleCover coverUrl={coverUrl} style={{ borderRadius: RADII.card }} />
      )}
      {title !== '' && (
        <Text variant={isNarrow ? 'title' : 'display'} headingLevel={2}>
          {title}
        </Text>
      )}
      {byline}
      <ArticleBody bodyMd={bodyMd} />
    </Column>
  );
}
