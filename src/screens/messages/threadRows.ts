import { isSameDay } from 'date-fns/isSameDay';
import type { Schemas } from '@/api/types';
import type { CurrentMember } from '@/hooks/useAccount';
import type { QueuedMessage } from '@/store/sendQueue';

type Message = Schemas['Message'];

export interface ThreadRow {
  /** Stays the same when a queued message is acknowledged. */
  key: string;
  message: Message;
  queueEntry: QueuedMessage | undefined;
  startsDay: boolean;
  /** True for the first of one sender's consecutive messages. */
  startsRun: boolean;
}

/** Returns the message as it reads until the server has stored it. */
export function previewQueuedMessage(
  { request, recipientName, queuedAt }: QueuedMessage,
  { user, company }: CurrentMember,
): Message {
  return {
    id: request.clientId,
    conversationId: request.conversationId,
    sequence: 0,
    clientId: request.clientId,
    senderCompanyId: company.id,
    senderUserId: user.id,
    senderName: user.displayName,
    senderTitle: user.title,
    recipientUserId: request.recipientUserId ?? null,
    recipientName,
    text: request.text,
    meetingAt: request.meetingAt ?? null,
    meetingPlace: request.meetingPlace ?? null,
    meetingTimeZone: request.meetingTimeZone ?? null,
    meetingStatus: request.meetingAt ? 'proposed' : null,
    hiddenReason: null,
    sentAt: queuedAt,
  };
}

function getRowKey({ senderUserId, clientId, id }: Message): string {
  return senderUserId ? `${senderUserId}:${clientId}` : id;
}

/** Lists the stored messages, then the queued ones that are not among them. */
export function buildThreadRows(
  messages: Message[],
  queueEntries: QueuedMessage[],
  member: CurrentMember,
): ThreadRow[] {
  const storedKeys = new Set(messages.map(getRowKey));
  const items = [
    ...messages.map((message) => ({ message, queueEntry: undefined })),
    ...queueEntries
      .map((queueEntry) => ({ message: previewQueuedMessage(queueEntry, member), queueEntry }))
      .filter(({ message }) => !storedKeys.has(getRowKey(message))),
  ];

  return items.map(({ message, queueEntry }, index) => {
    const previous = items[index - 1]?.message;
    const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const startsRun =
      startsDay ||
      previous.senderUserId !== message.senderUserId ||
      previous.senderCompanyId !== message.senderCompanyId;
    return { key: getRowKey(message), message, queueEntry, startsDay, startsRun };
  });
}
