import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  changePasswordRequestSchema,
  confirmPasswordResetRequestSchema,
  passwordResetRequestSchema,
} from '../schemas/accounts.ts';
import { confirmPasswordReset, requestPasswordReset } from '../services/passwordReset.ts';
import { changePassword } from '../services/passwords.ts';

export const passwordRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/reset',
      operationId: 'requestPasswordReset',
      summary: 'Send a reset link, if the email belongs to an account',
      access: 'public',
      body: passwordResetRequestSchema,
      status: 202,
    },
    ({ context, body }) => requestPasswordReset(context, body.email),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/reset/confirm',
      operationId: 'confirmPasswordReset',
      summary: 'Set a new password with a reset token and revoke every session',
      access: 'public',
      body: confirmPasswordResetRequestSchema,
      errors: { invalid_token: 410 },
    },
    ({ context, body, request }) => confirmPasswordReset(context, body, request.ip ?? ''),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/password',
      operationId: 'changePassword',
      summary: "Change the caller's password and revoke their other sessions",
      access: 'user',
      body: changePasswordRequestSchema,
      errors: { incorrect_password: 403, rate_limited: 429 },
    },
    ({ context, caller, body }) => changePassword(context, caller, body),
  ),
];
