import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError, createValidationError } from '../lib/errors.ts';
import { MAX_IMAGE_BYTES } from '../lib/imageEncoding.ts';

const FIELD_NAME = 'file';

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 0 } }).single(FIELD_NAME),
);

function createMalformedUploadError(): ApiError {
  return createValidationError({
    field: FIELD_NAME,
    code: 'invalid_format',
    message: 'must be a file and the only part of a multipart/form-data body',
  });
}

/** Returns the bytes of the multipart field `file`. Its name and declared type are ignored. */
export async function readUploadedImage(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      const detail = `file must be a JPEG, PNG or WebP image of at most ${MAX_IMAGE_BYTES} bytes`;
      throw new ApiError(413, 'image_too_large', detail);
    }
    throw createMalformedUploadError();
  }
  if (!request.file) throw createMalformedUploadError();
  return request.file.buffer;
}
