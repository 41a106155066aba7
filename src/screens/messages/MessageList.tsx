import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useScreenMetrics } from '@/components/ui/ScreenContext';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import type { ConversationState } from '@/hooks/useConversations';
import type { ThreadState } from '@/hooks/useThread';
import { useSendQueueStore } from '@/store/sendQueue';
import { MessageRow } from './MessageRow';
import { buildThreadRows, type ThreadRow } from './threadRows';

const AUDIENCE_NOTE = 'Everyone at both companies can read this conversation.';
const SKELETON_WIDTHS = ['60%', '45%', '70%', '35%'] as const;
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

function BubbleSkeletons(): ReactNode {
  return (
    <Skeleton>
      {SKELETON_WIDTHS.map((width, index) => (
        <Row key={width} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <SkeletonBlock width={width} height={56} borderRadius={RADII.card} />
        </Row>
      ))}
    </Skeleton>
  );
}

function EmptyThread({ query }: Pick<ThreadState, 'query'>): ReactNode {
  if (query.data === undefined && hasErrorCode(query.error, 'offline')) {
    return (
      <EmptyState
        icon={WifiOff}
        title="You can write offline"
        message="Once you’re connected, your message goes out and earlier ones appear."
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<BubbleSkeletons />}>
      {() => (
        <EmptyState icon={MessageSquare} title="Start the conversation" message={AUDIENCE_NOTE} />
      )}
    </QueryView>
  );
}

function HistoryStart({ thread }: { thread: ThreadState }): ReactNode {
  const { query, hasEarlierMessages, earlierMessages } = thread;
  if (hasEarlierMessages) {
    return (
      <Button
        label="Load earlier messages"
        variant="ghost"
        isLoading={earlierMessages.isPending}
        onPress={() => earlierMessages.run()}
      />
    );
  }
  return (
    <Text variant="caption" color="mutedText" isCentered style={styles.note}>
      {query.data ? AUDIENCE_NOTE : 'Earlier messages appear once you’re connected.'}
    </Text>
  );
}

interface MessageListProps {
  conversation: ConversationState;
  thread: ThreadState;
  canSend: boolean;
}

export function MessageList({ conversation, thread, canSend }: MessageListProps): ReactNode {
  const member = useMember();
  const { gutter } = useScreenMetrics();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const queueEntries = useSendQueueStore((state) => state.entries);
  const { query, hasEarlierMessages, earlierMessages } = thread;

  const rows = useMemo(() => {
    const ownEntries = queueEntries.filter(
      ({ request }) => request.conversationId === conversation.id,
    );
    return buildThreadRows(query.data ?? [], ownEntries, member);
  }, [query.data, queueEntries, conversation.id, member]);

  // The list follows new messages only near its end, but the user's own always come into view.
  const lastQueuedAt = rows.at(-1)?.queueEntry?.queuedAt;
  useEffect(() => {
    if (lastQueuedAt) listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedAt]);

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.placeholder, { paddingHorizontal: gutter }]}>
        <EmptyThread query={query} />
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ message }) => (message.meetingAt ? 'meeting' : 'text')}
      renderItem={({ item: { key, ...row } }) => <MessageRow {...row} canSend={canSend} />}
      ListHeaderComponent={<HistoryStart thread={thread} />}
      onStartReached={() =>
        hasEarlierMessages && !earlierMessages.isPending && earlierMessages.run()
      }
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: SPACING.md }}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
  note: { paddingTop: SPACING.lg },
});
