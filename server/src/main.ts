import { ConfigError, readConfig } from './config.ts';
import { startRuntime } from './runtime.ts';

try {
  const runtime = await startRuntime({ config: readConfig(process.env), pushSender: null });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void runtime.stop());
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
