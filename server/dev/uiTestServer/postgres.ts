import { createPool } from '../../src/db/client.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';
import { startRuntime } from '../../src/runtime.ts';
import { createTemporaryDatabase, dropDatabase } from '../databases.ts';
import { createDevConfig } from '../devConfig.ts';
import { createRecordingPushSender } from '../recordingPushSender.ts';
import type { Backend } from './control.ts';

/** Starts the whole runtime on a temporary PostgreSQL database, for a browser at `webUrl`. */
export async function startPostgresBackend(smtpUrl: string, webUrl: string): Promise<Backend> {
  const databaseUrl = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);
  const runtime = await startRuntime({
    config: createDevConfig({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl, WEB_URL: webUrl }),
    pushSender: createRecordingPushSender(),
    additionalCorsOrigins: [/\.localhost$/],
  });
  const pool = createPool(databaseUrl, runtime.context.logger);

  return {
    context: runtime.context,
    port: runtime.port,
    pool,
    async stop() {
      await Promise.all([runtime.stop(), pool.end()]);
      await dropDatabase(databaseUrl);
    },
  };
}
