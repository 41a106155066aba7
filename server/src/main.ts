import { once } from 'es-toolkit';
import { ConfigError, readConfig } from './config.ts';
import { startRuntime, type Runtime } from './runtime.ts';

/** Below the 30 s after which process managers commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function shutDown(runtime: Runtime): Promise<void> {
  setTimeout(() => {
    runtime.context.logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await runtime.stop();
  process.exit(0);
}

try {
  const runtime = await startRuntime({ config: readConfig(process.env), pushSender: null });
  // A signal can arrive twice, from the terminal and from npm.
  const handleSignal = once(() => void shutDown(runtime));
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
