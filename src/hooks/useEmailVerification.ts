import { callApi } from '@/api/client';
import { showSnackbar } from '@/store/snackbar';
import { useAccount } from './useAccount';
import { useApiMutation, type ApiMutation } from './useApiMutation';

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
