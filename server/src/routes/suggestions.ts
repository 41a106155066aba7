import { defineRoute, type Route } from '../http/defineRoute.ts';
import { createPageSchema } from '../schemas/pagination.ts';
import {
  nextStepsSchema,
  sharedConnectionCandidateSchema,
  sharedConnectionQuerySchema,
  suggestionPageSchema,
  suggestionQuerySchema,
} from '../schemas/suggestions.ts';
import { companyParamsSchema } from '../schemas/summaries.ts';
import { getNextSteps } from '../services/nextSteps.ts';
import { listSharedConnections } from '../services/sharedConnections.ts';
import { dismissSuggestion, listSuggestions, restoreSuggestion } from '../services/suggestions.ts';

export const suggestionRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/suggestions',
      operationId: 'listSuggestions',
      summary: 'List the 50 best-matching companies, in one page',
      access: 'member',
      query: suggestionQuerySchema,
      response: suggestionPageSchema,
    },
    ({ context, caller, query }) => listSuggestions(context, caller, query.filter),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/suggestion-dismissals/{companyId}',
      operationId: 'dismissSuggestion',
      summary: 'Stop suggesting a company to the caller’s company',
      access: 'member',
      params: companyParamsSchema,
      errors: { company_unavailable: 409 },
    },
    ({ context, caller, params }) => dismissSuggestion(context, caller, params.companyId),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/suggestion-dismissals/{companyId}',
      operationId: 'restoreSuggestion',
      summary: 'Undo a dismissal',
      access: 'member',
      params: companyParamsSchema,
    },
    ({ context, caller, params }) => restoreSuggestion(context, caller, params.companyId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/shared-connections',
      operationId: 'listSharedConnections',
      summary: 'List unlinked companies by their number of shared connections',
      access: 'member',
      query: sharedConnectionQuerySchema,
      response: createPageSchema(sharedConnectionCandidateSchema),
    },
    ({ context, caller, query }) => listSharedConnections(context, caller, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/next-steps',
      operationId: 'getNextSteps',
      summary: 'Get which first steps the caller’s company has completed',
      access: 'member',
      response: nextStepsSchema,
    },
    ({ context, caller }) => getNextSteps(context, caller),
  ),
];
