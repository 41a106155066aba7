import { io, type Socket } from 'socket.io-client';
import { getPlatform } from '@/platform/services';
import { loadToken } from './client';

let socket: Socket | undefined;

/** Returns the app's one socket. `useSocketConnection` keeps it connected while signed in. */
export function getSocket(): Socket {
  socket ??= io(getPlatform().apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    auth: (sendCredentials) => {
      loadToken().then(
        (token) => sendCredentials({ token }),
        // Closing the transport makes the socket try again after its backoff.
        () => socket?.io.engine.close(),
      );
    },
  });
  return socket;
}
