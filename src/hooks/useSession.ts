import { callApi } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { endSession, startSession } from '@/store/sessionLifecycle';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useSignIn(): ApiMutation<Schemas['SignInRequest']> {
  return useApiMutation({
    mutationFn: async (body) => startSession(await callApi('post', '/auth/login', { body })),
    changes: [],
    errorMessages: {
      invalid_credentials: 'The email or password is wrong.',
      account_suspended: 'This account is suspended. Contact support.',
    },
  });
}

export function useSignUp(): ApiMutation<Schemas['SignUpRequest']> {
  return useApiMutation({
    mutationFn: async (body) => startSession(await callApi('post', '/auth/signup', { body })),
    changes: [],
    errorMessages: { email_taken: 'This email already has an account. Sign in instead.' },
  });
}

/** Needs the server, which revokes the token and deletes the push token and the position. */
export function useSignOut(): ApiMutation {
  return useApiMutation({
    async mutationFn() {
      await callApi('post', '/auth/logout').catch((error: unknown) => {
        if (!hasErrorCode(error, 'unauthenticated')) throw error;
      });
      await endSession();
    },
    changes: [],
  });
}
