import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useSessionStore } from '@/store/session';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export const INCORRECT_PASSWORD_MESSAGE = 'This password is wrong.';

export function useRequestPasswordReset(): ApiMutation<Schemas['PasswordResetRequest']> {
  return useApiMutation({
    mutationFn: (body) => callApi('post', '/auth/reset', { body }),
    changes: [],
  });
}

export function useConfirmPasswordReset(): ApiMutation<Schemas['ConfirmPasswordResetRequest']> {
  return useApiMutation({
    async mutationFn(body) {
      await callApi('post', '/auth/reset/confirm', { body });
      // The reset has revoked this device's session if it is the same account's. A 401 ends it here.
      if (useSessionStore.getState().userId) await callApi('get', '/me').catch(() => undefined);
    },
    changes: [],
  });
}

export function useChangePassword(): ApiMutation<Schemas['ChangePasswordRequest']> {
  return useApiMutation({
    mutationFn: (body) => callApi('put', '/me/password', { body }),
    changes: [],
    errorMessages: { incorrect_password: INCORRECT_PASSWORD_MESSAGE },
  });
}
