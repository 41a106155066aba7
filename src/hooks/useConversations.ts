import type { InfiniteData, UseQueryResult } from '@tanstack/react-query';
import { getQueryKey, queryClient } from '@/api/queryClient';
import type { CompanySummary, Schemas } from '@/api/types';
import { useMember } from './useAccount';
import { useApiList, useApiQuery, type ApiList } from './useApiQuery';

export function useConversations(): ApiList<Schemas['Conversation']> {
  return useApiList('/conversations', {
    dependsOn: ['conversations', 'blocks', 'companies'],
    isPersisted: true,
  });
}

/** Returns the other company as the conversation list or its profile last loaded it. */
function findCachedCompany(
  conversationId: string,
  ownCompanyId: string,
): CompanySummary | undefined {
  const companyId = conversationId.split('_').find((id) => id !== ownCompanyId);
  const list = queryClient.getQueryData<InfiniteData<{ items: Schemas['Conversation'][] }>>(
    getQueryKey('/conversations'),
  );
  return (
    list?.pages.flatMap(({ items }) => items).find(({ id }) => id === conversationId)?.company ??
    queryClient.getQueryData<CompanySummary>(
      getQueryKey('/companies/{companyId}', { path: { companyId } }),
    )
  );
}

export interface ConversationState {
  id: string;
  query: UseQueryResult<Schemas['ConversationDetail']>;
  /** Undefined while loading, and offline for a company that the device has not stored. */
  company: CompanySummary | undefined;
}

export function useConversation(conversationId: string): ConversationState {
  const ownCompanyId = useMember().company.id;
  const query = useApiQuery('/conversations/{conversationId}', {
    params: { path: { conversationId } },
    dependsOn: ['blocks', 'companies', 'memberships'],
    isPersisted: true,
  });
  const company = query.data?.company ?? findCachedCompany(conversationId, ownCompanyId);
  return { id: conversationId, query, company };
}
