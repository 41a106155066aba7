import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool or one transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 10_000;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  options: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    ...options,
  });
  // An `error` event without a listener ends the process. The pool forwards only the events of
  // idle clients, so each client gets its own listener and the pool's duplicate is ignored.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection failed'));
  });
  pool.on('error', () => undefined);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle(pool, { casing: 'snake_case' });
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
