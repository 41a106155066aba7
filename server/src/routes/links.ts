import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  createLinkRequestSchema,
  linkParamsSchema,
  linkSchema,
  networkCountsSchema,
  requestListQuerySchema,
} from '../schemas/links.ts';
import { createPageSchema } from '../schemas/pagination.ts';
import { decideLink, type LinkAction } from '../services/linkDecisions.ts';
import { getLink, getNetworkCounts, listLinkRequests } from '../services/linkQueries.ts';
import { requestLink } from '../services/linkRequests.ts';

function defineActionRoute(
  action: LinkAction,
  declaration: Pick<Route, 'operationId' | 'summary' | 'errors'> & { access: 'member' | 'admin' },
): Route {
  return defineRoute(
    {
      ...declaration,
      method: 'post',
      path: `/links/{linkId}/${action}`,
      params: linkParamsSchema,
      response: linkSchema,
      errors: { link_changed: 409, ...declaration.errors },
    },
    ({ context, caller, params }) => decideLink(context, caller, params.linkId, action),
  );
}

export const linkRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/links',
      operationId: 'requestLink',
      summary: 'Request a link, or accept the pending request of the target',
      access: 'member',
      body: createLinkRequestSchema,
      response: linkSchema,
      status: 201,
      errors: {
        not_found: 404,
        own_company: 409,
        company_unavailable: 409,
        link_cooldown: 409,
        link_limit_reached: 429,
      },
    },
    ({ context, caller, body }) => requestLink(context, caller, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/links',
      operationId: 'listLinkRequests',
      summary: 'List the pending link requests',
      access: 'member',
      query: requestListQuerySchema,
      response: createPageSchema(linkSchema),
    },
    ({ context, caller, query }) => listLinkRequests(context, caller, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/links/{linkId}',
      operationId: 'getLink',
      summary: 'Get a link of the company',
      access: 'member',
      params: linkParamsSchema,
      response: linkSchema,
    },
    ({ context, caller, params }) => getLink(context, caller.companyId, params.linkId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/network-counts',
      operationId: 'getNetworkCounts',
      summary: 'Count the connections, and the pending link requests and introductions',
      access: 'member',
      response: networkCountsSchema,
    },
    ({ context, caller }) => getNetworkCounts(context, caller),
  ),
  defineActionRoute('accept', {
    operationId: 'acceptLink',
    summary: 'Accept an incoming link request',
    access: 'admin',
    errors: { wrong_link_side: 403, company_unavailable: 409 },
  }),
  defineActionRoute('decline', {
    operationId: 'declineLink',
    summary: 'Decline an incoming link request',
    access: 'admin',
    errors: { wrong_link_side: 403 },
  }),
  defineActionRoute('cancel', {
    operationId: 'cancelLink',
    summary: 'Cancel an outgoing link request',
    access: 'member',
    errors: { wrong_link_side: 403 },
  }),
  defineActionRoute('unlink', {
    operationId: 'unlinkCompany',
    summary: 'End an accepted link',
    access: 'admin',
  }),
];
