import type { UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import { endSession } from '@/store/sessionLifecycle';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { INCORRECT_PASSWORD_MESSAGE } from './usePasswords';

export function useUpdateProfile(): ApiMutation<Schemas['UpdateProfileRequest']> {
  return useApiMutation({
    mutationFn: (body) => callApi('patch', '/me', { body }),
    changes: ['account', 'companies', 'memberships'],
  });
}

export function useDeletionPreview(): UseQueryResult<Schemas['DeletionPreview']> {
  return useApiQuery('/me/deletion-preview', {
    dependsOn: ['account', 'memberships'],
    staleTime: 0,
  });
}

export function useDeleteAccount(): ApiMutation<Schemas['DeleteAccountRequest']> {
  return useApiMutation({
    async mutationFn(body) {
      await callApi('delete', '/me', { body });
      await endSession();
    },
    changes: ['memberships'],
    errorMessages: {
      incorrect_password: INCORRECT_PASSWORD_MESSAGE,
      successor_required: 'You’re now the last admin. Choose who takes over.',
    },
  });
}
