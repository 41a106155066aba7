import { useCallback } from 'react';
import type { Schemas } from '@/api/types';
import { containsEveryWord } from '@/lib/searchText';
import { useApiList, type ApiList } from './useApiQuery';
import { useOfflineFilter } from './useOfflineFilter';

export type Connection = Schemas['Connection'];

const SHARED_CONNECTION_PAGE_SIZE = 50;

function useConnectionList(query: string): ApiList<Connection> {
  return useApiList('/connections', {
    params: { query: { query } },
    dependsOn: ['links'],
    isPersisted: query === '',
    keepsPreviousData: true,
  });
}

/** Offline, `query` searches the connections that are stored on the device. */
export function useConnections(query: string): ApiList<Connection> {
  const isMatch = useCallback(
    ({ company }: Connection) => containsEveryWord([company.name, company.city], query),
    [query],
  );
  return useOfflineFilter(useConnectionList(query), useConnectionList(''), isMatch);
}

/** The caller's connections that `companyId` is also linked with. */
export function useConnectionsSharedWith(companyId: string): ApiList<Connection> {
  return useApiList('/companies/{companyId}/shared-connections', {
    params: { path: { companyId }, query: { limit: SHARED_CONNECTION_PAGE_SIZE } },
    dependsOn: ['links'],
    isPersisted: true,
  });
}
