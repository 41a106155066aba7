import { defineRoute, type Route } from '../http/defineRoute.ts';
import { clearSessionCookie } from '../http/sessionCookie.ts';
import {
  accountSchema,
  changeEmailRequestSchema,
  deleteAccountRequestSchema,
  deletionPreviewSchema,
  supportLinksSchema,
  updateProfileRequestSchema,
} from '../schemas/accounts.ts';
import { deleteAccount, previewDeletion } from '../services/accountDeletion.ts';
import { getAccount, updateProfile } from '../services/accounts.ts';
import { changeEmail } from '../services/emailChange.ts';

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
  defineRoute(
    {
      method: 'patch',
      path: '/me',
      operationId: 'updateProfile',
      summary: "Change the caller's name or title",
      access: 'user',
      body: updateProfileRequestSchema,
      response: accountSchema,
    },
    ({ context, caller, body }) => updateProfile(context, caller, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/email',
      operationId: 'changeEmail',
      summary: "Replace the caller's unverified email address and send a verification link to it",
      access: 'user',
      body: changeEmailRequestSchema,
      errors: { incorrect_password: 403, email_taken: 409, email_verified: 409, rate_limited: 429 },
    },
    ({ context, caller, body }) => changeEmail(context, caller, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/deletion-preview',
      operationId: 'previewAccountDeletion',
      summary: "Tell what deleting the caller's account would do to their company",
      access: 'user',
      response: deletionPreviewSchema,
    },
    ({ context, caller }) => previewDeletion(context, caller),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me',
      operationId: 'deleteAccount',
      summary: "Delete the caller's account",
      access: 'user',
      body: deleteAccountRequestSchema,
      errors: { incorrect_password: 403, successor_required: 409, rate_limited: 429 },
    },
    async ({ context, caller, body, response }) => {
      await deleteAccount(context, caller, body);
      clearSessionCookie(context.config, response);
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/support-links',
      operationId: 'getSupportLinks',
      summary: "Get the operator's web app, terms, privacy policy and support address",
      access: 'public',
      response: supportLinksSchema,
    },
    ({ context }) => {
      const { webUrl, termsUrl, privacyUrl, supportEmail } = context.config;
      return Promise.resolve({ webUrl, termsUrl, privacyUrl, supportEmail });
    },
  ),
];
