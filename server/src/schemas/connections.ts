import { z } from 'zod';
import { createCursorSchema, limitSchema } from './pagination.ts';
import {
  createSingleLineSchema,
  idOutputSchema,
  idSchema,
  storableStringSchema,
} from './primitives.ts';
import { companySummarySchema } from './summaries.ts';

export const connectionPageQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema(z.tuple([storableStringSchema, idSchema])),
});
export type ConnectionPageQuery = z.infer<typeof connectionPageQuerySchema>;

export const connectionListQuerySchema = connectionPageQuerySchema.extend({
  query: createSingleLineSchema(0, 80).optional(),
});
export type ConnectionListQuery = z.infer<typeof connectionListQuerySchema>;

export const connectionSchema = z
  .object({ company: companySummarySchema, linkId: idOutputSchema })
  .meta({ id: 'Connection' });
export type Connection = z.infer<typeof connectionSchema>;
