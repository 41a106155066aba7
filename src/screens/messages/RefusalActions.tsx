import type { ReactNode } from 'react';
import { ApiError, describeError, type ErrorMessages } from '@/api/errors';
import type { SocketRefusal } from '@/api/socketEvents';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { formatMoment } from '@/lib/dates';
import { appendDraftText } from '@/store/messageDrafts';
import {
  appendToQueue,
  removeFromQueue,
  retryMessage,
  type QueuedMessage,
} from '@/store/sendQueue';
import { showSnackbar } from '@/store/snackbar';

const REFUSAL_MESSAGES: ErrorMessages = {
  conversation_limit_reached: ({ retryAt }) =>
    `Your company has started 20 new conversations today. You can start another ${retryAt ? formatMoment(retryAt) : 'tomorrow'}.`,
  recipient_unavailable: 'This person is no longer at the company.',
  meeting_already_answered: 'Someone has already answered or cancelled the earlier proposal.',
};

/** Returns the way to resend `entry`, without the part that the server would refuse again. */
function getRetryOption(entry: QueuedMessage): { label: string; entry: QueuedMessage } {
  const { request, refusal } = entry;
  switch (refusal?.code) {
    case 'recipient_unavailable':
      return {
        label: 'Send to company',
        entry: {
          ...entry,
          request: { ...request, recipientUserId: undefined },
          recipientName: null,
        },
      };
    case 'meeting_already_answered':
      return {
        label: 'Send as new',
        entry: { ...entry, request: { ...request, replacedMeetingId: undefined } },
      };
    default:
      return { label: 'Retry', entry };
  }
}

interface RefusalActionsProps {
  entry: QueuedMessage;
  refusal: SocketRefusal;
  canSend: boolean;
}

/** Says why the server refused a message, and offers to retry, edit or discard it. */
export function RefusalActions({ entry, refusal, canSend }: RefusalActionsProps): ReactNode {
  const { request } = entry;
  const retryOption = getRetryOption(entry);

  function editMessage(): void {
    appendDraftText(request.conversationId, request.text);
    removeFromQueue(request.clientId);
  }

  function discardMessage(): void {
    removeFromQueue(request.clientId);
    showSnackbar('Message discarded', { label: 'Undo', onPress: () => appendToQueue(entry) });
  }

  return (
    <Column gap="xs" align="flex-end" style={{ paddingTop: SPACING.xs }}>
      <Text role="alert" variant="small" color="error" style={{ textAlign: 'right' }}>
        {describeError(new ApiError({ ...refusal, status: 0 }), REFUSAL_MESSAGES)}
      </Text>
      <Row gap="xs" justify="flex-end" wraps>
        <Button label="Discard" variant="ghost" onPress={discardMessage} />
        {canSend && !request.meetingAt && (
          <Button label="Edit" variant="ghost" onPress={editMessage} />
        )}
        {canSend && (
          <Button
            label={retryOption.label}
            variant="tinted"
            onPress={() => retryMessage(retryOption.entry)}
          />
        )}
      </Row>
    </Column>
  );
}
