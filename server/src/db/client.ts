import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool or one transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 10_000;
/** How much longer than the statement timeout to wait for a server that has stopped answering. */
const RESPONSE_GRACE_MS = 2000;
/** Frees the locks of a process that lost its connection in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
/** Long, because a connection's prepared statements end with it. */
const IDLE_CONNECTION_TIMEOUT_MS = 600_000;

interface PoolOptions extends pg.PoolConfig {
  /** 0 disables the timeout. */
  statementTimeoutMs?: number;
}

/**
 * Frees the pool slot of a client whose connection ends while it is checked out. Drizzle (when
 * BEGIN fails) and the Socket.IO adapter (for its listening client) never release such a client.
 */
function releaseEndedClients(pool: pg.Pool): void {
  const checkedOutClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));

  function releaseIfCheckedOut(client: pg.PoolClient): void {
    if (!checkedOutClients.has(client)) return;
    client.release(true);
    // A second release throws, which would hide the connection error from the client's holder.
    client.release = () => undefined;
  }
  // Deferred, so that a holder who handles the failure releases the client first.
  pool.on('connect', (client) =>
    client.once('end', () => setImmediate(releaseIfCheckedOut, client)),
  );
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { statementTimeoutMs = STATEMENT_TIMEOUT_MS, ...options }: PoolOptions = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    query_timeout: statementTimeoutMs && statementTimeoutMs + RESPONSE_GRACE_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a query or starting parallel workers takes longer than either would save.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    ...options,
  });
  // An `error` event without a listener ends the process. The pool forwards only the events of
  // idle clients, so each client gets its own listener and the pool's duplicate is ignored.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection failed'));
  });
  pool.on('error', () => undefined);
  // After a ROLLBACK that timed out, the client's next holder would continue the open transaction.
  pool.on('release', (_error, client) => {
    if (client.getTransactionStatus() !== 'I') void client.end();
  });
  releaseEndedClients(pool);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle(pool, { casing: 'snake_case' });
}

export interface PreparedQuery<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

/** Returns a getter that builds the prepared statement once per `database`. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (database) => {
    const query = queriesByDatabase.get(database) ?? prepareQuery(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}

/** Returns the row of a statement that always yields one, such as a plain INSERT … RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`expected 1 row; received ${rows.length}`);
  }
  return row;
}
