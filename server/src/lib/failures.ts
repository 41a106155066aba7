import type { Logger } from 'pino';
import { ApiError } from './errors.ts';

// SQLSTATE classes 08 (connection) and 57 (shutdown, statement timeout), and Node's socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|57|53300|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// `pg` raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Client has encountered|Query read timeout)/;

function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && UNAVAILABLE_CODE_PATTERN.test(String(error.code))) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}

/** Returns what the client is told about `error`, and logs the error if it is not a refusal. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ err: error }, 'operation failed');
  return isDatabaseUnavailable(error)
    ? new ApiError(503, 'service_unavailable', 'the database is unavailable')
    : new ApiError(500, 'internal_error', 'the server failed to process the request');
}
