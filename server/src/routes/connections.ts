import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  connectionListQuerySchema,
  connectionPageQuerySchema,
  connectionSchema,
} from '../schemas/connections.ts';
import { createPageSchema } from '../schemas/pagination.ts';
import { companyParamsSchema } from '../schemas/summaries.ts';
import { listConnections, listConnectionsSharedWith } from '../services/connections.ts';

export const connectionRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/connections',
      operationId: 'listConnections',
      summary: 'List or search the linked companies',
      access: 'member',
      query: connectionListQuerySchema,
      response: createPageSchema(connectionSchema),
    },
    ({ context, caller, query }) => listConnections(context, caller, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/companies/{companyId}/shared-connections',
      operationId: 'listConnectionsSharedWith',
      summary: 'List the linked companies that another company is also linked with',
      access: 'member',
      params: companyParamsSchema,
      query: connectionPageQuerySchema,
      response: createPageSchema(connectionSchema),
    },
    ({ context, caller, params, query }) =>
      listConnectionsSharedWith(context, caller, params.companyId, query),
  ),
];
