import { z } from 'zod';

/** Why another company matches the caller's. Tags are spelled as that company spells them. */
export const matchReasonsSchema = z
  .object({
    customerTags: z.array(z.string()).meta({ description: 'Its needs that the caller offers.' }),
    supplierTags: z.array(z.string()).meta({ description: 'Its offerings that the caller needs.' }),
    isSameIndustry: z.boolean(),
    sharedConnectionCount: z.number(),
    isSameCity: z.boolean(),
  })
  .meta({ id: 'MatchReasons' });
export type MatchReasons = z.infer<typeof matchReasonsSchema>;

export const matchSchema = z
  .object({
    score: z.number().meta({ description: 'An integer from 0 to 100.' }),
    reasons: matchReasonsSchema,
  })
  .meta({ id: 'Match' });
export type Match = z.infer<typeof matchSchema>;
