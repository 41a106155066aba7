import { eq } from 'drizzle-orm';
import { messages } from '../db/tables/messages.ts';
import { ApiError, createNotFoundError } from '../lib/errors.ts';
import { addMilliseconds } from '../lib/time.ts';
import type { Message } from '../schemas/messages.ts';
import type { Member } from './access.ts';
import { listActiveUserIds } from './activeMembers.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import { getMeeting, MEETING_DURATION_MS, type Meeting } from './meetings.ts';
import { createNotifications } from './notificationCreation.ts';
import { assertCompanyReachable } from './reachability.ts';

export type MeetingAnswer = 'accepted' | 'declined' | 'cancelled';

async function lockMeeting(context: Context, caller: Member, meetingId: string): Promise<Meeting> {
  await context.database
    .select({ id: messages.id })
    .from(messages)
    .where(eq(messages.id, meetingId))
    .for('no key update');
  return getMeeting(context, caller, meetingId);
}

/** Either company cancels an open or accepted meeting. Only the invited one answers a proposal. */
async function changeMeetingStatus(
  context: Context,
  caller: Member,
  meeting: Meeting,
  status: MeetingAnswer | 'rescheduled',
): Promise<void> {
  if (status !== 'cancelled' && meeting.senderCompanyId === caller.companyId) {
    throw new ApiError(
      403,
      'own_meeting',
      `meeting ${meeting.id} was proposed by the caller's company`,
    );
  }
  const allowedStatuses = status === 'cancelled' ? ['proposed', 'accepted'] : ['proposed'];
  if (!allowedStatuses.includes(meeting.meetingStatus)) {
    const detail = `meeting ${meeting.id} is ${meeting.meetingStatus} and cannot become ${status}`;
    throw new ApiError(409, 'meeting_already_answered', detail);
  }
  await context.database
    .update(messages)
    .set({ meetingStatus: status })
    .where(eq(messages.id, meeting.id));
}

/** Notifies the proposer or the addressed person, or without one every member of that company. */
async function notifyOtherCompany(
  context: Context,
  caller: Member,
  meeting: Meeting,
  answer: MeetingAnswer,
): Promise<void> {
  const memberUserIds = await listActiveUserIds(context, [meeting.company.id]);
  const involvedUserIds = memberUserIds.filter(
    (userId) => userId === meeting.senderUserId || userId === meeting.recipientUserId,
  );
  await createNotifications(context, {
    type: `meeting_${answer}`,
    subjectId: meeting.id,
    companyId: meeting.company.id,
    recipients: { userIds: involvedUserIds.length > 0 ? involvedUserIds : memberUserIds },
    actor: caller,
  });
}

/** Repeating the answer that a meeting already has changes nothing, so a retry is safe. */
export function answerMeeting(
  context: Context,
  caller: Member,
  meetingId: string,
  answer: MeetingAnswer,
): Promise<Message> {
  return runInTransaction(context, async (context) => {
    const meeting = await lockMeeting(context, caller, meetingId);
    if (meeting.meetingStatus === answer) return meeting;

    await assertCompanyReachable(context, caller.companyId, meeting.company.id);
    if (addMilliseconds(meeting.meetingAt, MEETING_DURATION_MS) <= context.clock.now()) {
      throw new ApiError(409, 'meeting_ended', `meeting ${meetingId} has ended`);
    }
    await changeMeetingStatus(context, caller, meeting, answer);
    await notifyOtherCompany(context, caller, meeting, answer);
    await emitCompanyChange(
      context,
      [caller.companyId, meeting.company.id],
      ['meetings', 'conversations'],
    );
    return { ...meeting, meetingStatus: answer };
  });
}

/** Call it in the transaction that sends the proposal of another time. */
export async function markMeetingRescheduled(
  context: Context,
  caller: Member,
  conversationId: string,
  meetingId: string,
): Promise<void> {
  const meeting = await lockMeeting(context, caller, meetingId);
  if (meeting.conversationId !== conversationId) throw createNotFoundError('meeting', meetingId);
  await changeMeetingStatus(context, caller, meeting, 'rescheduled');
}
