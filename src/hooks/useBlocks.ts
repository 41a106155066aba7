import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import { showSnackbar } from '@/store/snackbar';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, type ApiList } from './useApiQuery';

export type BlockableCompany = Pick<Schemas['CompanySummary'], 'id' | 'name'>;
export type BlockableUser = Pick<Schemas['UserSummary'], 'id' | 'displayName'>;

type BlockAction = 'block' | 'unblock';

const METHODS = { block: 'put', unblock: 'delete' } as const;

export function useBlockedCompanies(): ApiList<Schemas['CompanyBlock']> {
  return useApiList('/blocks', { dependsOn: ['blocks'] });
}

export function useBlockedUsers(): ApiList<Schemas['UserBlock']> {
  return useApiList('/user-blocks', { dependsOn: ['blocks'] });
}

export function useCompanyBlockAction(action: BlockAction): ApiMutation<BlockableCompany> {
  return useApiMutation({
    mutationFn: ({ id }: BlockableCompany) =>
      callApi(METHODS[action], '/blocks/{companyId}', { params: { path: { companyId: id } } }),
    changes: ['blocks', 'links'],
    onSuccess: (_result, { name }) => showSnackbar(`${name} is ${action}ed.`),
  });
}

export function useUserBlockAction(action: BlockAction): ApiMutation<BlockableUser> {
  return useApiMutation({
    mutationFn: ({ id }: BlockableUser) =>
      callApi(METHODS[action], '/user-blocks/{userId}', { params: { path: { userId: id } } }),
    changes: ['blocks'],
    onSuccess: (_result, { displayName }) => showSnackbar(`${displayName} is ${action}ed.`),
  });
}
