import { noop } from 'es-toolkit';
import { ConfigError, readConfig } from '../config.ts';
import { createPool } from '../db/client.ts';
import { ApiError } from '../lib/errors.ts';
import { createLogger } from '../lib/logger.ts';
import { createSmtpMailer } from '../lib/mailer.ts';
import { systemClock } from '../lib/time.ts';
import { createServer } from '../server.ts';
import { createSocketAdapter } from '../socket/adapter.ts';
import { findCommand, formatUsage } from './commandLine.ts';
import type { Command } from './defineCommand.ts';

const USAGE_EXIT_CODE = 2;

/** Runs `command` on a server that never listens, whose events reach the running processes. */
async function runCommand(command: Command, args: string[]): Promise<string> {
  const config = readConfig(process.env);
  const logger = createLogger('error');
  const adapterPool = createPool(config.databaseUrl, logger, { max: 2 });
  const { context } = createServer({
    config,
    logger,
    pool: createPool(config.databaseUrl, logger),
    clock: systemClock,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    pushSender: null,
    // This process has no sockets, so missed events need no handling.
    socketAdapter: createSocketAdapter(adapterPool, logger, noop),
  });
  const output = await command.run(context, args);
  // The adapter publishes on one connection, so this statement runs after the command's events.
  await adapterPool.query('SELECT 1');
  return output;
}

const [name = '', ...args] = process.argv.slice(2);
const command = findCommand(name, args);
if (!command) {
  console.error(formatUsage());
  process.exit(USAGE_EXIT_CODE);
}

try {
  const output = await runCommand(command, args);
  process.stdout.write(`${output}\n`, () => process.exit(0));
} catch (error) {
  const isExpected = error instanceof ApiError || error instanceof ConfigError;
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
