import { useApiQuery } from './useApiQuery';

/** The number of conversations that have an unread message. */
export function useUnreadMessageCount(): number {
  const { data } = useApiQuery('/conversations/unread-count', {
    dependsOn: ['conversations', 'blocks'],
    isPersisted: true,
  });
  return data?.unreadConversationCount ?? 0;
}
