import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../db/client.ts';
import { messages } from '../db/tables/messages.ts';
import { ApiError, createNotFoundError } from '../lib/errors.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { MINUTE_MS } from '../lib/time.ts';
import type { Message, MessageRequest } from '../schemas/messages.ts';
import type { Member } from './access.ts';
import { isActiveMember } from './activeMembers.ts';
import { runInTransaction, type Context } from './context.ts';
import { getOtherCompanyId } from './conversationAccess.ts';
import { allocateSequence } from './conversationSequence.ts';
import { markMeetingRescheduled } from './meetingAnswers.ts';
import { broadcastMessage, deliverMessage } from './messageDelivery.ts';
import { findMessage } from './messageViews.ts';
import { assertCompanyReachable } from './reachability.ts';

const MESSAGE_RATE_LIMIT: RateLimit = { name: 'messages', maxCount: 120, windowMs: MINUTE_MS };

/** Stores and delivers a message. A repeated `clientId` returns the stored message unchanged. */
export async function sendMessage(
  context: Context,
  caller: Member,
  request: MessageRequest,
): Promise<Message> {
  const otherCompanyId = getOtherCompanyId(caller, request.conversationId);
  await context.rateLimiter.consume(MESSAGE_RATE_LIMIT, caller.userId);

  return runInTransaction(context, async (context) => {
    const storedMessage = await findStoredMessage(context, caller, request);
    if (storedMessage) {
      // The process that stored it can have crashed before its broadcast. Clients drop a repeat.
      await broadcastMessage(context, caller, otherCompanyId, storedMessage);
      return storedMessage;
    }

    const { replacedMeetingId, recipientUserId } = request;
    await assertCompanyReachable(context, caller.companyId, otherCompanyId);
    if (recipientUserId && !(await isActiveMember(context, otherCompanyId, recipientUserId))) {
      const detail = `recipientUserId ${recipientUserId} is not an active member of company ${otherCompanyId}`;
      throw new ApiError(409, 'recipient_unavailable', detail);
    }
    const message = await insertMessage(context, caller, otherCompanyId, request);
    if (replacedMeetingId) {
      await markMeetingRescheduled(context, caller, request.conversationId, replacedMeetingId);
    }
    await deliverMessage(context, caller, otherCompanyId, message);
    return message;
  });
}

async function findStoredMessage(
  context: Context,
  caller: Member,
  { clientId, conversationId }: MessageRequest,
): Promise<Message | undefined> {
  // A resend can arrive while the first attempt is uncommitted. The lock makes it wait for that.
  await context.database.execute(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${clientId}, 0))`,
  );
  const message = await findMessage(
    context,
    caller.userId,
    and(eq(messages.senderUserId, caller.userId), eq(messages.clientId, clientId)),
  );
  if (message && message.conversationId !== conversationId) {
    throw new ApiError(
      409,
      'client_id_reused',
      `clientId ${clientId} is used in another conversation`,
    );
  }
  return message;
}

async function insertMessage(
  context: Context,
  caller: Member,
  otherCompanyId: string,
  { replacedMeetingId, ...values }: MessageRequest,
): Promise<Message> {
  const sentAt = context.clock.now();
  const sequence = await allocateSequence(context, caller.companyId, otherCompanyId, sentAt);
  const { id } = getOnlyRow(
    await context.database
      .insert(messages)
      .values({
        ...values,
        sequence,
        senderUserId: caller.userId,
        senderCompanyId: caller.companyId,
        meetingStatus: values.meetingAt ? 'proposed' : null,
        sentAt,
      })
      .returning({ id: messages.id }),
  );
  const message = await findMessage(context, caller.userId, eq(messages.id, id));
  if (!message) throw createNotFoundError('message', id);
  return message;
}
