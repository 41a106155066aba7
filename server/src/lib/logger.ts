import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** Keeps only fields without user data. A Drizzle error's message holds the query parameters. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
