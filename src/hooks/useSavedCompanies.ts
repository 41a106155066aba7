import { callApi } from '@/api/client';
import { getQueryKey, queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const RECENT_COMPANY_COUNT = 100;

/**
 * Returns the id of the lead about `companyId`. Every caller shares one request for the most
 * recently saved companies, and requests its own company only if there are older ones.
 */
export function useSavedLeadId(companyId: string): string | undefined {
  const recentPage = useApiQuery('/saved-companies', {
    params: { query: { limit: RECENT_COMPANY_COUNT } },
    dependsOn: ['leads'],
    isPersisted: true,
  }).data;
  const recentLeadId = recentPage?.items.find((item) => item.companyId === companyId)?.leadId;

  const needsLookup = recentLeadId === undefined && Boolean(recentPage?.nextCursor);
  const lookupPage = useApiQuery('/saved-companies', {
    params: { query: { companyId } },
    dependsOn: ['leads'],
    enabled: needsLookup,
  }).data;
  return needsLookup ? lookupPage?.items[0]?.leadId : recentLeadId;
}

export function useCreateLead(): ApiMutation<Schemas['CreateLeadRequest'], Schemas['Lead']> {
  return useApiMutation({
    mutationFn: (body: Schemas['CreateLeadRequest']) => callApi('post', '/leads', { body }),
    changes: ['leads'],
    // The lead's page then opens without waiting for a response.
    onSuccess: (lead) =>
      queryClient.setQueryData(getQueryKey('/leads/{leadId}', { path: { leadId: lead.id } }), lead),
  });
}
