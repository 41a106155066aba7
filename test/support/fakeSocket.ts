import { EventEmitter } from 'node:events';

/**
 * A Socket.IO client socket and the server behind it, which deduplicates by client id. A request
 * stays in flight until the test calls `deliverRequest`, `deliverAcknowledgement` or `expireTimeout`.
 */
export function createFakeSocket({ getRefusalCode = (_request) => undefined } = {}) {
  const emitter = new EventEmitter();
  const storedMessages = [];
  const sentRequests = [];
  const undeliveredRequests = [];
  let undeliveredAcknowledgements = [];
  const rejectors = new Set();

  function storeMessage(request) {
    const storedMessage = storedMessages.find(({ clientId }) => clientId === request.clientId);
    if (storedMessage) return storedMessage;
    const message = { ...request, sequence: storedMessages.length + 1 };
    storedMessages.push(message);
    return message;
  }

  function rejectPendingRequests(reason) {
    rejectors.forEach((reject) => reject(new Error(reason)));
    rejectors.clear();
  }

  const socket = Object.assign(emitter, {
    connected: false,
    timeout: () => socket,
    // Closing the transport makes the real client reconnect, which this does at once.
    io: { engine: { close: () => socket.emit('connect') } },
    emitWithAck: (_eventName, request) =>
      new Promise((resolve, reject) => {
        sentRequests.push(request);
        undeliveredRequests.push({ request, resolve });
        rejectors.add(reject);
      }),
  });

  return {
    socket,
    storedMessages,
    sentRequests,

    connect() {
      if (socket.connected) return;
      socket.connected = true;
      socket.emit('connect');
    },

    /** Loses the acknowledgements in flight. A request in flight can still reach the server. */
    disconnect() {
      socket.connected = false;
      undeliveredAcknowledgements = [];
      rejectPendingRequests('socket has been disconnected');
    },

    expireTimeout: () => rejectPendingRequests('operation has timed out'),

    loseRequest: () => void undeliveredRequests.shift(),

    /** Lets the server handle the oldest request in flight, or refuse it with `code`. */
    deliverRequest(code?) {
      const { request, resolve } = undeliveredRequests.shift() ?? {};
      if (!request) return;
      const refusalCode = code ?? getRefusalCode(request);
      const acknowledgement = refusalCode
        ? { ok: false, code: refusalCode, detail: 'refused by the fake socket' }
        : { ok: true, message: storeMessage(request) };
      undeliveredAcknowledgements.push(() => resolve(acknowledgement));
      if (acknowledgement.ok && socket.connected)
        socket.emit('message:new', acknowledgement.message);
    },

    deliverAcknowledgement: () => undeliveredAcknowledgements.shift()?.(),

    loseAcknowledgement: () => void undeliveredAcknowledgements.shift(),
  };
}
