import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  companyMemberSchema,
  companyMembersQuerySchema,
  membershipParamsSchema,
  membershipSchema,
  membershipsQuerySchema,
  updateMembershipRequestSchema,
} from '../schemas/memberships.ts';
import { createPageSchema } from '../schemas/pagination.ts';
import { companyParamsSchema } from '../schemas/summaries.ts';
import { listCompanyMembers } from '../services/companyMembers.ts';
import { approveJoinRequest, requestToJoin } from '../services/joinRequests.ts';
import { endMembership } from '../services/membershipEnd.ts';
import { listMemberships, updateMembership } from '../services/memberships.ts';

export const membershipRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/companies/{companyId}/members',
      operationId: 'listCompanyMembers',
      summary: "List or search a company's people, decision makers first",
      access: 'member',
      params: companyParamsSchema,
      query: companyMembersQuerySchema,
      response: createPageSchema(companyMemberSchema),
    },
    ({ context, caller, params, query }) =>
      listCompanyMembers(context, caller, params.companyId, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/companies/{companyId}/join-requests',
      operationId: 'requestToJoin',
      summary: 'Ask to join a company',
      access: 'user',
      params: companyParamsSchema,
      response: membershipSchema,
      status: 201,
      errors: { membership_exists: 409, company_unavailable: 409, rate_limited: 429 },
    },
    ({ context, caller, params }) => requestToJoin(context, caller, params.companyId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/memberships',
      operationId: 'listMemberships',
      summary: "List the members or the join requests of the caller's company",
      access: 'admin',
      query: membershipsQuerySchema,
      response: createPageSchema(membershipSchema),
    },
    ({ context, caller, query }) => listMemberships(context, caller, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/memberships/{membershipId}/approve',
      operationId: 'approveJoinRequest',
      summary: 'Approve a join request',
      access: 'admin',
      params: membershipParamsSchema,
      response: membershipSchema,
      errors: { join_request_closed: 409 },
    },
    ({ context, caller, params }) => approveJoinRequest(context, caller, params.membershipId),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/memberships/{membershipId}',
      operationId: 'updateMembership',
      summary: "Change a member's role or decision-maker flag",
      access: 'admin',
      params: membershipParamsSchema,
      body: updateMembershipRequestSchema,
      response: membershipSchema,
      errors: { last_admin: 409, membership_not_active: 409 },
    },
    ({ context, caller, params, body }) =>
      updateMembership(context, caller, params.membershipId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/memberships/{membershipId}',
      operationId: 'endMembership',
      summary: 'Withdraw or leave, or, as an admin, reject a join request or remove a member',
      access: 'user',
      params: membershipParamsSchema,
      errors: { admin_required: 403, last_admin: 409 },
    },
    ({ context, caller, params }) => endMembership(context, caller, params.membershipId),
  ),
];
