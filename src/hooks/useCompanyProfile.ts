import type { UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { useApiQuery } from './useApiQuery';

export type CompanyProfile = Schemas['CompanyProfile'];

export function useCompanyProfile(companyId: string): UseQueryResult<CompanyProfile> {
  return useApiQuery('/companies/{companyId}', {
    params: { path: { companyId } },
    dependsOn: ['account', 'blocks', 'companies', 'links', 'memberships'],
    isPersisted: true,
  });
}
