import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** Returns the id of the lead about `companyId`. Every caller shares one request. */
export function useSavedLeadId(companyId: string): string | undefined {
  const { data } = useApiQuery('/saved-companies', { dependsOn: ['leads'], isPersisted: true });
  return data?.items.find((savedCompany) => savedCompany.companyId === companyId)?.leadId;
}

export function useCreateLead(): ApiMutation<Schemas['CreateLeadRequest'], Schemas['Lead']> {
  return useApiMutation({
    mutationFn: (body: Schemas['CreateLeadRequest']) => callApi('post', '/leads', { body }),
    changes: ['leads'],
  });
}
