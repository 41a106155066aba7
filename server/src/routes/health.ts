import { z } from 'zod';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { checkHealth } from '../services/health.ts';

export const healthRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'checkHealth',
      summary: 'Check that the database answers',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
    },
    ({ context }) => checkHealth(context),
  ),
];
