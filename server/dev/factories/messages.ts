import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../src/db/client.ts';
import { conversationReads, messages } from '../../src/db/tables/messages.ts';
import { getConversationId } from '../../src/lib/conversationId.ts';
import type { Context } from '../../src/services/context.ts';
import { allocateSequence } from '../../src/services/conversationSequence.ts';
import type { TestMember } from './companies.ts';
import type { FactoryContext } from './context.ts';

/** Appends a message to the conversation of the two companies, without delivering it. */
export async function createMessage(
  context: Context,
  sender: TestMember,
  recipientCompanyId: string,
  values: Partial<typeof messages.$inferInsert> = {},
): Promise<typeof messages.$inferSelect> {
  const sentAt = context.clock.now();
  return getOnlyRow(
    await context.database
      .insert(messages)
      .values({
        conversationId: getConversationId(sender.companyId, recipientCompanyId),
        sequence: await allocateSequence(context, sender.companyId, recipientCompanyId, sentAt),
        clientId: randomUUID(),
        senderUserId: sender.userId,
        senderCompanyId: sender.companyId,
        text: 'Are you at the fair?',
        sentAt,
        ...values,
      })
      .returning(),
  );
}

export async function markMessageRead(
  context: FactoryContext,
  { userId }: TestMember,
  { conversationId, sequence }: typeof messages.$inferSelect,
): Promise<void> {
  await context.database
    .insert(conversationReads)
    .values({ userId, conversationId, lastReadSequence: sequence });
}
