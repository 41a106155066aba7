import { z } from 'zod';
import { idSchema, timestampInputSchema } from './primitives.ts';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const MAX_CURSOR_LENGTH = 4096;

export interface PageQuery<Cursor> {
  limit: number;
  cursor?: Cursor;
}

export const limitSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(DEFAULT_PAGE_SIZE);

/** Decodes the `nextCursor` that `createPage` encoded into the tuple that `valuesSchema` describes. */
export function createCursorSchema<Values>(
  valuesSchema: z.ZodType<Values>,
): z.ZodOptional<z.ZodType<Values, string>> {
  return z
    .string()
    .max(MAX_CURSOR_LENGTH)
    .transform((cursor, context) => {
      try {
        return valuesSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        context.addIssue('must be the nextCursor of an earlier page');
        return z.NEVER;
      }
    })
    .optional();
}

export type TimeCursor = [Date, string];

/** The query of a list that is ordered by a timestamp, then by id. */
export const timePageQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema<TimeCursor>(z.tuple([timestampInputSchema, idSchema])),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
