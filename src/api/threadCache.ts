import type { QueryKey } from '@tanstack/react-query';
import { getSequenceRange, mergeBySequence } from '@/lib/messageSequence';
import { callApi, type ApiResult } from './client';
import { getQueryKey, queryClient } from './queryClient';
import type { Schemas } from './types';

// A thread's query holds one list of messages, oldest first. Responses and socket events are both
// merged into it by sequence, so their order of arrival does not matter.

type Message = Schemas['Message'];

const HISTORY_PATH = '/conversations/{conversationId}/messages';
const RECENT_MESSAGE_COUNT = 50;
const CATCH_UP_PAGE_SIZE = 100;

export function getThreadKey(conversationId: string): QueryKey {
  return getQueryKey(HISTORY_PATH, { path: { conversationId } });
}

function getCachedMessages(conversationId: string): Message[] {
  return queryClient.getQueryData<Message[]>(getThreadKey(conversationId)) ?? [];
}

/** Changes a thread that has a query. Any other thread is fetched when it opens. */
function updateThread(conversationId: string, update: (messages: Message[]) => Message[]): void {
  queryClient.setQueriesData<Message[]>({ queryKey: getThreadKey(conversationId) }, (messages) =>
    update(messages ?? []),
  );
}

function fetchPage(
  conversationId: string,
  query: { limit: number; afterSequence?: number; cursor?: string },
): Promise<ApiResult<'get', typeof HISTORY_PATH>> {
  return callApi('get', HISTORY_PATH, { params: { path: { conversationId }, query } });
}

async function fetchMessagesAfter(
  conversationId: string,
  afterSequence: number,
): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(conversationId, {
      limit: CATCH_UP_PAGE_SIZE,
      afterSequence,
      cursor,
    });
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages;
}

/**
 * Fetches the latest messages, or everything from the first cached message on. That fills gaps, and
 * refreshes the cached messages whose meeting status or visibility has changed.
 */
export async function fetchThread(conversationId: string): Promise<Message[]> {
  const { firstSequence, lastSequence } = getSequenceRange(getCachedMessages(conversationId));
  const afterSequence = Math.max(
    0,
    Math.min(firstSequence - 1, lastSequence - RECENT_MESSAGE_COUNT),
  );
  const messages =
    lastSequence === 0
      ? (await fetchPage(conversationId, { limit: RECENT_MESSAGE_COUNT })).items
      : await fetchMessagesAfter(conversationId, afterSequence);
  return mergeBySequence(getCachedMessages(conversationId), messages);
}

export async function loadEarlierMessages(conversationId: string): Promise<void> {
  const { firstSequence } = getSequenceRange(getCachedMessages(conversationId));
  const afterSequence = Math.max(0, firstSequence - 1 - RECENT_MESSAGE_COUNT);
  const { items } = await fetchPage(conversationId, { limit: RECENT_MESSAGE_COUNT, afterSequence });
  updateThread(conversationId, (messages) => mergeBySequence(messages, items));
}

/** Adds a message from the socket. A repeat does not replace the cached copy, which can be newer. */
export function addToThread(message: Message): void {
  updateThread(message.conversationId, (messages) => mergeBySequence([message], messages));
}

/** Bounds what a closed thread stores, and what it fetches when it opens again. */
export function trimThread(conversationId: string): void {
  if (getCachedMessages(conversationId).length > RECENT_MESSAGE_COUNT)
    updateThread(conversationId, (messages) => messages.slice(-RECENT_MESSAGE_COUNT));
}
