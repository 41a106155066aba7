import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  createInvitationRequestSchema,
  invitationParamsSchema,
  invitationPreviewSchema,
  invitationSchema,
  invitationTokenRequestSchema,
} from '../schemas/invitations.ts';
import { membershipSchema } from '../schemas/memberships.ts';
import { createPageSchema, timePageQuerySchema } from '../schemas/pagination.ts';
import { acceptInvitation, getInvitationByToken } from '../services/invitationAcceptance.ts';
import { createInvitation, listInvitations, revokeInvitation } from '../services/invitations.ts';

export const invitationRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/invitations',
      operationId: 'createInvitation',
      summary: 'Invite a colleague by email',
      access: 'admin',
      body: createInvitationRequestSchema,
      response: invitationSchema,
      status: 201,
      errors: { already_member: 409, rate_limited: 429 },
    },
    ({ context, caller, body }) => createInvitation(context, caller, body.email),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/invitations',
      operationId: 'listInvitations',
      summary: "List the open invitations of the caller's company",
      access: 'admin',
      query: timePageQuerySchema,
      response: createPageSchema(invitationSchema),
    },
    ({ context, caller, query }) => listInvitations(context, caller, query),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/invitations/{invitationId}',
      operationId: 'revokeInvitation',
      summary: 'Revoke an invitation',
      access: 'admin',
      params: invitationParamsSchema,
    },
    ({ context, caller, params }) => revokeInvitation(context, caller, params.invitationId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/invitations/preview',
      operationId: 'previewInvitation',
      summary: 'Get the invitation that an emailed token stands for, without using it',
      access: 'public',
      body: invitationTokenRequestSchema,
      response: invitationPreviewSchema,
      errors: { invitation_invalid: 404 },
    },
    ({ context, body }) => getInvitationByToken(context, body.token),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/invitations/accept',
      operationId: 'acceptInvitation',
      summary: 'Join the inviting company as a member',
      access: 'user',
      body: invitationTokenRequestSchema,
      response: membershipSchema,
      errors: { invitation_email_mismatch: 403, invitation_invalid: 404, membership_exists: 409 },
    },
    ({ context, caller, body }) => acceptInvitation(context, caller, body.token),
  ),
];
