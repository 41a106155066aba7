// A thread or a lead can open before its own request has a response, or offline. These functions
// find what it shows in the lists from which the user opened it.
import type { InfiniteData } from '@tanstack/react-query';
import type { ApiResult } from './client';
import { getQueryKey, queryClient } from './queryClient';
import type { CompanySummary, Schemas } from './types';

const COMPANY_LIST_PATHS = [
  '/conversations',
  '/discovery',
  '/discovery/people',
  '/connections',
  '/meetings',
  '/leads',
];
const PROFILE_PATH = '/companies/{companyId}';

function listCachedItems<Item>(path: string): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<{ items: Item[] }>>({ queryKey: getQueryKey(path) })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? []);
}

function getCachedProfile(companyId: string): ApiResult<'get', typeof PROFILE_PATH> | undefined {
  return queryClient.getQueryData(getQueryKey(PROFILE_PATH, { path: { companyId } }));
}

export function findCachedCompany(companyId: string): CompanySummary | undefined {
  const items = COMPANY_LIST_PATHS.flatMap(listCachedItems<{ company: CompanySummary | null }>);
  return (
    items.find(({ company }) => company?.id === companyId)?.company ?? getCachedProfile(companyId)
  );
}

export function findCachedMemberName(companyId: string, userId: string): string | undefined {
  const users = [
    ...listCachedItems<Schemas['NearbyPerson']>('/discovery/people').map(({ user }) => user),
    ...(getCachedProfile(companyId)?.members ?? []),
  ];
  return users.find(({ id }) => id === userId)?.displayName;
}

export function findCachedLead(leadId: string): Schemas['Lead'] | undefined {
  return listCachedItems<Schemas['Lead']>('/leads').find(({ id }) => id === leadId);
}
