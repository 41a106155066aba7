import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  companySearchQuerySchema,
  companySearchResultSchema,
  tagQuerySchema,
  tagSuggestionSchema,
} from '../schemas/companySearch.ts';
import { createPageSchema } from '../schemas/pagination.ts';
import { searchCompanies } from '../services/companySearch.ts';
import { listTagSuggestions } from '../services/tagSuggestions.ts';

export const companySearchRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/companies',
      operationId: 'searchCompanies',
      summary: 'Search companies by name, offering or need',
      access: 'user',
      query: companySearchQuerySchema,
      response: createPageSchema(companySearchResultSchema),
    },
    ({ context, caller, query }) => searchCompanies(context, caller, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/tags',
      operationId: 'listTagSuggestions',
      summary: 'List the most used offerings and needs that contain a text, in one page',
      access: 'user',
      query: tagQuerySchema,
      response: createPageSchema(tagSuggestionSchema),
    },
    ({ context, query }) => listTagSuggestions(context, query),
  ),
];
