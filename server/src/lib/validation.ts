import type { z } from 'zod';
import { createValidationError, type FieldError } from './errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 20;

function toFieldError(issue: z.core.$ZodIssue, sourceName: string): FieldError {
  const fieldError = {
    field: issue.path.join('.') || sourceName,
    message: issue.message,
    code: issue.code,
  };
  switch (issue.code) {
    case 'too_big':
      return { ...fieldError, limit: Number(issue.maximum) };
    case 'too_small':
      return { ...fieldError, limit: Number(issue.minimum) };
    case 'custom':
      return { ...fieldError, code: String(issue.params?.code ?? issue.code) };
    default:
      return fieldError;
  }
}

/** Parses `input` or throws a 400. `sourceName` is the field of an issue that has no path. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  sourceName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw createValidationError(...issues.map((issue) => toFieldError(issue, sourceName)));
}
