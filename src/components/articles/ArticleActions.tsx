import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useArticleLike } from '@/hooks/useArticleLike';
import type { ArticleSummary } from '@/hooks/useArticles';
import { createStyles } from '@/hooks/useTheme';
import { formatCount } from '@/lib/text';

interface ArticleActionProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
}

function ArticleAction({ icon, label, isActive, ...props }: ArticleActionProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'accentText' : 'mutedText';
  return (
    <Touchable {...props} style={styles.action} activeStyle={styles.hovered}>
      <Icon icon={icon} color={color} isFilled={isActive} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface LikeButtonProps {
  article: ArticleSummary;
  disabled?: boolean;
}

/** In a list that recycles its rows, key it by `article.id`. */
export function LikeButton({ article, disabled }: LikeButtonProps): ReactNode {
  const { isLiked, likeCount, toggleLike } = useArticleLike(article);
  const countLabel = formatCount(likeCount, 'like');
  return (
    <ArticleAction
      icon={Heart}
      label={likeCount > 0 ? countLabel : 'Like'}
      aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${countLabel}`}
      isActive={isLiked}
      disabled={disabled}
      onPress={toggleLike}
    />
  );
}

export function CommentsLink({ article }: { article: ArticleSummary }): ReactNode {
  const { id, commentCount } = article;
  return (
    <ArticleAction
      icon={MessageCircle}
      label={commentCount > 0 ? formatCount(commentCount, 'comment') : 'Comment'}
      href={`/articles/${id}?section=comments`}
    />
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  hovered: { backgroundColor: colors.surfaceRaised },
}));
