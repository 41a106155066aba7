import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import type { ActionMenuItem } from '@/components/ui/ActionMenu';
import { UserAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DELETED_USER_LABEL } from '@/constants/labels';
import { SIZES, SPACING } from '@/constants/theme';
import type { Comment } from '@/hooks/useComments';
import { formatAge } from '@/lib/dates';

interface CommentRowProps {
  comment: Comment;
  onDelete(commentId: string): void;
}

export const CommentRow = memo(function CommentRow({
  comment,
  onDelete,
}: CommentRowProps): ReactNode {
  const { id, user, company } = comment;
  const deleteItem: ActionMenuItem = {
    label: 'Delete comment',
    icon: Trash2,
    isDestructive: true,
    confirmation: {
      title: 'Delete this comment?',
      message: 'It is removed for everyone.',
      confirmLabel: 'Delete',
    },
    onPress: () => onDelete(id),
  };

  return (
    <Card gap="xs" style={styles.card}>
      <Row style={styles.header}>
        <Touchable href={`/companies/${company.id}`} style={styles.author}>
          <UserAvatar user={user} size={36} />
          <Column isFlexible>
            <Text variant="label" color={user ? 'primaryText' : 'mutedText'} numberOfLines={1}>
              {user?.displayName ?? DELETED_USER_LABEL}
            </Text>
            <Row gap="xs">
              <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.company}>
                {company.name}
              </Text>
              <Text variant="caption" color="mutedText" style={styles.age}>
                · {formatAge(comment.createdAt)}
              </Text>
            </Row>
          </Column>
        </Touchable>
        <SafetyMenu
          subject={{ type: 'comment', id }}
          user={user}
          company={company}
          items={comment.canDelete ? [deleteItem] : []}
        />
      </Row>
      <Text color="secondaryText" selectable>
        {comment.body}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  header: { marginRight: -SPACING.sm },
  company: { flexShrink: 1 },
  age: { flexShrink: 0 },
  author: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
