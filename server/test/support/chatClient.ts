import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

const RETRY_DELAY_MS = 100;

/**
 * Follows the app's protocol: it resends a message under its client id until it is acknowledged, and
 * fetches by sequence after a reconnect or a gap. Like a load balancer, it tries `serverUrls` in turn.
 */
export function startChatClient(serverUrls, user, conversationId) {
  const messagesBySequence = new Map();
  let connectionCount = 0;
  let isClosed = false;
  let serverUrl;
  let socket;

  /** The messages from sequence 1 up to the first gap. */
  function getThread() {
    const thread = [];
    while (messagesBySequence.has(thread.length + 1)) {
      thread.push(messagesBySequence.get(thread.length + 1));
    }
    return thread;
  }

  async function retryUntilSuccess(operation) {
    while (!isClosed) {
      const result = await operation().catch(() => undefined);
      if (result) return result;
      await delay(RETRY_DELAY_MS);
    }
  }

  async function fetchNextPage() {
    const response = await fetch(
      `${serverUrl}/conversations/${conversationId}/messages?limit=100&afterSequence=${getThread().length}`,
      { headers: { Authorization: `Bearer ${user.token}` } },
    );
    if (!response.ok) return false;
    const { items } = await response.json();
    for (const message of items) messagesBySequence.set(message.sequence, message);
    return items.length < 100;
  }

  function receiveMessage(message) {
    messagesBySequence.set(message.sequence, message);
    if (getThread().length < message.sequence) void retryUntilSuccess(fetchNextPage);
  }

  function connectToNextServer() {
    if (isClosed) return;
    serverUrl = serverUrls[connectionCount++ % serverUrls.length];
    socket = io(serverUrl, {
      transports: ['websocket'],
      auth: { token: user.token },
      reconnection: false,
      forceNew: true,
    });
    socket.on('connect', () => retryUntilSuccess(fetchNextPage));
    socket.on('message:new', receiveMessage);
    socket.on('disconnect', connectToNextServer);
    socket.on('connect_error', () => {
      socket.close();
      setTimeout(connectToNextServer, RETRY_DELAY_MS);
    });
  }

  /** Resolves with the acknowledged message. */
  function sendMessage(text) {
    const payload = { conversationId, clientId: randomUUID(), text };
    return retryUntilSuccess(async () => {
      if (!socket.connected) return undefined;
      return (await socket.emitWithAck('message:send', payload)).message;
    });
  }

  connectToNextServer();
  onTestFinished(() => {
    isClosed = true;
    socket.close();
  });
  return { sendMessage, getThread };
}
