import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { ArticleSummary } from '@/hooks/useArticles';
import { createStyles } from '@/hooks/useTheme';
import { formatDate } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { ArticleCover, COVER_ASPECT_RATIO } from './ArticleCover';

const NARROW_WINDOW_WIDTH = 480;

/** Keeps a count and its noun on one line. */
function formatUnbrokenCount(count: number, noun: string): string {
  return formatCount(count, noun).replace(' ', '\u00a0');
}

function describeArticle({
  publishedAt,
  updatedAt,
  likeCount,
  commentCount,
}: ArticleSummary): string {
  if (!publishedAt) return `Saved ${formatDate(updatedAt)}`;
  return joinDetails(
    formatDate(publishedAt),
    likeCount > 0 && formatUnbrokenCount(likeCount, 'like'),
    commentCount > 0 && formatUnbrokenCount(commentCount, 'comment'),
  );
}

/** A compact link with an article's thumbnail, title and counts. Place it in a `Row`. */
export function ArticleHeadline({
  article,
  href,
}: {
  article: ArticleSummary;
  href: string;
}): ReactNode {
  const styles = useStyles();
  const width = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 88 : 128;
  return (
    <Touchable href={href} style={styles.link}>
      {article.coverUrl ? (
        <ArticleCover coverUrl={article.coverUrl} width={width} style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, styles.placeholder, { width }]}>
          <Icon icon={Newspaper} />
        </View>
      )}
      <Column isFlexible style={styles.text}>
        <Text variant="strong" numberOfLines={3}>
          {article.title}
        </Text>
        <Text variant="small" color="mutedText">
          {describeArticle(article)}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.control,
  },
  thumbnail: { borderRadius: 8 },
  placeholder: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  text: { gap: 2 },
}));
