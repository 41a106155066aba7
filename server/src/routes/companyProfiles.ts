import { defineRoute, type Route } from '../http/defineRoute.ts';
import { companyProfileSchema } from '../schemas/companyProfiles.ts';
import { companyParamsSchema } from '../schemas/summaries.ts';
import { getCompanyProfile } from '../services/companyProfiles.ts';

export const companyProfileRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/companies/{companyId}',
      operationId: 'getCompanyProfile',
      summary: "Get a company with its members, link state and match with the caller's company",
      access: 'member',
      params: companyParamsSchema,
      response: companyProfileSchema,
    },
    ({ context, caller, params }) => getCompanyProfile(context, caller, params.companyId),
  ),
];
