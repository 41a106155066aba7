import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { createLogger } from '../lib/logger.ts';
import { createPool } from './client.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the application's and the job queue's migrations. Concurrent callers run in turn. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // One connection holds the advisory lock, runs every statement and releases the lock on close.
  const pool = createPool(databaseUrl, createLogger('warn'), {
    max: 1,
    idleTimeoutMillis: 0,
    statementTimeoutMs: 0,
  });
  try {
    await pool.query("SELECT pg_advisory_lock(hashtext('firmkin_migrations'))");
    await migrate(drizzle(pool), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    await pool.end();
  }
}
