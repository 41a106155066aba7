import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  companySchema,
  createCompanyRequestSchema,
  sameNameQuerySchema,
  updateCompanyRequestSchema,
} from '../schemas/companies.ts';
import { createPageSchema } from '../schemas/pagination.ts';
import { companyParamsSchema, companySummarySchema } from '../schemas/summaries.ts';
import { createCompany, listSameNameCompanies, updateCompany } from '../services/companies.ts';

export const companyRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/companies',
      operationId: 'createCompany',
      summary: 'Create a company with the caller as its admin',
      access: 'user',
      body: createCompanyRequestSchema,
      response: companySchema,
      status: 201,
      errors: { membership_exists: 409, id_taken: 409 },
    },
    ({ context, caller, body }) => createCompany(context, caller, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/companies/{companyId}',
      operationId: 'updateCompany',
      summary: "Edit the profile of the caller's company",
      access: 'admin',
      params: companyParamsSchema,
      body: updateCompanyRequestSchema,
      response: companySchema,
    },
    ({ context, caller, params, body }) => updateCompany(context, caller, params.companyId, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/same-name-companies',
      operationId: 'listSameNameCompanies',
      summary: 'List the companies of a country that already have a name',
      access: 'user',
      query: sameNameQuerySchema,
      response: createPageSchema(companySummarySchema),
    },
    ({ context, query }) => listSameNameCompanies(context, query),
  ),
];
