import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { PGLiteSocketServer } from '@electric-sql/pglite-socket';
import { createPool } from '../../src/db/client.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { createSmtpMailer } from '../../src/lib/mailer.ts';
import { systemClock } from '../../src/lib/time.ts';
import { createServer } from '../../src/server.ts';
import { createDevConfig } from '../devConfig.ts';
import { createRecordingPushSender } from '../recordingPushSender.ts';
import type { Backend } from './control.ts';

/** Starts the real server and migrations on an in-memory database. Jobs run only on request. */
export async function startInMemoryBackend(smtpUrl: string): Promise<Backend> {
  const database = await PGlite.create({ extensions: { btree_gist, pg_trgm } });
  const databaseServer = new PGLiteSocketServer({ db: database, port: 0, maxConnections: 4 });
  await databaseServer.start();
  const databaseUrl = `postgres://postgres@${databaseServer.getServerConn()}/postgres`;
  await migrateDatabase(databaseUrl);

  const config = createDevConfig({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl });
  const logger = createLogger(config.logLevel);
  // PGlite has one session. A second connection would mix its queries with those of the first,
  // and a replacement connection would find the prepared statements of its predecessor.
  const pool = createPool(databaseUrl, logger, {
    max: 1,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 0,
    verify: (client, done) => client.query('DEALLOCATE ALL', done),
  });

  const mailer = createSmtpMailer(smtpUrl, config.mailFrom);
  const server = createServer({
    config,
    logger,
    pool,
    mailer,
    clock: systemClock,
    pushSender: createRecordingPushSender(),
  });
  return { context: server.context, pool, port: await server.start(), stop: () => server.stop() };
}
