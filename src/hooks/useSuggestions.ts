import type { UseQueryResult } from '@tanstack/react-query';
import { callApi, type ApiResult } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, useApiQuery, type ApiList } from './useApiQuery';

export function useSuggestions(
  filter: Schemas['SuggestionFilter'],
): ApiList<Schemas['Suggestion'], ApiResult<'get', '/suggestions'>> {
  return useApiList('/suggestions', {
    params: { query: { filter } },
    dependsOn: ['companies', 'links', 'blocks'],
    isPersisted: filter === 'all',
  });
}

export function useDismissSuggestion(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (companyId: string) =>
      callApi('put', '/suggestion-dismissals/{companyId}', { params: { path: { companyId } } }),
    changes: ['companies'],
  });
}

export function useRestoreSuggestion(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (companyId: string) =>
      callApi('delete', '/suggestion-dismissals/{companyId}', { params: { path: { companyId } } }),
    changes: ['companies'],
  });
}

export function useSharedConnections(): ApiList<Schemas['SharedConnectionCandidate']> {
  return useApiList('/shared-connections', { dependsOn: ['companies', 'links', 'blocks'] });
}

export function useNextSteps(): UseQueryResult<Schemas['NextSteps']> {
  return useApiQuery('/next-steps', {
    dependsOn: ['companies', 'links', 'articles'],
    isPersisted: true,
  });
}
