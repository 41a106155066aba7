import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';
import { getOnlyRow } from '../db/client.ts';
import { connections } from '../db/tables/links.ts';
import { conversations } from '../db/tables/messages.ts';
import { getConversationId } from '../lib/conversationId.ts';
import { ApiError } from '../lib/errors.ts';
import { addMilliseconds, DAY_MS } from '../lib/time.ts';
import { lockCompanies } from './companyLocks.ts';
import type { Context } from './context.ts';

const MAX_NEW_CONVERSATION_COUNT = 20;

async function assertBelowConversationLimit(
  context: Context,
  ownCompanyId: string,
  conversationId: string,
): Promise<void> {
  await lockCompanies(context, [ownCompanyId]);
  const [oldestAtLimit] = await context.database
    .select({ createdAt: conversations.createdAt })
    .from(conversations)
    .where(
      and(
        eq(conversations.starterCompanyId, ownCompanyId),
        eq(conversations.wasUnlinkedAtStart, true),
        gt(conversations.createdAt, addMilliseconds(context.clock.now(), -DAY_MS)),
        // A colleague can have started this conversation while this transaction awaited the lock.
        ne(conversations.id, conversationId),
      ),
    )
    .orderBy(desc(conversations.createdAt))
    .offset(MAX_NEW_CONVERSATION_COUNT - 1)
    .limit(1);
  if (!oldestAtLimit) return;

  throw new ApiError(
    429,
    'conversation_limit_reached',
    `company ${ownCompanyId} started ${MAX_NEW_CONVERSATION_COUNT} conversations with unlinked companies within 24 hours`,
    { retryAt: addMilliseconds(oldestAtLimit.createdAt, DAY_MS) },
  );
}

/**
 * Returns the sequence of the next message between the two companies, and creates their
 * conversation if it is the first. Call it in the inserting transaction: the row lock makes
 * messages commit in sequence order, so that catch-up never skips one.
 */
export async function allocateSequence(
  context: Context,
  ownCompanyId: string,
  otherCompanyId: string,
  sentAt: Date,
): Promise<number> {
  const id = getConversationId(ownCompanyId, otherCompanyId);
  const increment = { lastSequence: sql`${conversations.lastSequence} + 1`, lastMessageAt: sentAt };
  const [conversation] = await context.database
    .update(conversations)
    .set(increment)
    .where(eq(conversations.id, id))
    .returning({ lastSequence: conversations.lastSequence });
  if (conversation) return conversation.lastSequence;

  const linkCount = await context.database.$count(
    connections,
    and(
      eq(connections.companyId, ownCompanyId),
      eq(connections.connectedCompanyId, otherCompanyId),
    ),
  );
  const wasUnlinkedAtStart = linkCount === 0;
  if (wasUnlinkedAtStart) await assertBelowConversationLimit(context, ownCompanyId, id);

  const isOwnIdSmaller = ownCompanyId < otherCompanyId;
  const rows = await context.database
    .insert(conversations)
    .values({
      id,
      companyAId: isOwnIdSmaller ? ownCompanyId : otherCompanyId,
      companyBId: isOwnIdSmaller ? otherCompanyId : ownCompanyId,
      starterCompanyId: ownCompanyId,
      wasUnlinkedAtStart,
      lastSequence: 1,
      lastMessageAt: sentAt,
      createdAt: sentAt,
    })
    .onConflictDoUpdate({ target: conversations.id, set: increment })
    .returning({ lastSequence: conversations.lastSequence });
  return getOnlyRow(rows).lastSequence;
}
