import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callApi } from '@/api/client';
import { getQueryKey, queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import type { DevicePosition } from '@/platform/location';
import { positionQueryOptions } from '@/store/position';
import type { RadiusKm } from '@/store/presence';
import type { ApiList } from './useApiQuery';

const REFRESH_INTERVAL_MS = 30_000;
const COORDINATE_DECIMAL_COUNT = 5;

type NearbyPath = '/discovery' | '/discovery/people';
export type NearbyItem = Schemas['NearbyCompany'] | Schemas['NearbyPerson'];

export interface NearbyPage {
  items: NearbyItem[];
  nextCursor: string | null;
  origin: DevicePosition;
  /** Only the company list has the two counts. */
  companyCount?: number;
  personCount?: number;
}

/** Later pages keep the first page's origin, since their cursor is a distance from it. */
type PageParam = { cursor: string; origin: DevicePosition } | null;

interface NearbySearch {
  radiusKm: RadiusKm;
  /** Used when a refresh gets no newer position. The list waits while it is undefined. */
  lastPosition: DevicePosition | undefined;
  isEnabled: boolean;
}

export function usePosition(isEnabled: boolean): UseQueryResult<DevicePosition> {
  return useQuery({ ...positionQueryOptions, enabled: isEnabled });
}

async function fetchOrigin(lastPosition: DevicePosition | undefined): Promise<DevicePosition> {
  try {
    return await queryClient.fetchQuery(positionQueryOptions);
  } catch (error) {
    if (lastPosition) return lastPosition;
    throw error;
  }
}

async function fetchNearbyPage(
  path: NearbyPath,
  search: NearbySearch,
  pageParam: PageParam,
): Promise<NearbyPage> {
  const origin = pageParam?.origin ?? (await fetchOrigin(search.lastPosition));
  const coordinates = [origin.lat, origin.lng].map((degrees) =>
    degrees.toFixed(COORDINATE_DECIMAL_COUNT),
  );
  const page = await callApi('get', path, {
    params: {
      query: { radius: search.radiusKm, cursor: pageParam?.cursor },
      header: { 'geo-position': coordinates.join(';') },
    },
  });
  return { ...page, origin };
}

/** The position is not part of the query key, so the list stays on screen when the user moves. */
export function useNearbyList(
  path: NearbyPath,
  search: NearbySearch,
): ApiList<NearbyItem, NearbyPage> {
  const query = useInfiniteQuery({
    queryKey: getQueryKey(path, { radiusKm: search.radiusKm }),
    queryFn: ({ pageParam }) => fetchNearbyPage(path, search, pageParam),
    initialPageParam: null as PageParam,
    getNextPageParam: ({ nextCursor, origin }) =>
      nextCursor === null ? null : { cursor: nextCursor, origin },
    enabled: search.isEnabled && search.lastPosition !== undefined,
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { dependsOn: ['blocks', 'companies'] },
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { items, query };
}
