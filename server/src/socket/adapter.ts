import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';

/** Below the 8000-byte limit of a NOTIFY payload. Larger events go through a table. */
const PAYLOAD_THRESHOLD_BYTES = 7900;
/** A process receives its own heartbeats, so this bounds the delay of `handleMissedEvents`. */
const HEARTBEAT_INTERVAL_MS = 2000;

/**
 * Relays socket events between server processes. `pool` must serve nothing else. Events are lost
 * while the listening connection is down; `handleMissedEvents` is called once it is back.
 */
export function createSocketAdapter(
  pool: pg.Pool,
  logger: Logger,
  handleMissedEvents: () => void,
): ReturnType<typeof createAdapter> {
  let hasListenedBefore = false;
  pool.on('connect', (client) => {
    // Only the listening connection receives notifications.
    client.once('notification', () => {
      if (hasListenedBefore) handleMissedEvents();
      hasListenedBefore = true;
      logger.info('socket adapter listening');
    });
  });

  return createAdapter(pool, {
    payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
    heartbeatInterval: HEARTBEAT_INTERVAL_MS,
    errorHandler: (error) => logger.warn({ err: error }, 'socket adapter failed'),
  });
}
