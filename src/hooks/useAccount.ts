import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import { getQueryKey, queryClient } from '@/api/queryClient';
import type { CompanySummary, Schemas } from '@/api/types';
import { prefetchApiQuery, useApiQuery, type QueryOptions } from './useApiQuery';

export type Account = Schemas['Account'];

export interface CurrentMember {
  user: Account['user'];
  membership: NonNullable<Account['membership']>;
  company: CompanySummary;
  isAdmin: boolean;
}

export const AccountContext = createContext<Account | null>(null);
export const MemberContext = createContext<CurrentMember | null>(null);

const ACCOUNT_OPTIONS: QueryOptions<'/me'> = {
  dependsOn: ['account', 'companies', 'memberships'],
  isPersisted: true,
};

export function useAccountQuery(): UseQueryResult<Account> {
  return useApiQuery('/me', ACCOUNT_OPTIONS);
}

export function prefetchAccount(): void {
  prefetchApiQuery('/me', ACCOUNT_OPTIONS);
}

export function getCachedAccount(): Account | undefined {
  return queryClient.getQueryData(getQueryKey('/me'));
}

/** Returns null unless `account` has an active membership. */
export function useCurrentMember({ user, membership }: Account): CurrentMember | null {
  return useMemo(() => {
    if (membership?.status !== 'active') return null;
    return { user, membership, company: membership.company, isAdmin: membership.role === 'admin' };
  }, [user, membership]);
}

/** The signed-in user, in any screen under `(authenticated)`. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside the (authenticated) routes');
  return account;
}

/** The active member and their company, in any screen under `(member)`. */
export function useMember(): CurrentMember {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember was called outside the (member) routes');
  return member;
}
