import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ThreadScreen } from '@/screens/messages/ThreadScreen';

export default function ThreadRoute(): ReactNode {
  const { conversationId, recipient } = useLocalSearchParams<{
    conversationId: string;
    recipient?: string;
  }>();
  return <ThreadScreen conversationId={conversationId} recipientUserId={recipient} />;
}
