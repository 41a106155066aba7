import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isRefusal } from '@/api/errors';
import { ErrorState } from '@/components/ui/EmptyState';
import { KeyboardAvoidingArea } from '@/components/ui/keyboard';
import { Notice } from '@/components/ui/Notice';
import { useScreenMetrics } from '@/components/ui/ScreenContext';
import { SPACING } from '@/constants/theme';
import type { ConversationState } from '@/hooks/useConversations';
import { createStyles } from '@/hooks/useTheme';
import { useThread } from '@/hooks/useThread';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

interface ThreadProps {
  conversation: ConversationState;
  initialRecipientUserId: string | undefined;
}

/** The messages and the composer. The composer works before the history has loaded, and offline. */
export function Thread({ conversation, initialRecipientUserId }: ThreadProps): ReactNode {
  const styles = useStyles();
  const { gutter, bottomInset } = useScreenMetrics();
  const thread = useThread(conversation.id);
  const { error, refetch } = thread.query;
  const canSend = conversation.query.data?.canSend ?? true;

  if (isRefusal(error)) return <ErrorState error={error} onRetry={refetch} />;
  return (
    // The inset is a margin, so the keyboard covers it and the composer sits directly above the keys.
    <KeyboardAvoidingArea style={{ flex: 1, marginBottom: bottomInset }}>
      <MessageList conversation={conversation} thread={thread} canSend={canSend} />
      <View style={[styles.footer, { paddingHorizontal: gutter }]}>
        {canSend ? (
          <Composer conversation={conversation} initialRecipientUserId={initialRecipientUserId} />
        ) : (
          <Notice
            tone="neutral"
            icon={Lock}
            message={
              conversation.company?.status === 'archived'
                ? 'This company has left Firmkin. You can still read the conversation.'
                : 'This company can’t be messaged. You can still read the conversation.'
            }
          />
        )}
      </View>
    </KeyboardAvoidingArea>
  );
}

const useStyles = createStyles((colors) => ({
  footer: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
}));
