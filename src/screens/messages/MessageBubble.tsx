import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { MeetingActions } from '@/components/meetings/MeetingActions';
import { isMeeting, MeetingDetails } from '@/components/meetings/MeetingDetails';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { HIDDEN_MESSAGE_LABELS } from '@/constants/messageLabels';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { formatTime } from '@/lib/dates';
import { MessageText } from './MessageText';

const DELIVERY_MARKS = {
  queued: { label: 'Queued', icon: Clock },
  sent: { label: 'Sent', icon: Check },
  failed: { label: 'Not sent', icon: CircleAlert },
};

export type Delivery = keyof typeof DELIVERY_MARKS | 'received';

interface MessageBubbleProps {
  message: Schemas['Message'];
  delivery: Delivery;
  canSend: boolean;
}

function Timestamp({
  message,
  delivery,
  color,
}: Omit<MessageBubbleProps, 'canSend'> & { color: ColorName }): ReactNode {
  const mark = delivery !== 'received' && DELIVERY_MARKS[delivery];
  const time = formatTime(message.sentAt);
  return (
    <Row gap="xs" justify="flex-end">
      <Text variant="caption" color={color}>
        {mark && delivery !== 'sent' ? mark.label : time}
      </Text>
      {mark && (
        <Row accessible role="img" aria-label={mark.label}>
          <Icon icon={mark.icon} size={13} color={color} />
        </Row>
      )}
    </Row>
  );
}

function RecipientLine({ name, color }: { name: string; color: ColorName }): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={UserRound} size={13} color={color} />
      <Text variant="captionStrong" color={color} style={{ flexShrink: 1 }}>
        For {name}
      </Text>
    </Row>
  );
}

/** A text bubble, a meeting card or the placeholder of a hidden message. */
export function MessageBubble({ message, delivery, canSend }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const { text, recipientName, hiddenReason } = message;

  if (hiddenReason) {
    return (
      <Column style={[styles.bubble, styles.hidden]}>
        <Text variant="small" color="mutedText">
          {HIDDEN_MESSAGE_LABELS[hiddenReason]}
        </Text>
      </Column>
    );
  }

  const isStored = delivery === 'received' || delivery === 'sent';
  const isFilled = delivery === 'sent' && !isMeeting(message);
  const detailColor = delivery === 'failed' ? 'error' : 'mutedText';
  const recipient = recipientName !== null && (
    <RecipientLine name={recipientName} color={isFilled ? 'onAccent' : 'accentText'} />
  );
  const body = text !== '' && (
    <MessageText text={text} color={isFilled ? 'onAccent' : 'primaryText'} />
  );
  const timestamp = (
    <Timestamp message={message} delivery={delivery} color={isFilled ? 'onAccent' : detailColor} />
  );

  if (isMeeting(message)) {
    return (
      <Card gap="md" style={styles.meeting}>
        <Row gap="sm" justify="space-between">
          <Text variant="overline" color="mutedText">
            Meeting
          </Text>
          {timestamp}
        </Row>
        <MeetingDetails meeting={message} />
        {recipient}
        {body}
        {isStored && canSend && <MeetingActions key={message.id} meeting={message} />}
      </Card>
    );
  }

  return (
    <Column style={[styles.bubble, styles[delivery]]}>
      {recipient}
      {body}
      {timestamp}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: 520,
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  received: { borderColor: colors.border, backgroundColor: colors.surface },
  sent: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  queued: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  failed: { borderColor: colors.error, backgroundColor: colors.errorTint },
  hidden: { borderColor: colors.inputBorder, borderStyle: 'dashed' },
  meeting: { flex: 1, maxWidth: 380, padding: SPACING.md },
}));
