import {
  focusManager,
  useQuery,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { callApi } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { CACHE_MAX_AGE_MS } from '@/api/queryPersistence';
import { getSocket } from '@/api/socket';
import { emitEvent } from '@/api/socketEvents';
import { fetchThread, getThreadKey, loadEarlierMessages, trimThread } from '@/api/threadCache';
import type { Schemas } from '@/api/types';
import { getSequenceRange } from '@/lib/messageSequence';
import { useNetworkStore } from '@/store/network';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const CATCH_UP_RETRY_DELAY_MS = 3000;

function getThreadOptions(conversationId: string): FetchQueryOptions<Schemas['Message'][]> {
  return {
    queryKey: getThreadKey(conversationId),
    queryFn: () => fetchThread(conversationId),
    meta: { dependsOn: ['meetings', 'blocks'], isPersisted: true },
    gcTime: CACHE_MAX_AGE_MS,
  };
}

/** Stores a thread for use offline, without marking it read. Socket events then extend it. */
export function prefetchThread(conversationId: string): void {
  void queryClient.prefetchQuery({ ...getThreadOptions(conversationId), staleTime: Infinity });
}

/** Joins the thread after each connect, and returns the last sequence that the server reported. */
function useJoinedSequence(conversationId: string): number {
  const [joinedSequence, setJoinedSequence] = useState(0);

  useEffect(() => {
    const socket = getSocket();
    function joinThread(): void {
      void emitEvent(socket, 'thread:join', { conversationId }).then((acknowledgement) => {
        if (acknowledgement?.ok) setJoinedSequence(acknowledgement.lastSequence);
      });
    }
    if (socket.connected) joinThread();
    socket.on('connect', joinThread);
    return () => void socket.off('connect', joinThread);
  }, [conversationId]);

  return joinedSequence;
}

/** Reports `sequence` as read while the thread is on screen. 0 reports nothing. */
function useReadPosition(conversationId: string, sequence: number): void {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOffline = useNetworkStore((state) => state.isOffline);
  const shouldReport = sequence > 0 && isScreenFocused && isAppFocused && !isOffline;

  useEffect(() => {
    if (!shouldReport) return;
    callApi('put', '/conversations/{conversationId}/read-position', {
      params: { path: { conversationId } },
      body: { sequence },
      // After a failure the messages stay unread, and the next report covers them.
    }).catch(() => undefined);
  }, [conversationId, sequence, shouldReport]);
}

export interface ThreadState {
  /** Its data is the loaded messages, oldest first. */
  query: UseQueryResult<Schemas['Message'][]>;
  hasEarlierMessages: boolean;
  earlierMessages: ApiMutation;
}

/** Keeps an open thread complete and read. Remount the caller when `conversationId` changes. */
export function useThread(conversationId: string): ThreadState {
  const query = useQuery({
    ...getThreadOptions(conversationId),
    // A socket event updates the query's age without proving that it is complete.
    staleTime: 0,
  });
  const { data = [], error, isFetching, refetch } = query;
  const { firstSequence, lastSequence, hasGap } = getSequenceRange(data);
  const isIncomplete = useJoinedSequence(conversationId) > lastSequence || hasGap;

  useEffect(() => {
    if (!isIncomplete || isFetching || isRefusal(error)) return undefined;
    const timer = setTimeout(() => void refetch(), error ? CATCH_UP_RETRY_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [isIncomplete, isFetching, error, refetch]);

  useEffect(() => () => trimThread(conversationId), [conversationId]);
  useReadPosition(conversationId, hasGap ? 0 : lastSequence);

  const earlierMessages = useApiMutation({
    mutationFn: () => loadEarlierMessages(conversationId),
    changes: [],
  });
  return { query, hasEarlierMessages: firstSequence > 1, earlierMessages };
}
