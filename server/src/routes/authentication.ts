import { defineRoute, type Route } from '../http/defineRoute.ts';
import { clearSessionCookie, readSessionCookie, setSessionCookie } from '../http/sessionCookie.ts';
import {
  sessionSchema,
  signInRequestSchema,
  signUpRequestSchema,
  verifyEmailRequestSchema,
} from '../schemas/accounts.ts';
import { restoreSession, signIn, signOut, signUp } from '../services/authentication.ts';
import { resendVerificationEmail, verifyEmail } from '../services/emailVerification.ts';

export const authenticationRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/signup',
      operationId: 'signUp',
      summary: 'Create an account and a session',
      access: 'public',
      body: signUpRequestSchema,
      response: sessionSchema,
      status: 201,
      errors: { email_taken: 409, rate_limited: 429 },
    },
    async ({ context, body, request, response }) => {
      const session = await signUp(context, body, request.ip ?? '');
      setSessionCookie(context.config, response, session.token);
      return session;
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/login',
      operationId: 'signIn',
      summary: 'Create a session',
      access: 'public',
      body: signInRequestSchema,
      response: sessionSchema,
      errors: { invalid_credentials: 401, account_suspended: 403, rate_limited: 429 },
    },
    async ({ context, body, request, response }) => {
      const session = await signIn(context, body, request.ip ?? '');
      setSessionCookie(context.config, response, session.token);
      return session;
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/session',
      operationId: 'restoreSession',
      summary: 'Restore the session of the web app from its cookie',
      access: 'public',
      response: sessionSchema,
      errors: { unauthenticated: 401 },
    },
    ({ context, request }) =>
      restoreSession(context, readSessionCookie(context.config, request) ?? ''),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/logout',
      operationId: 'signOut',
      summary: 'Revoke the session',
      access: 'user',
    },
    async ({ context, caller, response }) => {
      await signOut(context, caller);
      clearSessionCookie(context.config, response);
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifyEmail',
      summary: "Verify the caller's email address with the token that was sent to it",
      access: 'user',
      body: verifyEmailRequestSchema,
      errors: { invalid_token: 410 },
    },
    ({ context, caller, body }) => verifyEmail(context, caller, body.token),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/verify/resend',
      operationId: 'resendVerificationEmail',
      summary: 'Send another verification email',
      access: 'user',
      status: 202,
      errors: { rate_limited: 429 },
    },
    ({ context, caller }) => resendVerificationEmail(context, caller),
  ),
];
