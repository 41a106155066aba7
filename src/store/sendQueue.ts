import { randomUUID } from 'expo-crypto';
import type { SocketRefusal } from '@/api/socketEvents';
import type { Schemas } from '@/api/types';
import { createAccountStore } from './accountStorage';

export type MessageRecipient = Pick<Schemas['UserSummary'], 'id' | 'displayName'>;

export interface QueuedMessage {
  request: Schemas['MessageRequest'];
  recipientName: string | null;
  queuedAt: string;
  /** Set when the server refused the message. It then waits for the user, and later ones pass it. */
  refusal: SocketRefusal | null;
}

/** The messages of every conversation that the server has not acknowledged, in sending order. */
export const useSendQueueStore = createAccountStore<{ entries: QueuedMessage[] }>('sendQueue', {
  entries: [],
});

function omitEntry(entries: QueuedMessage[], clientId: string): QueuedMessage[] {
  return entries.filter(({ request }) => request.clientId !== clientId);
}

/** Puts `entry` at the end of the queue, in place of an entry with the same client id. */
export function appendToQueue(entry: QueuedMessage): void {
  useSendQueueStore.setState(({ entries }) => ({
    entries: [...omitEntry(entries, entry.request.clientId), entry],
  }));
}

export function enqueueMessage(
  content: Omit<Schemas['MessageRequest'], 'clientId' | 'recipientUserId'>,
  recipient?: MessageRecipient,
): void {
  appendToQueue({
    request: { ...content, clientId: randomUUID(), recipientUserId: recipient?.id },
    recipientName: recipient?.displayName ?? null,
    queuedAt: new Date().toISOString(),
    refusal: null,
  });
}

export function retryMessage(entry: QueuedMessage): void {
  appendToQueue({ ...entry, queuedAt: new Date().toISOString(), refusal: null });
}

export function removeFromQueue(clientId: string): void {
  useSendQueueStore.setState(({ entries }) => ({ entries: omitEntry(entries, clientId) }));
}

export function markRefused(clientId: string, refusal: SocketRefusal): void {
  useSendQueueStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.request.clientId === clientId ? { ...entry, refusal } : entry,
    ),
  }));
}
