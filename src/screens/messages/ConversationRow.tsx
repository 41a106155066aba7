import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import type { CompanySummary, Schemas } from '@/api/types';
import { CompanyLogo } from '@/components/ui/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DELETED_USER_LABEL } from '@/constants/labels';
import { HIDDEN_MESSAGE_LABELS } from '@/constants/messageLabels';
import { RADII, SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { createStyles } from '@/hooks/useTheme';
import { formatDate, formatTime } from '@/lib/dates';
import { useSendQueueStore, type QueuedMessage } from '@/store/sendQueue';
import { previewQueuedMessage } from './threadRows';

const LOGO_SIZE = 48;
const SKELETON_NAME_WIDTHS = ['55%', '40%', '60%', '35%', '50%', '45%'] as const;

function describeMessage(message: Schemas['MessagePreview'], ownUserId: string): string {
  if (message.hiddenReason) return HIDDEN_MESSAGE_LABELS[message.hiddenReason];
  if (message.meetingStatus) return `Meeting ${message.meetingStatus}`;
  const firstName = message.senderName?.split(' ')[0] ?? DELETED_USER_LABEL;
  const senderName = message.senderUserId === ownUserId ? 'You' : firstName;
  return `${senderName}: ${message.text.replace(/\s+/g, ' ')}`;
}

/** Prefers a refused entry, which needs the user's attention, to the latest one. */
function findShownEntry(
  entries: QueuedMessage[],
  conversationId: string,
): QueuedMessage | undefined {
  const ownEntries = entries.filter(({ request }) => request.conversationId === conversationId);
  return ownEntries.find(({ refusal }) => refusal) ?? ownEntries.at(-1);
}

function QueueMark({ entry }: { entry: QueuedMessage }): ReactNode {
  const color = entry.refusal ? 'error' : 'mutedText';
  return (
    <Row gap="xs">
      <Icon icon={entry.refusal ? CircleAlert : Clock} size={13} color={color} />
      <Text variant="caption" color={color}>
        {entry.refusal ? 'Not sent' : 'Queued'}
      </Text>
    </Row>
  );
}

interface ConversationRowProps {
  id: string;
  company: CompanySummary | undefined;
  /** Absent for a conversation whose first message is still queued. */
  lastMessage?: Schemas['MessagePreview'];
  unreadCount?: number;
  /** The thread that is open beside the list. */
  openConversationId: string | undefined;
}

export const ConversationRow = memo(function ConversationRow({
  id,
  company,
  lastMessage,
  unreadCount = 0,
  openConversationId,
}: ConversationRowProps): ReactNode {
  const styles = useStyles();
  const member = useMember();
  const queueEntry = useSendQueueStore(({ entries }) => findShownEntry(entries, id));
  const message = queueEntry ? previewQueuedMessage(queueEntry, member) : lastMessage;
  if (!message) return null;

  const isOpen = id === openConversationId;
  const isUnread = unreadCount > 0;
  // Changing the parameters keeps the list mounted, and with it the scroll position.
  const target = openConversationId
    ? { onPress: () => router.setParams({ conversationId: id, recipient: undefined }) }
    : { href: `/messages/${id}` };

  return (
    <Touchable
      {...target}
      aria-current={isOpen}
      style={[styles.row, isOpen && styles.open]}
      activeStyle={!isOpen && styles.active}
    >
      {company ? (
        <CompanyLogo company={company} size={LOGO_SIZE} />
      ) : (
        <SkeletonBlock width={LOGO_SIZE} height={LOGO_SIZE} borderRadius={12} />
      )}
      <Column isFlexible style={styles.text}>
        <Row gap="sm">
          <Text variant="strong" numberOfLines={1} style={styles.flexible}>
            {company?.name ?? 'New conversation'}
          </Text>
          {queueEntry ? (
            <QueueMark entry={queueEntry} />
          ) : (
            <Text
              variant={isUnread ? 'captionStrong' : 'caption'}
              color={isUnread ? 'accentText' : 'mutedText'}
            >
              {isToday(message.sentAt) ? formatTime(message.sentAt) : formatDate(message.sentAt)}
            </Text>
          )}
        </Row>
        <Row gap="xs">
          {message.meetingStatus && <Icon icon={CalendarDays} size={14} color="accentText" />}
          <Text
            variant="small"
            color={isUnread ? 'primaryText' : 'mutedText'}
            numberOfLines={1}
            style={styles.flexible}
          >
            {describeMessage(message, member.user.id)}
          </Text>
          {isUnread && (
            <Row accessible role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </Row>
          )}
        </Row>
      </Column>
    </Touchable>
  );
});

export function ConversationSkeletons(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <Column>
        {SKELETON_NAME_WIDTHS.map((width) => (
          <Row key={width} style={styles.row}>
            <SkeletonBlock width={LOGO_SIZE} height={LOGO_SIZE} borderRadius={12} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={width} height={14} />
              <SkeletonBlock width="90%" height={12} />
            </Column>
          </Row>
        ))}
      </Column>
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    outlineOffset: -2,
  },
  open: { backgroundColor: colors.accentTint },
  active: { backgroundColor: colors.surfaceRaised },
  text: { gap: 2 },
  flexible: { flex: 1 },
}));
