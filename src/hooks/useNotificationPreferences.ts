import type { UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export function useNotificationPreferences(
  enabled = true,
): UseQueryResult<Schemas['NotificationPreferences']> {
  return useApiQuery('/notification-preferences', {
    dependsOn: ['notifications'],
    isPersisted: true,
    enabled,
  });
}

export function useUpdateNotificationPreference(): ApiMutation<Schemas['NotificationPreference']> {
  return useApiMutation({
    mutationFn: ({ isEnabled, ...path }) =>
      callApi('put', '/notification-preferences/{category}/{channel}', {
        params: { path },
        body: { isEnabled },
      }),
    changes: ['notifications'],
  });
}

/** Takes the token of a notification email, and needs no session. */
export function useUnsubscribe(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (token) => callApi('post', '/unsubscribe', { params: { query: { token } } }),
    changes: ['notifications'],
    errorMessages: { invalid_token: 'This link has expired. Turn email off in Settings instead.' },
  });
}
