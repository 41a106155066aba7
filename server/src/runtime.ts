import { createPool } from './db/client.ts';
import { startJobRunner } from './jobs/runner.ts';
import { createLogger } from './lib/logger.ts';
import { createSmtpMailer } from './lib/mailer.ts';
import { systemClock } from './lib/time.ts';
import { createServer, type ServerDependencies } from './server.ts';
import type { Context } from './services/context.ts';
import { createSocketAdapter } from './socket/adapter.ts';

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
  const pool = createPool(config.databaseUrl, logger);
  // One connection listens and one publishes, which keeps events in order.
  const adapterPool = createPool(config.databaseUrl, logger, { max: 2 });
  const server = createServer({
    ...options,
    logger,
    pool,
    clock: systemClock,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    socketAdapter: createSocketAdapter(adapterPool, logger),
  });
  const jobRunner = await startJobRunner(server.context, pool);
  const port = await server.start();
  logger.info({ port }, 'server started');

  return {
    context: server.context,
    port,
    async stop() {
      await Promise.all([server.stop(), jobRunner.stop()]);
      await Promise.all([pool.end(), adapterPool.end()]);
    },
  };
}
