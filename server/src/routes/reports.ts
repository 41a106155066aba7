import { defineRoute, type Route } from '../http/defineRoute.ts';
import { createReportRequestSchema } from '../schemas/safety.ts';
import { createReport } from '../services/reports.ts';

export const reportRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/reports',
      operationId: 'createReport',
      summary: 'Report a company, person, article, comment or message to the operator',
      access: 'user',
      body: createReportRequestSchema,
      errors: { not_found: 404, rate_limited: 429 },
    },
    ({ context, caller, body }) => createReport(context, caller, body),
  ),
];
