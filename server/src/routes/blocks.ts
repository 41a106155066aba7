import { defineRoute, type Route } from '../http/defineRoute.ts';
import { createPageSchema, timePageQuerySchema } from '../schemas/pagination.ts';
import { companyBlockSchema, userBlockParamsSchema, userBlockSchema } from '../schemas/safety.ts';
import { companyParamsSchema } from '../schemas/summaries.ts';
import { blockCompany, listCompanyBlocks, unblockCompany } from '../services/companyBlocks.ts';
import { blockUser, listUserBlocks, unblockUser } from '../services/userBlocks.ts';

export const blockRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/blocks',
      operationId: 'listCompanyBlocks',
      summary: 'List the blocked companies',
      access: 'admin',
      query: timePageQuerySchema,
      response: createPageSchema(companyBlockSchema),
    },
    ({ context, caller, query }) => listCompanyBlocks(context, caller, query),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/blocks/{companyId}',
      operationId: 'blockCompany',
      summary: 'Block a company',
      access: 'admin',
      params: companyParamsSchema,
      errors: { own_company: 409 },
    },
    ({ context, caller, params }) => blockCompany(context, caller, params.companyId),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/blocks/{companyId}',
      operationId: 'unblockCompany',
      summary: 'Unblock a company',
      access: 'admin',
      params: companyParamsSchema,
    },
    ({ context, caller, params }) => unblockCompany(context, caller, params.companyId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/user-blocks',
      operationId: 'listUserBlocks',
      summary: 'List the people whom the caller has blocked',
      access: 'user',
      query: timePageQuerySchema,
      response: createPageSchema(userBlockSchema),
    },
    ({ context, caller, query }) => listUserBlocks(context, caller, query),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/user-blocks/{userId}',
      operationId: 'blockUser',
      summary: 'Block a person',
      access: 'user',
      params: userBlockParamsSchema,
      errors: { own_account: 409 },
    },
    ({ context, caller, params }) => blockUser(context, caller, params.userId),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/user-blocks/{userId}',
      operationId: 'unblockUser',
      summary: 'Unblock a person',
      access: 'user',
      params: userBlockParamsSchema,
    },
    ({ context, caller, params }) => unblockUser(context, caller, params.userId),
  ),
];
