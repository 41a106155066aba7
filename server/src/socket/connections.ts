import type { Server, Socket } from 'socket.io';
import type { Drain } from '../lib/drain.ts';
import { ApiError } from '../lib/errors.ts';
import { toApiError } from '../lib/failures.ts';
import { authorizeCaller } from '../services/access.ts';
import type { Context } from '../services/context.ts';
import type { ClientEvent } from './defineEvent.ts';
import { clientEvents } from './events.ts';
import { getSessionRoom, getUserRoom } from './realtime.ts';

function getHandshakeToken(socket: Socket): string | undefined {
  const token: unknown = socket.handshake.auth.token;
  return typeof token === 'string' ? token : undefined;
}

/** Returns the acknowledgement. The session and membership are checked again for each event. */
async function serveEvent(
  context: Context,
  drain: Drain,
  socket: Socket,
  event: ClientEvent,
  payload: unknown,
): Promise<object> {
  try {
    if (drain.isDraining) throw new ApiError(503, 'service_unavailable', 'the server is stopping');
    const caller = await authorizeCaller(context, getHandshakeToken(socket), 'member');
    return { ok: true, ...(await event.serve({ context, caller, payload, socket })) };
  } catch (error) {
    const { code, message, options } = toApiError(error, context.logger);
    return { ok: false, code, detail: message, ...options };
  }
}

async function admitSocket(context: Context, socket: Socket): Promise<void> {
  const caller = await authorizeCaller(context, getHandshakeToken(socket), 'user');
  await socket.join([getUserRoom(caller.userId), getSessionRoom(caller.sessionId)]);
}

/** A revocation closes only connected sockets, so it misses one that is still in its handshake. */
async function closeIfRevoked(context: Context, socket: Socket): Promise<void> {
  try {
    await authorizeCaller(context, getHandshakeToken(socket), 'user');
  } catch (error) {
    // After a database failure the client reconnects by itself, and is checked again.
    if (error instanceof ApiError) socket.disconnect(true);
    else socket.conn.close();
  }
}

export function acceptConnections(socketServer: Server, context: Context, drain: Drain): void {
  socketServer.use((socket, next) => {
    admitSocket(context, socket).then(
      () => next(),
      // The client reads the error code from the message of `connect_error`.
      (error: unknown) => next(new Error(toApiError(error, context.logger).code)),
    );
  });

  socketServer.on('connection', (socket) => {
    void closeIfRevoked(context, socket);
    for (const event of clientEvents) {
      socket.on(event.name, async (...args: unknown[]) => {
        const finishOperation = drain.startOperation();
        const acknowledgement = await serveEvent(context, drain, socket, event, args[0]);
        const acknowledge = args.at(-1);
        if (typeof acknowledge === 'function') {
          (acknowledge as (value: object) => void)(acknowledgement);
        }
        finishOperation();
      });
    }
  });
}
