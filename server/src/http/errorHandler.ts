import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { ApiError, createValidationError } from '../lib/errors.ts';
import { toApiError } from '../lib/failures.ts';
import type { Context } from '../services/context.ts';
import { createUnsupportedBodyError, MAX_JSON_BODY_BYTES } from './jsonBody.ts';

/** Translates the 4xx errors of Express and its body parser. They quote input, so none is logged. */
function translateExpressError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError || !(error instanceof Error) || !('status' in error)) {
    return undefined;
  }
  switch (error.status) {
    case 400:
      return error instanceof URIError
        ? createValidationError({
            field: 'params',
            code: 'invalid_format',
            message: 'must be percent-encoded UTF-8',
          })
        : createValidationError({
            field: 'body',
            code: 'invalid_format',
            message: `must be a JSON object (${error.message})`,
          });
    case 413:
      return new ApiError(413, 'payload_too_large', `body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
    case 415:
      return createUnsupportedBodyError(error.message);
    default:
      return undefined;
  }
}

/** Responds with an RFC 9457 problem document. */
export function createErrorHandler(context: Context): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, options } =
      translateExpressError(error) ?? toApiError(error, context.logger);
    if (options.retryAt) {
      const delayMs = options.retryAt.getTime() - context.clock.now().getTime();
      response.set('Retry-After', String(Math.max(1, Math.ceil(delayMs / 1000))));
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, ...options });
  };
}
