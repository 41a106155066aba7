import type { UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { useApiQuery } from './useApiQuery';

/** The operator's web address, terms, privacy policy and support address. It needs no session. */
export function useSupportLinks(): UseQueryResult<Schemas['SupportLinks']> {
  return useApiQuery('/support-links', { dependsOn: [], isPersisted: true });
}
