import { isUtf8 } from 'node:buffer';
import express, { type Request } from 'express';
import { ApiError } from '../lib/errors.ts';

export const MAX_JSON_BODY_BYTES = 512 * 1024;

export function createUnsupportedBodyError(received: string): ApiError {
  const detail = `body must be application/json in UTF-8; received ${received}`;
  return new ApiError(415, 'unsupported_media_type', detail);
}

export const parseJsonBody = express.json({
  limit: MAX_JSON_BODY_BYTES,
  // The parser would replace each invalid byte with U+FFFD, and the damaged text would be stored.
  verify(_request, _response, content) {
    if (!isUtf8(content)) throw createUnsupportedBodyError('bytes in another encoding');
  },
});

/** Returns the parsed body, or an empty object without one. Throws a 415 for another media type. */
export function getJsonBody(request: Request): unknown {
  if (request.is('json') === false && request.get('Content-Length') !== '0') {
    throw createUnsupportedBodyError(request.get('Content-Type') ?? 'no Content-Type');
  }
  return request.body ?? {};
}
