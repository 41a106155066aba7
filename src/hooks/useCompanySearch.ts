import type { Schemas } from '@/api/types';
import { useApiList, type ApiList } from './useApiQuery';

export interface CompanySearch {
  query: string;
  scope?: Schemas['SearchScope'];
  industry?: Schemas['Industry'];
  country?: string;
}

export function hasSearchCriteria({ query, industry, country }: CompanySearch): boolean {
  return Boolean(query.trim() || industry || country);
}

/** Sends no request until `search` has a text or a filter. */
export function useCompanySearch(search: CompanySearch): ApiList<Schemas['CompanySearchResult']> {
  const isEnabled = hasSearchCriteria(search);
  return useApiList('/companies', {
    params: { query: search },
    dependsOn: ['companies', 'blocks'],
    keepsPreviousData: isEnabled,
    enabled: isEnabled,
  });
}
