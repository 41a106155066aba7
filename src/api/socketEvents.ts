import type { Socket } from 'socket.io-client';
import { REQUEST_TIMEOUT_MS } from '@/constants/network';
import type { Schemas } from './types';

interface ClientEvents {
  'thread:join': { payload: Schemas['ThreadJoinRequest']; result: { lastSequence: number } };
  'message:send': { payload: Schemas['MessageRequest']; result: { message: Schemas['Message'] } };
}

export type SocketRefusal = Omit<Schemas['Problem'], 'status' | 'title'>;

type Acknowledgement<Result> = ({ ok: true } & Result) | ({ ok: false } & SocketRefusal);

/** Resolves with the acknowledgement, or with null after a disconnect or the timeout. */
export function emitEvent<Name extends keyof ClientEvents>(
  socket: Socket,
  eventName: Name,
  payload: ClientEvents[Name]['payload'],
): Promise<Acknowledgement<ClientEvents[Name]['result']> | null> {
  return socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(eventName as string, payload)
    .catch(() => {
      // A timeout on a connected socket means that it is half-open. Closing it starts a reconnect.
      if (socket.connected) socket.io.engine.close();
      return null;
    });
}
