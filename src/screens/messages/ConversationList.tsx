import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useScreenMetrics } from '@/components/ui/ScreenContext';
import { SPACING } from '@/constants/theme';
import { useConversation, useConversations } from '@/hooks/useConversations';
import { useSendQueueStore } from '@/store/sendQueue';
import { ConversationRow, ConversationSkeletons } from './ConversationRow';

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

export function ConversationList({ openConversationId }: ConversationListProps): ReactNode {
  const conversations = useConversations();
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
