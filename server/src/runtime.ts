import { createDatabase, createPool } from './db/client.ts';
import { JOB_CONCURRENCY, startJobRunner } from './jobs/runner.ts';
import { createLogger } from './lib/logger.ts';
import { createSmtpMailer } from './lib/mailer.ts';
import { MINUTE_MS, systemClock } from './lib/time.ts';
import { createServer, type Server, type ServerDependencies } from './server.ts';
import type { Context } from './services/context.ts';
import { checkHealth } from './services/health.ts';
import { createSocketAdapter } from './socket/adapter.ts';

const REQUEST_POOL_SIZE = 10;
const JOB_STATEMENT_TIMEOUT_MS = 5 * MINUTE_MS;

type RuntimeOptions = Pick<ServerDependencies, 'config' | 'pushSender' | 'additionalCorsOrigins'>;

export interface Runtime {
  context: Context;
  port: number;
  stop(): Promise<void>;
}

/** Starts everything that one server process runs: HTTP, sockets and jobs. */
export async function startRuntime(options: RuntimeOptions): Promise<Runtime> {
  const { config } = options;
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger, {
    application_name: 'firmkin_requests',
    max: REQUEST_POOL_SIZE,
  });
  // Jobs never take a request's connection. The queue needs two: one listens and one polls.
  const jobPool = createPool(config.databaseUrl, logger, {
    application_name: 'firmkin_jobs',
    max: JOB_CONCURRENCY + 2,
    statementTimeoutMs: JOB_STATEMENT_TIMEOUT_MS,
  });
  // One connection listens and one publishes, which keeps events in order.
  const adapterPool = createPool(config.databaseUrl, logger, {
    application_name: 'firmkin_events',
    max: 2,
  });
  const server: Server = createServer({
    ...options,
    logger,
    pool,
    clock: systemClock,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    socketAdapter: createSocketAdapter(adapterPool, logger, () => server.resetSockets()),
  });
  await checkHealth(server.context);
  const jobRunner = startJobRunner(
    { ...server.context, database: createDatabase(jobPool) },
    jobPool,
  );
  const port = await server.start();
  logger.info({ port }, 'server started');

  return {
    context: server.context,
    port,
    async stop() {
      logger.info('server stopping');
      await Promise.all([server.stop(), jobRunner.stop()]);
      await Promise.all([pool.end(), jobPool.end(), adapterPool.end()]);
      logger.info('server stopped');
    },
  };
}
