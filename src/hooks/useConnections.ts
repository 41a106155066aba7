import type { Schemas } from '@/api/types';
import { useApiList, type ApiList } from './useApiQuery';

export type Connection = Schemas['Connection'];

const SHARED_CONNECTION_PAGE_SIZE = 50;

export function useConnections(query: string): ApiList<Connection> {
  return useApiList('/connections', {
    params: { query: { query } },
    dependsOn: ['links'],
    isPersisted: query === '',
    keepsPreviousData: true,
  });
}

/** The caller's connections that `companyId` is also linked with. */
export function useConnectionsSharedWith(companyId: string): ApiList<Connection> {
  return useApiList('/companies/{companyId}/shared-connections', {
    params: { path: { companyId }, query: { limit: SHARED_CONNECTION_PAGE_SIZE } },
    dependsOn: ['links'],
    isPersisted: true,
  });
}
