import { enqueueUnreadCheck, messagePushJobType } from './alertQueue.ts';
import type { Context } from './context.ts';
import { enqueueJob } from './jobQueue.ts';

interface SentMessage {
  id: string;
  conversationId: string;
  senderUserId: string;
  senderCompanyId: string;
  recipientCompanyId: string;
}

/** Enqueues the push and the unread check of `message`. Call it in the sending transaction. */
export async function enqueueMessageAlerts(context: Context, message: SentMessage): Promise<void> {
  const { id: messageId, conversationId, recipientCompanyId: companyId } = message;
  if (context.pushSender) await enqueueJob(context, messagePushJobType, { messageId, companyId });
  // The key is per conversation, whose row the sender has locked already, so it adds no lock wait.
  await enqueueUnreadCheck(context, companyId, `unread_check:${conversationId}:${companyId}`);
}
