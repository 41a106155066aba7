import { defineRoute, type Route } from '../http/defineRoute.ts';
import { accountSchema } from '../schemas/accounts.ts';
import { getAccount } from '../services/accounts.ts';

export const accountRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me',
      operationId: 'getAccount',
      summary: 'Get the caller and their membership',
      access: 'user',
      response: accountSchema,
    },
    ({ context, caller }) => getAccount(context, caller.userId),
  ),
];
