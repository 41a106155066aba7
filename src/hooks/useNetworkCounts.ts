import { use } from 'react';
import type { Schemas } from '@/api/types';
import { MemberContext } from './useAccount';
import { useApiQuery } from './useApiQuery';

/** Returns undefined while loading, and for a user who cannot act for a company. */
export function useNetworkCounts(): Schemas['NetworkCounts'] | undefined {
  return useApiQuery('/network-counts', {
    dependsOn: ['links', 'introductions'],
    isPersisted: true,
    enabled: use(MemberContext)?.company.status === 'active',
  }).data;
}
