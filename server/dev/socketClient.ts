import { io, type Socket } from 'socket.io-client';

/** Resolves with a connected socket, or rejects with the error code of the handshake. */
export function connectSocket(serverUrl: string, token: string | undefined): Promise<Socket> {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', (error) => {
      socket.close();
      reject(error);
    });
  });
}

/** Returns the acknowledgement. Throws if the server refuses the event. */
export async function emitValidEvent<Result>(
  socket: Socket,
  eventName: string,
  payload: unknown,
): Promise<Result> {
  const acknowledgement = (await socket.emitWithAck(eventName, payload)) as Result & {
    ok: boolean;
  };
  if (!acknowledgement.ok) {
    throw new Error(`${eventName} returned ${JSON.stringify(acknowledgement)}`);
  }
  return acknowledgement;
}
