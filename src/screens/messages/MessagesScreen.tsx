import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { TabScreen } from '@/components/navigation/TabScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useConversations } from '@/hooks/useConversations';
import { useLayout } from '@/hooks/useLayout';
import { ConversationList } from './ConversationList';
import { MeetingsButton } from './MeetingsButton';
import { MessagesSplitView } from './MessagesSplitView';

export function MessagesScreen(): ReactNode {
  const { hasSidebar } = useLayout();
  const { items, query } = useConversations();
  // A failure keeps the split view: changing it would remount the list, which requests again.
  const isSplit = hasSidebar && (items.length > 0 || query.data === undefined);

  return (
    <TabScreen
      title="Messages"
      width={isSplit ? 'full' : 'content'}
      actions={!hasSidebar && <MeetingsButton />}
    >
      {isSplit ? (
        <MessagesSplitView>
          <EmptyState
            icon={MessagesSquare}
            title="Choose a conversation"
            message="Conversations belong to your company, so they stay when people move on."
          />
        </MessagesSplitView>
      ) : (
        <ConversationList />
      )}
    </TabScreen>
  );
}
