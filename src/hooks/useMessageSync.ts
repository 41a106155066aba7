import { useEffect } from 'react';
import { probeServer } from '@/api/connectivity';
import { startMessageSender } from '@/api/messageSender';
import { invalidateResources } from '@/api/queryClient';
import { getSocket } from '@/api/socket';
import { addToThread } from '@/api/threadCache';
import type { Schemas } from '@/api/types';
import { useSessionStore } from '@/store/session';
import { useMember } from './useAccount';

function receiveMessage(message: Schemas['Message']): void {
  addToThread(message);
  void invalidateResources(['conversations']);
}

/**
 * `forced close` follows an acknowledgement timeout. The probe shows the Offline banner, and
 * probing then reconnects the socket as soon as the server answers.
 */
function probeAfterTimeout(reason: string): void {
  if (reason === 'forced close' || reason === 'ping timeout') void probeServer();
}

/** Sends queued messages and receives new ones, whichever screen is open. */
export function useMessageSync(): void {
  const { membership } = useMember();
  // Until this holds, the queue can still have the messages of the user's former company.
  const isQueueCurrent = useSessionStore((state) => state.dataMembershipId === membership.id);

  useEffect(
    () => (isQueueCurrent ? startMessageSender(getSocket(), addToThread) : undefined),
    [isQueueCurrent],
  );

  useEffect(() => {
    const socket = getSocket();
    socket.on('message:new', receiveMessage);
    socket.on('disconnect', probeAfterTimeout);
    return () => {
      socket.off('message:new', receiveMessage);
      socket.off('disconnect', probeAfterTimeout);
    };
  }, []);
}
