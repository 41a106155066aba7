import { z } from 'zod';

const resourceSchema = z
  .enum([
    'account',
    'articles',
    'blocks',
    'companies',
    'conversations',
    'introductions',
    'leads',
    'links',
    'meetings',
    'memberships',
    'notifications',
  ])
  .meta({ id: 'Resource' });
export type Resource = z.infer<typeof resourceSchema>;

/** The payload of `resource:changed`, which tells a client what to refetch. */
export const resourceChangeSchema = z
  .object({ resources: z.array(resourceSchema) })
  .meta({ id: 'ResourceChange' });
