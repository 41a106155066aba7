import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import { showSnackbar } from '@/store/snackbar';
import { useAccount } from './useAccount';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { INCORRECT_PASSWORD_MESSAGE } from './usePasswords';

export function useVerifyEmail(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (token) => callApi('post', '/auth/verify', { body: { token } }),
    changes: ['account', 'companies'],
  });
}

export function useResendVerificationEmail(): ApiMutation {
  const { email } = useAccount().user;
  return useApiMutation({
    mutationFn: () => callApi('post', '/auth/verify/resend'),
    onSuccess: () => showSnackbar(`We’ve sent a new link to ${email}.`),
    changes: [],
  });
}

export function useChangeEmail(): ApiMutation<Schemas['ChangeEmailRequest']> {
  return useApiMutation({
    mutationFn: (body: Schemas['ChangeEmailRequest']) => callApi('put', '/me/email', { body }),
    onSuccess: (_result, { email }) => showSnackbar(`We’ve sent a new link to ${email.trim()}.`),
    changes: ['account'],
    errorMessages: {
      email_taken: 'This email already has an account.',
      email_verified: 'Your address is verified now, so it can’t be changed.',
      incorrect_password: INCORRECT_PASSWORD_MESSAGE,
    },
  });
}
