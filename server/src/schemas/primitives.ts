import { z } from 'zod';

// Requests

/** PostgreSQL stores neither NUL nor a lone surrogate. */
export const storableStringSchema = z
  .string()
  .refine((text) => !text.includes('\0') && text.isWellFormed(), {
    message: 'must not contain NUL or a lone surrogate',
    params: { code: 'invalid_character' },
  });

/** Trimmed text that may span lines. Lengths count code points. */
export function createMultilineSchema(minLength: number, maxLength: number): z.ZodString {
  return storableStringSchema.normalize().trim().min(minLength).max(maxLength);
}

/** The soft hyphen, zero-width space and word joiner that text copied from a page can hold. */
const LINE_BREAK_HINT_PATTERN = /[\u00AD\u200B\u2060]/g;

/**
 * Trimmed text in which each run of whitespace becomes one space. It has no control characters,
 * since names reach terminals, email headers and spreadsheets. Lengths count code points.
 */
export function createSingleLineSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .normalize()
    .overwrite((text) => text.replace(LINE_BREAK_HINT_PATTERN, '').replace(/\s+/g, ' ').trim())
    .refine((text) => !/\p{Control}/u.test(text) && text.isWellFormed(), {
      message: 'must not contain a control character or a lone surrogate',
      params: { code: 'invalid_character' },
    })
    .min(minLength)
    .max(maxLength);
}

export const idSchema = z.uuid().toLowerCase();

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).check(z.email());

/** The token of a link in an email. */
export const emailTokenSchema = storableStringSchema.trim().min(1).max(200);

/** An ISO 8601 timestamp, parsed to a Date within the years that PostgreSQL and Date share. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date('1970-01-01')).max(new Date('9999-12-31')));

// Responses. These filter fields and document formats; they skip format checks on stored values.

export const idOutputSchema = z.string().meta({ format: 'uuid' });

export const timestampSchema = z.date().meta({ format: 'date-time' });
