import type { UseQueryResult } from '@tanstack/react-query';
import { findCachedCompany } from '@/api/cachedItems';
import type { CompanySummary, Schemas } from '@/api/types';
import { useMember } from './useAccount';
import { useApiList, useApiQuery, type ApiList } from './useApiQuery';

export function useConversations(): ApiList<Schemas['Conversation']> {
  return useApiList('/conversations', {
    dependsOn: ['conversations', 'blocks', 'companies'],
    isPersisted: true,
  });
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
  const otherCompanyId = conversationId.split('_').find((id) => id !== ownCompanyId) ?? '';
  const company = query.data?.company ?? findCachedCompany(otherCompanyId);
  return { id: conversationId, query, company };
}
