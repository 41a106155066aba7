import { z } from 'zod';
import { matchReasonsSchema } from './matching.ts';
import { createCursorSchema, createPageSchema, limitSchema } from './pagination.ts';
import { idSchema } from './primitives.ts';
import { companySummarySchema, userSummarySchema } from './summaries.ts';

const RADII_KM = [1, 5, 25];
const DEFAULT_RADIUS_KM = 5;
const GEO_POSITION_PATTERN = /^-?\d+(\.\d+)? *; *-?\d+(\.\d+)?$/;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'Position' });

export const discoveryHeadersSchema = z.object({
  'geo-position': z
    .string()
    .regex(GEO_POSITION_PATTERN, 'must be <lat>;<lng> in decimal degrees')
    .transform((text) => text.split(';').map(Number))
    .pipe(z.tuple([latitudeSchema, longitudeSchema]))
    .transform(([lat, lng]) => ({ lat, lng }))
    .optional()
    .meta({
      description: "`<lat>;<lng>`. Neither stored nor logged. Defaults to the caller's ping.",
    }),
});

export const discoveryQuerySchema = z.object({
  radius: z.coerce
    .number()
    .refine((radius) => RADII_KM.includes(radius), {
      error: (issue) => `must be 1, 5 or 25; received ${String(issue.input)}`,
    })
    .default(DEFAULT_RADIUS_KM)
    .meta({ description: 'In kilometres: 1, 5 or 25.' }),
  limit: limitSchema,
  cursor: createCursorSchema(
    z.tuple([
      z
        .number()
        .min(0)
        .max(Math.max(...RADII_KM)),
      idSchema,
    ]),
  ),
});
export type DiscoveryQuery = z.infer<typeof discoveryQuerySchema>;

const nearbyFields = {
  company: companySummarySchema,
  distanceKm: z.number().meta({ description: 'Between grid points, rounded to 0.1 km.' }),
  reasons: matchReasonsSchema,
};

const nearbyCompanySchema = z
  .object({ ...nearbyFields, memberCount: z.number() })
  .meta({ id: 'NearbyCompany' });

export const nearbyCompanyPageSchema = createPageSchema(nearbyCompanySchema).extend({
  companyCount: z.number().meta({ description: 'In range, on all pages.' }),
  personCount: z.number().meta({ description: 'In range, on all pages.' }),
});
export type NearbyCompanyPage = z.infer<typeof nearbyCompanyPageSchema>;

export const nearbyPersonPageSchema = createPageSchema(
  z
    .object({ ...nearbyFields, user: userSummarySchema, isDecisionMaker: z.boolean() })
    .meta({ id: 'NearbyPerson' }),
);
export type NearbyPersonPage = z.infer<typeof nearbyPersonPageSchema>;
