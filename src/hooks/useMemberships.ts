import { callApi } from '@/api/client';
import type { Resource, Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, type ApiList } from './useApiQuery';

export type Membership = Schemas['Membership'];

export const MEMBERSHIP_CHANGES: Resource[] = ['account', 'memberships', 'companies'];
export const MEMBERSHIP_EXISTS_MESSAGE =
  'You already belong to a company, or have asked to join one.';
export const LAST_ADMIN_MESSAGE = 'A company needs an admin. Make someone else an admin first.';

/** The members or the join requests of the admin's company that match `query`. */
export function useMemberships(status: 'active' | 'pending', query = ''): ApiList<Membership> {
  return useApiList('/memberships', {
    params: { query: { status, query, limit: 100 } },
    dependsOn: ['memberships'],
    keepsPreviousData: true,
  });
}

/** Takes a company id. */
export function useRequestToJoin(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (companyId) =>
      callApi('post', '/companies/{companyId}/join-requests', { params: { path: { companyId } } }),
    changes: ['account'],
    errorMessages: {
      membership_exists: MEMBERSHIP_EXISTS_MESSAGE,
      company_unavailable: 'This company doesn’t take join requests.',
    },
  });
}

/** Takes a membership id. */
export function useApproveJoinRequest(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (membershipId) =>
      callApi('post', '/memberships/{membershipId}/approve', {
        params: { path: { membershipId } },
      }),
    changes: MEMBERSHIP_CHANGES,
    errorMessages: { join_request_closed: 'This request was withdrawn or already rejected.' },
  });
}

export function useUpdateMembership(
  membershipId: string,
): ApiMutation<Schemas['UpdateMembershipRequest']> {
  return useApiMutation({
    mutationFn: (body) =>
      callApi('patch', '/memberships/{membershipId}', { params: { path: { membershipId } }, body }),
    changes: MEMBERSHIP_CHANGES,
    errorMessages: {
      last_admin: LAST_ADMIN_MESSAGE,
      membership_not_active: 'This person is no longer a member.',
    },
  });
}

/** Withdraws, rejects, leaves or removes. Takes a membership id. */
export function useEndMembership(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (membershipId) =>
      callApi('delete', '/memberships/{membershipId}', { params: { path: { membershipId } } }),
    changes: MEMBERSHIP_CHANGES,
    errorMessages: { last_admin: LAST_ADMIN_MESSAGE },
  });
}
