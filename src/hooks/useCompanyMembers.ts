import type { Schemas } from '@/api/types';
import { useApiList, type ApiList } from './useApiQuery';

export type CompanyMember = Schemas['CompanyMember'];

/** A company's people whose name or title matches `query`, decision makers first. */
export function useCompanyMembers(companyId: string, query = ''): ApiList<CompanyMember> {
  return useApiList('/companies/{companyId}/members', {
    params: { path: { companyId }, query: { query, limit: 100 } },
    dependsOn: ['blocks', 'companies', 'memberships'],
    isPersisted: query === '',
    keepsPreviousData: true,
  });
}
