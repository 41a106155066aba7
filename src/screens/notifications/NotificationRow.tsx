import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { CompanyLogo, UserAvatar } from '@/components/ui/Avatar';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { markNotificationRead } from '@/hooks/useNotifications';
import { createStyles } from '@/hooks/useTheme';
import { formatAge } from '@/lib/dates';
import { CATEGORIES } from './categories';

const PICTURE_SIZE = 44;

interface NotificationProps {
  notification: Schemas['Notification'];
}

/** The company or person who caused the notification, marked with its category. */
function NotificationPicture({ notification }: NotificationProps): ReactNode {
  const styles = useStyles();
  const { actorCompany, actorUser, category } = notification;
  const { icon } = CATEGORIES[category];
  if (!actorCompany && !actorUser) {
    return (
      <View style={styles.iconTile}>
        <Icon icon={icon} size={22} color="accentText" />
      </View>
    );
  }
  return (
    <View>
      {actorCompany ? (
        <CompanyLogo company={actorCompany} size={PICTURE_SIZE} />
      ) : (
        <UserAvatar user={actorUser} size={PICTURE_SIZE} />
      )}
      <View style={styles.categoryBadge}>
        <Icon icon={icon} size={12} color="onAccent" />
      </View>
    </View>
  );
}

export const NotificationRow = memo(function NotificationRow({
  notification,
}: NotificationProps): ReactNode {
  const styles = useStyles();
  const { id, title, body, path, isUnread, createdAt } = notification;
  const age = formatAge(createdAt);
  return (
    <TouchableCard
      href={path}
      aria-label={[isUnread && 'Unread', title, body, age].filter(Boolean).join('. ')}
      onPress={() => isUnread && markNotificationRead(id)}
      style={[styles.card, !isUnread && styles.readCard]}
    >
      <Row gap="md" align="flex-start">
        <NotificationPicture notification={notification} />
        <Column gap="xs" isFlexible>
          <Text
            variant={isUnread ? 'strong' : 'body'}
            color={isUnread ? 'primaryText' : 'secondaryText'}
          >
            {title}
          </Text>
          {body !== '' && (
            <Text variant="small" color="mutedText" numberOfLines={2}>
              {body}
            </Text>
          )}
          <Text variant="caption" color={isUnread ? 'accentText' : 'mutedText'}>
            {age}
          </Text>
        </Column>
        <View style={[styles.dot, isUnread && styles.unreadDot]} />
      </Row>
    </TouchableCard>
  );
});

const useStyles = createStyles((colors) => ({
  card: { padding: SPACING.md },
  readCard: { backgroundColor: colors.background },
  iconTile: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint,
  },
  categoryBadge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accentFill,
  },
  dot: { width: 8, height: 8, marginTop: 7, borderRadius: RADII.pill },
  unreadDot: { backgroundColor: colors.accentFill },
}));
