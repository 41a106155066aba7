import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';

/** Below the 8000-byte limit of a NOTIFY payload. Larger events go through a table. */
const PAYLOAD_THRESHOLD_BYTES = 7900;

/** Relays socket events between server processes. `pool` must serve nothing else. */
export function createSocketAdapter(
  pool: pg.Pool,
  logger: Logger,
): ReturnType<typeof createAdapter> {
  // The adapter never releases its listening client when the connection ends, which leaks the slot.
  const checkedOutClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (checkedOutClients.has(client)) client.release(true);
    });
  });

  return createAdapter(pool, {
    payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
    errorHandler: (error) => logger.warn({ err: error }, 'socket adapter failed'),
  });
}
