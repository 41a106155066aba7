import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/api/client';
import { getQueryKey } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { showSnackbar } from '@/store/snackbar';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, type ApiList } from './useApiQuery';
import { MEMBERSHIP_CHANGES, MEMBERSHIP_EXISTS_MESSAGE } from './useMemberships';

export type Invitation = Schemas['Invitation'];
export type InvitationPreview = Schemas['InvitationPreview'];

export function useInvitations(): ApiList<Invitation> {
  return useApiList('/invitations', { dependsOn: ['memberships'] });
}

export function useSendInvitation(): ApiMutation<Schemas['CreateInvitationRequest'], Invitation> {
  return useApiMutation({
    mutationFn: (body: Schemas['CreateInvitationRequest']) =>
      callApi('post', '/invitations', { body }),
    changes: ['memberships'],
    onSuccess: ({ email }) => showSnackbar(`Invitation sent to ${email}.`),
    errorMessages: { already_member: 'This person is already a member.' },
  });
}

/** Takes an invitation id. */
export function useRevokeInvitation(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (invitationId) =>
      callApi('delete', '/invitations/{invitationId}', { params: { path: { invitationId } } }),
    changes: ['memberships'],
  });
}

/** A read that uses POST, which keeps the token out of the logs of proxies. */
export function useInvitationPreview(token: string): UseQueryResult<InvitationPreview> {
  return useQuery({
    queryKey: getQueryKey('/invitations/preview', { token }),
    queryFn: () => callApi('post', '/invitations/preview', { body: { token } }),
  });
}

/** Takes the emailed token. */
export function useAcceptInvitation(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (token) => callApi('post', '/invitations/accept', { body: { token } }),
    changes: MEMBERSHIP_CHANGES,
    errorMessages: {
      invitation_invalid: 'This invitation no longer works. Ask for a new one.',
      invitation_email_mismatch: 'This invitation is for another email address.',
      membership_exists: MEMBERSHIP_EXISTS_MESSAGE,
    },
  });
}
