import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  acceptIntroductionRequestSchema,
  createIntroductionRequestSchema,
  introductionListQuerySchema,
  introductionParamsSchema,
  introductionSchema,
} from '../schemas/introductions.ts';
import { createPageSchema } from '../schemas/pagination.ts';
import { listIntroductions } from '../services/introductionQueries.ts';
import { decideIntroduction, requestIntroduction } from '../services/introductions.ts';

const decisionDeclaration = {
  method: 'post',
  params: introductionParamsSchema,
  response: introductionSchema,
  errors: { introduction_changed: 409 },
} as const;

export const introductionRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/introductions',
      operationId: 'requestIntroduction',
      summary: 'Ask a shared connection for an introduction',
      access: 'member',
      body: createIntroductionRequestSchema,
      response: introductionSchema,
      status: 201,
      errors: {
        not_found: 404,
        own_company: 409,
        company_unavailable: 409,
        link_cooldown: 409,
        already_linked: 409,
        not_shared_connection: 409,
        rate_limited: 429,
      },
    },
    ({ context, caller, body }) => requestIntroduction(context, caller, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/introductions',
      operationId: 'listIntroductions',
      summary: 'List the introductions that the company was asked for, or asked for itself',
      access: 'member',
      query: introductionListQuerySchema,
      response: createPageSchema(introductionSchema),
    },
    ({ context, caller, query }) => listIntroductions(context, caller, query),
  ),
  defineRoute(
    {
      ...decisionDeclaration,
      path: '/introductions/{introductionId}/accept',
      operationId: 'acceptIntroduction',
      summary: 'Make the introduction, which sends the link request',
      access: 'admin',
      body: acceptIntroductionRequestSchema,
      errors: { ...decisionDeclaration.errors, introduction_unavailable: 409 },
    },
    ({ context, caller, params, body }) =>
      decideIntroduction(context, caller, params.introductionId, 'accepted', body.note),
  ),
  defineRoute(
    {
      ...decisionDeclaration,
      path: '/introductions/{introductionId}/decline',
      operationId: 'declineIntroduction',
      summary: 'Decline to make the introduction',
      access: 'admin',
    },
    ({ context, caller, params }) =>
      decideIntroduction(context, caller, params.introductionId, 'declined'),
  ),
  defineRoute(
    {
      ...decisionDeclaration,
      path: '/introductions/{introductionId}/cancel',
      operationId: 'cancelIntroduction',
      summary: 'Withdraw the request for an introduction',
      access: 'member',
    },
    ({ context, caller, params }) =>
      decideIntroduction(context, caller, params.introductionId, 'cancelled'),
  ),
];
