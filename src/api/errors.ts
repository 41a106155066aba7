import { formatMoment } from '@/lib/dates';
import { describeFieldError } from '@/lib/fieldValidation';
import type { Schemas } from './types';

/** `offline` stands for a request that got no response. */
export type ErrorCode = Schemas['ErrorCode'] | 'offline';

type Problem = Omit<Schemas['Problem'], 'code' | 'title'> & { code: ErrorCode };

export class ApiError extends Error {
  constructor(
    readonly problem: Problem,
    /** Replaces the general sentence for the code. */
    readonly userMessage?: string,
  ) {
    super(problem.detail);
  }
}

/** The sentence that users see for each code. A function receives the refusal, for its `retryAt`. */
export type ErrorMessages = Partial<Record<ErrorCode, string | ((problem: Problem) => string)>>;

const UNKNOWN_ERROR_MESSAGE = 'Something failed on our side.';

const GENERAL_MESSAGES: ErrorMessages = {
  offline: 'You’re offline. Try again when you’re connected.',
  service_unavailable: 'Firmkin is briefly unavailable. Try again in a moment.',
  unauthenticated: 'Your sign-in has expired. Sign in again.',
  membership_required: 'You’re no longer a member of this company.',
  admin_required: 'Only an admin of your company can do this.',
  company_suspended: 'Your company is suspended. Contact support.',
  company_unavailable: 'This company can’t be contacted on Firmkin.',
  not_found: 'This is no longer available.',
  payload_too_large: 'This is too large to send.',
  validation_failed: ({ errors }) =>
    errors?.[0] ? describeFieldError(errors[0]) : UNKNOWN_ERROR_MESSAGE,
  rate_limited: ({ retryAt }) =>
    `Too many attempts. Try again ${retryAt ? formatMoment(retryAt) : 'later'}.`,
};

export function describeError(error: unknown, messages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return UNKNOWN_ERROR_MESSAGE;
  const { problem, userMessage } = error;
  const message =
    messages[problem.code] ??
    userMessage ??
    GENERAL_MESSAGES[problem.code] ??
    UNKNOWN_ERROR_MESSAGE;
  return typeof message === 'function' ? message(problem) : message;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.problem.code === code;
}

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const { status, code } = error.problem;
  return status >= 400 && status < 500 && code !== 'rate_limited';
}

export function createOfflineError(): ApiError {
  return new ApiError({ status: 0, code: 'offline', detail: 'the server did not respond' });
}
