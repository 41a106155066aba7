import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CommentsLink, LikeButton } from '@/components/articles/ArticleActions';
import { ArticleByline } from '@/components/articles/ArticleByline';
import { ArticleCover, COVER_ASPECT_RATIO } from '@/components/articles/ArticleCover';
import { Card, Divider } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { ArticleSummary } from '@/hooks/useArticles';

const SKELETON_COUNT = 2;

export const ArticleCard = memo(function ArticleCard({
  article,
}: {
  article: ArticleSummary;
}): ReactNode {
  return (
    <Card role="article" isPadded={false}>
      <Row style={styles.header}>
        <ArticleByline article={article} />
      </Row>
      <Touchable href={`/articles/${article.id}`} style={styles.link}>
        {article.coverUrl !== null && (
          <ArticleCover coverUrl={article.coverUrl} style={styles.cover} />
        )}
        <Column gap="xs" style={styles.text}>
          <Text variant="heading" headingLevel={2} numberOfLines={4} style={styles.title}>
            {article.title}
          </Text>
          {article.excerpt !== '' && (
            <Text color="secondaryText" numberOfLines={3}>
              {article.excerpt}
            </Text>
          )}
        </Column>
      </Touchable>
      <Divider />
      <Row wraps style={styles.actions}>
        <LikeButton key={article.id} article={article} />
        <CommentsLink article={article} />
      </Row>
    </Card>
  );
});

export function ArticleCardSkeletons(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Card key={index} isPadded={false} gap="lg">
          <Row gap="md" style={styles.header}>
            <SkeletonBlock width={42} height={42} borderRadius={11} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width="30%" height={12} />
            </Column>
          </Row>
          <SkeletonBlock aspectRatio={COVER_ASPECT_RATIO} borderRadius={0} />
          <Column gap="sm" style={styles.text}>
            <SkeletonBlock width="75%" height={18} />
            <SkeletonBlock height={12} />
            <SkeletonBlock width="60%" height={12} />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  // The negative offset keeps the focus ring inside the card, which clips its content.
  link: { outlineOffset: -2 },
  cover: { marginBottom: SPACING.lg },
  text: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  title: { fontSize: 20, lineHeight: 26 },
  actions: { padding: SPACING.xs },
});
