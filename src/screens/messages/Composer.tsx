import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findCachedMemberName } from '@/api/cachedItems';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { MeetingProposalSheet } from '@/components/meetings/MeetingProposalSheet';
import { ChipButton } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { ConversationState } from '@/hooks/useConversations';
import { validateLength } from '@/lib/fieldValidation';
import { setDraftText, useMessageDraftStore } from '@/store/messageDrafts';
import { enqueueMessage, type MessageRecipient } from '@/store/sendQueue';
import { MessageInput } from './MessageInput';
import { RecipientSheet } from './RecipientSheet';

interface ComposerProps {
  conversation: ConversationState;
  initialRecipientUserId: string | undefined;
}

function findRecipient(
  { query, company }: ConversationState,
  userId: string | undefined,
): MessageRecipient | undefined {
  if (userId === undefined) return undefined;
  if (query.data) return query.data.recipients.find(({ id }) => id === userId);
  // Offline the members can be unknown. The server then checks the recipient.
  const cachedName = company && findCachedMemberName(company.id, userId);
  return { id: userId, displayName: cachedName ?? 'the person you chose' };
}

/** Only this component reads the draft, so typing renders no message row. */
export function Composer({ conversation, initialRecipientUserId }: ComposerProps): ReactNode {
  const conversationId = conversation.id;
  const draft = useMessageDraftStore((state) => state.textsByConversationId[conversationId] ?? '');
  const [recipientUserId, setRecipientUserId] = useState(initialRecipientUserId);
  const [openSheet, setOpenSheet] = useState<'meeting' | 'recipient' | null>(null);

  const recipients = conversation.query.data?.recipients;
  const recipient = findRecipient(conversation, recipientUserId);

  const text = draft.trim();
  const lengthError = validateLength(text, FIELD_LIMITS.MessageRequest.text);
  const isSendable = text !== '' && lengthError === undefined;

  function sendMessage(): void {
    if (!isSendable) return;
    enqueueMessage({ conversationId, text }, recipient);
    setDraftText(conversationId, '');
    setRecipientUserId(undefined);
  }

  return (
    <Column>
      {recipient && (
        <Row gap="sm" style={styles.recipient}>
          <ChipButton
            label={`For ${recipient.displayName}`}
            aria-label={`Remove recipient ${recipient.displayName}`}
            icon={UserRound}
            trailingIcon={X}
            onPress={() => setRecipientUserId(undefined)}
          />
          <Text variant="caption" color="mutedText" style={styles.audience}>
            Both companies can read it
          </Text>
        </Row>
      )}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon={CalendarPlus}
          label="Propose meeting"
          color="accentText"
          onPress={() => setOpenSheet('meeting')}
          style={styles.meetingButton}
        />
        <Column isFlexible>
          <MessageInput
            value={draft}
            error={lengthError}
            onChangeText={(value) => setDraftText(conversationId, value)}
            onSend={sendMessage}
            trailing={
              recipients && (
                <IconButton
                  icon={UserRound}
                  label="Address to a person"
                  color={recipient ? 'accentText' : 'mutedText'}
                  onPress={() => setOpenSheet('recipient')}
                  style={styles.recipientButton}
                />
              )
            }
          />
        </Column>
        <IconButton
          icon={SendHorizontal}
          label="Send"
          variant="primary"
          disabled={!isSendable}
          onPress={sendMessage}
          style={styles.sendButton}
        />
      </Row>

      {openSheet === 'meeting' && (
        <MeetingProposalSheet
          conversationId={conversationId}
          recipient={recipient}
          onQueued={() => setRecipientUserId(undefined)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'recipient' && recipients && (
        <RecipientSheet
          recipients={recipients}
          selectedUserId={recipient?.id}
          onSelect={setRecipientUserId}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  recipient: { flexWrap: 'wrap', rowGap: 0, paddingBottom: SPACING.xs },
  audience: { flexShrink: 1, paddingVertical: SPACING.xs },
  // The icon, not its touch target, aligns with the messages.
  meetingButton: { marginLeft: -SPACING.sm },
  recipientButton: { alignSelf: 'flex-end' },
  sendButton: { marginLeft: SPACING.xs },
});
