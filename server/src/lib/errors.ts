export interface FieldError {
  field: string;
  message: string;
  /** The violated rule, such as `too_big`, which the app maps to a sentence. */
  code: string;
  limit?: number;
}

interface ApiErrorOptions {
  errors?: FieldError[];
  /** When the refused operation is allowed again. */
  retryAt?: Date;
}

/** A refusal that reaches the client, as a problem document or a socket acknowledgement. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(detail);
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${resourceName} ${id} does not exist`);
}

export function createValidationError(...errors: FieldError[]): ApiError {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ApiError(400, 'validation_failed', detail, { errors });
}
