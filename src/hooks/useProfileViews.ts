import { useEffect } from 'react';
import { callApi, type ApiResult } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApiList, type ApiList } from './useApiQuery';

/** Counts a view. A failure is not reported, because the viewer did not ask for this request. */
export function useRecordProfileView(companyId: string): void {
  useEffect(() => {
    callApi('post', '/companies/{companyId}/views', { params: { path: { companyId } } }).catch(
      () => undefined,
    );
  }, [companyId]);
}

export function useProfileViewers(
  days: Schemas['PeriodDays'],
): ApiList<Schemas['ProfileViewer'], ApiResult<'get', '/profile-viewers'>> {
  return useApiList('/profile-viewers', {
    params: { query: { days } },
    dependsOn: ['links', 'blocks'],
    keepsPreviousData: true,
    // The server reports no change for a view, so every visit refetches.
    staleTime: 0,
  });
}
