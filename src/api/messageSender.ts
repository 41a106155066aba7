import type { Socket } from 'socket.io-client';
import { markRefused, removeFromQueue, useSendQueueStore } from '@/store/sendQueue';
import { handleAccessError } from './client';
import type { ErrorCode } from './errors';
import { emitEvent } from './socketEvents';
import type { Schemas } from './types';

const RESEND_DELAY_MS = 2000;

/** These refusals concern the server or the session, so the message keeps its position. */
const RETRYABLE_CODES: ErrorCode[] = [
  'service_unavailable',
  'rate_limited',
  'unauthenticated',
  'membership_required',
  'company_suspended',
];

/**
 * Sends the queue's messages one at a time whenever `socket` is connected, and returns the function
 * that stops doing so. A message leaves the queue only when it is acknowledged. Until then it is
 * resent with the same client id, by which the server drops duplicates.
 */
export function startMessageSender(
  socket: Socket,
  onSent: (message: Schemas['Message']) => void,
): () => void {
  let state: 'idle' | 'busy' | 'stopped' = 'idle';
  let resendTimer: ReturnType<typeof setTimeout> | undefined;

  function sendNextMessage(): void {
    const entry = useSendQueueStore.getState().entries.find(({ refusal }) => refusal === null);
    if (!entry || state !== 'idle' || !socket.connected) return;
    state = 'busy';
    void sendMessage(entry.request);
  }

  function resumeSending(): void {
    state = 'idle';
    sendNextMessage();
  }

  async function sendMessage(request: Schemas['MessageRequest']): Promise<void> {
    const acknowledgement = await emitEvent(socket, 'message:send', request);
    if (state === 'stopped') return;

    if (acknowledgement?.ok) {
      onSent(acknowledgement.message);
      removeFromQueue(request.clientId);
    } else if (acknowledgement && RETRYABLE_CODES.includes(acknowledgement.code)) {
      resendTimer = setTimeout(resumeSending, RESEND_DELAY_MS);
      return handleAccessError(acknowledgement.code);
    } else if (acknowledgement) {
      markRefused(request.clientId, acknowledgement);
    }
    resumeSending();
  }

  const unsubscribe = useSendQueueStore.subscribe(sendNextMessage);
  socket.on('connect', sendNextMessage);
  sendNextMessage();

  return () => {
    state = 'stopped';
    clearTimeout(resendTimer);
    unsubscribe();
    socket.off('connect', sendNextMessage);
  };
}
