import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { UserAvatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DELETED_USER_LABEL } from '@/constants/labels';
import { SIZES, SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { createStyles } from '@/hooks/useTheme';
import { formatDayLabel } from '@/lib/dayLabel';
import type { QueuedMessage } from '@/store/sendQueue';
import { MessageBubble, type Delivery } from './MessageBubble';
import { RefusalActions } from './RefusalActions';
import type { ThreadRow } from './threadRows';

type Sender = Schemas['UserSummary'] | null;

function getSender({ senderUserId, senderName, senderTitle }: Schemas['Message']): Sender {
  if (senderUserId === null || senderName === null) return null;
  return { id: senderUserId, displayName: senderName, title: senderTitle ?? '' };
}

function getDelivery(queueEntry: QueuedMessage | undefined): Delivery {
  if (!queueEntry) return 'sent';
  return queueEntry.refusal ? 'failed' : 'queued';
}

function DaySeparator({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.day}>
      <View style={styles.rule} />
      <Text variant="captionStrong" color="mutedText">
        {formatDayLabel(date)}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

function SenderLine({
  sender,
  isOwnCompany,
}: {
  sender: Sender;
  isOwnCompany: boolean;
}): ReactNode {
  const styles = useStyles();
  const isOwnUser = useMember().user.id === sender?.id;
  return (
    <Row gap="sm" justify={isOwnCompany ? 'flex-end' : 'flex-start'} style={styles.sender}>
      {!isOwnCompany && <UserAvatar user={sender} size={22} />}
      <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.senderText}>
        <Text variant="captionStrong" color="secondaryText">
          {isOwnUser ? 'You' : (sender?.displayName ?? DELETED_USER_LABEL)}
        </Text>
        {!isOwnUser && sender?.title ? ` · ${sender.title}` : ''}
      </Text>
    </Row>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  queueEntry,
  startsDay,
  startsRun,
  canSend,
}: Omit<ThreadRow, 'key'> & { canSend: boolean }): ReactNode {
  const styles = useStyles();
  const isOwnCompany = useMember().company.id === message.senderCompanyId;
  const sender = getSender(message);

  return (
    <Column style={styles.row}>
      {startsDay && <DaySeparator date={message.sentAt} />}
      {startsRun && <SenderLine sender={sender} isOwnCompany={isOwnCompany} />}
      {isOwnCompany ? (
        <Row justify="flex-end" style={styles.ownLine}>
          <MessageBubble message={message} delivery={getDelivery(queueEntry)} canSend={canSend} />
        </Row>
      ) : (
        <Row style={styles.otherLine}>
          <MessageBubble message={message} delivery="received" canSend={canSend} />
          {message.hiddenReason === null && (
            <SafetyMenu subject={{ type: 'message', id: message.id }} user={sender} />
          )}
        </Row>
      )}
      {queueEntry?.refusal && (
        <RefusalActions entry={queueEntry} refusal={queueEntry.refusal} canSend={canSend} />
      )}
    </Column>
  );
});

const useStyles = createStyles((colors) => ({
  row: { paddingTop: SPACING.xs },
  day: { paddingTop: SPACING.lg },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  sender: { paddingTop: SPACING.md, paddingBottom: 6 },
  senderText: { flexShrink: 1 },
  // Both sides leave the same margin: on the other company's side it holds the menu button.
  ownLine: { paddingLeft: SIZES.touchTarget - SPACING.md },
  otherLine: { marginRight: -SPACING.md },
}));
