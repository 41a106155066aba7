import type { Server } from 'socket.io';
import type { Realtime } from '../services/context.ts';

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

// Socket.IO treats an empty list of rooms as every socket, hence the length checks.
export function createRealtime(socketServer: Server): Realtime {
  return {
    emitToUsers(userIds, eventName, payload) {
      if (userIds.length > 0) socketServer.to(userIds.map(getUserRoom)).emit(eventName, payload);
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) {
        socketServer.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
      }
    },
  };
}
