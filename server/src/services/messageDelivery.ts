import { and, eq, inArray, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { memberships } from '../db/tables/memberships.ts';
import type { Message } from '../schemas/messages.ts';
import type { Member } from './access.ts';
import { emitUserChange } from './changeEvents.ts';
import type { Context } from './context.ts';
import { enqueueMessageAlerts } from './messageAlerts.ts';
import { redactMessage } from './messageViews.ts';
import { createNotifications } from './notificationCreation.ts';
import { isUserUnblocked } from './reachability.ts';

interface Participant {
  userId: string;
  /** False when this user blocks the sender. */
  isSenderVisible: boolean;
}

function getUserIds(participants: Participant[]): string[] {
  return participants.map(({ userId }) => userId);
}

function listParticipants(
  context: Context,
  sender: Member,
  otherCompanyId: string,
): Promise<Participant[]> {
  return context.database
    .select({
      userId: memberships.userId,
      // The table name is spelled out because Drizzle omits it in a single-table select list.
      isSenderVisible: isUserUnblocked(sql`memberships.user_id`, sender.userId),
    })
    .from(memberships)
    .where(
      and(
        inArray(memberships.companyId, [sender.companyId, otherCompanyId]),
        eq(memberships.status, 'active'),
      ),
    );
}

/** Emits `message:new` to the active members of both companies. */
export async function broadcastMessage(
  context: Context,
  sender: Member,
  otherCompanyId: string,
  message: Message,
): Promise<void> {
  const participants = await listParticipants(context, sender, otherCompanyId);
  const [readers, blockers] = partition(participants, ({ isSenderVisible }) => isSenderVisible);
  context.realtime.emitToUsers(getUserIds(readers), 'message:new', message);
  context.realtime.emitToUsers(
    getUserIds(blockers),
    'message:new',
    redactMessage({ ...message, hiddenReason: 'sender_blocked' }),
  );
  if (message.meetingAt) emitUserChange(context, getUserIds(participants), ['meetings']);
}

/** Broadcasts a new message and notifies the other company. Call it in the sending transaction. */
export async function deliverMessage(
  context: Context,
  sender: Member,
  otherCompanyId: string,
  message: Message,
): Promise<void> {
  await broadcastMessage(context, sender, otherCompanyId, message);

  if (message.meetingAt || message.recipientUserId) {
    await createNotifications(context, {
      type: message.meetingAt ? 'meeting_proposed' : 'message_addressed',
      subjectId: message.id,
      companyId: otherCompanyId,
      recipients: message.recipientUserId ? { userIds: [message.recipientUserId] } : 'members',
      actor: sender,
    });
  }

  await enqueueMessageAlerts(context, {
    ...message,
    senderUserId: sender.userId,
    recipientCompanyId: otherCompanyId,
  });
}
