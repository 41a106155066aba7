import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  discoveryHeadersSchema,
  discoveryQuerySchema,
  nearbyCompanyPageSchema,
  nearbyPersonPageSchema,
  pingDeletionQuerySchema,
  pingRequestSchema,
} from '../schemas/presence.ts';
import { listNearbyCompanies, listNearbyPeople } from '../services/discovery.ts';
import { deletePing, savePing } from '../services/presence.ts';

const discoveryDeclaration = {
  method: 'get',
  access: 'member',
  query: discoveryQuerySchema,
  headers: discoveryHeadersSchema,
  errors: { position_required: 409, rate_limited: 429 },
} as const;

export const presenceRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/presence',
      operationId: 'savePing',
      summary: 'Be visible at a position for 30 minutes',
      access: 'member',
      body: pingRequestSchema,
      errors: { rate_limited: 429 },
    },
    ({ context, caller, body }) => savePing(context, caller, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/presence',
      operationId: 'deletePing',
      summary: "Delete the caller's ping",
      access: 'user',
      query: pingDeletionQuerySchema,
    },
    ({ context, caller, query }) => deletePing(context, caller, query.id),
  ),
  defineRoute(
    {
      ...discoveryDeclaration,
      path: '/discovery',
      operationId: 'listNearbyCompanies',
      summary: 'List companies with a visible member nearby, nearest first',
      response: nearbyCompanyPageSchema,
    },
    ({ context, caller, query, headers }) =>
      listNearbyCompanies(context, caller, query, headers['geo-position']),
  ),
  defineRoute(
    {
      ...discoveryDeclaration,
      path: '/discovery/people',
      operationId: 'listNearbyPeople',
      summary: 'List visible members of other companies nearby, nearest first',
      response: nearbyPersonPageSchema,
    },
    ({ context, caller, query, headers }) =>
      listNearbyPeople(context, caller, query, headers['geo-position']),
  ),
];
