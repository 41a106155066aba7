import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useScreenMetrics } from '@/components/ui/ScreenContext';
import { SPACING } from '@/constants/theme';
import { useConversation, useConversations } from '@/hooks/useConversations';
import { prefetchThread } from '@/hooks/useThread';
import { useSendQueueStore } from '@/store/sendQueue';
import { ConversationRow, ConversationSkeletons } from './ConversationRow';

const MAX_PREFETCHED_THREAD_COUNT = 5;

interface ConversationListProps {
  /** The thread that is open beside the list. */
  openConversationId?: string;
}

function QueuedConversationRow(props: {
  id: string;
  openConversationId: string | undefined;
}): ReactNode {
  const { company } = useConversation(props.id);
  return <ConversationRow {...props} company={company} />;
}

/** Makes the most recent unread threads readable if the connection drops. */
function usePrefetchedUnreadThreads(conversations: Schemas['Conversation'][]): void {
  useEffect(() => {
    conversations
      .filter(({ unreadCount }) => unreadCount > 0)
      .slice(0, MAX_PREFETCHED_THREAD_COUNT)
      .forEach(({ id }) => prefetchThread(id));
  }, [conversations]);
}

export function ConversationList({ openConversationId }: ConversationListProps): ReactNode {
  const conversations = useConversations();
  usePrefetchedUnreadThreads(conversations.items);
  const { gutter } = useScreenMetrics();
  const queueEntries = useSendQueueStore((state) => state.entries);
  const unlistedIds = [
    ...new Set(queueEntries.map(({ request }) => request.conversationId)),
  ].filter((conversationId) => !conversations.items.some(({ id }) => id === conversationId));

  return (
    <PagedList
      list={conversations}
      keyExtractor={({ id }) => id}
      renderItem={(conversation) => (
        <ConversationRow {...conversation} openConversationId={openConversationId} />
      )}
      skeleton={<ConversationSkeletons />}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <>
          {unlistedIds.map((id) => (
            <QueuedConversationRow key={id} id={id} openConversationId={openConversationId} />
          ))}
        </>
      }
      contentContainerStyle={{
        paddingHorizontal: gutter - SPACING.sm,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.xxl,
      }}
      emptyState={
        unlistedIds.length === 0 && (
          <EmptyState
            icon={MessageSquare}
            title="No conversations yet"
            message="You can message any company from its profile."
            action={{ label: 'Find companies', href: '/search' }}
          />
        )
      }
    />
  );
}
