import { countCodePoints, formatCount } from './text';

export interface TextLimits {
  minLength: number;
  maxLength: number;
}

const REQUIRED_MESSAGE = 'Fill this in.';

function describeTooShort(minLength: number): string {
  return minLength <= 1 ? REQUIRED_MESSAGE : `Use at least ${formatCount(minLength, 'character')}.`;
}

function describeTooLong(maxLength: number): string {
  return `Use at most ${formatCount(maxLength, 'character')}.`;
}

/** Returns the message for a text outside `limits`, which come from `FIELD_LIMITS`. */
export function validateLength(text: string, limits: TextLimits): string | undefined {
  const length = countCodePoints(text.normalize());
  if (length < limits.minLength)
    return length === 0 ? REQUIRED_MESSAGE : describeTooShort(limits.minLength);
  return length > limits.maxLength ? describeTooLong(limits.maxLength) : undefined;
}

/** Returns the message for a field that the server refused. */
export function describeFieldError(error: { field: string; code: string; limit?: number }): string {
  if (error.code === 'too_small' && error.limit !== undefined) return describeTooShort(error.limit);
  if (error.code === 'too_big' && error.limit !== undefined) return describeTooLong(error.limit);
  if (error.code === 'table_too_large' && error.limit !== undefined)
    return `Tables can have at most ${formatCount(error.limit, 'cell')} in all.`;
  if (error.code === 'invalid_character') return 'This contains a character that can’t be saved.';
  return error.field === 'email'
    ? 'Enter an email address like name@company.com.'
    : 'Check this entry.';
}
