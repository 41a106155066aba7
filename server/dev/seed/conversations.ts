import { conversationReads, conversations, messages } from '../../src/db/tables/messages.ts';
import { getConversationId } from '../../src/lib/conversationId.ts';
import { personKeys } from './content/companies.ts';
import { demoThreads, type DemoMeeting, type DemoThread } from './content/threads.ts';
import {
  getCompanyId,
  getDemoId,
  getTimeDaysAgo,
  getTimeHoursAgo,
  getUserId,
  type SeedContext,
} from './determinism.ts';
import { getActorColumns, seedNotifications } from './notifications.ts';

type MessageRow = typeof messages.$inferInsert;

function getMeetingColumns(context: SeedContext, meeting: DemoMeeting): Partial<MessageRow> {
  const meetingAt = getTimeDaysAgo(context, -meeting.daysFromNow);
  meetingAt.setUTCHours(meeting.utcHour, 0, 0, 0);
  return {
    meetingAt,
    meetingPlace: meeting.place,
    meetingTimeZone: 'Europe/Berlin',
    meetingStatus: meeting.status,
  };
}

async function seedMessages(
  context: SeedContext,
  conversationId: string,
  thread: DemoThread,
): Promise<void> {
  for (const [index, { sender, recipient, text, meeting, ageHours }] of thread.messages.entries()) {
    const id = getDemoId('message', thread.partner, index);
    const sentAt = getTimeHoursAgo(context, ageHours);
    await context.database.insert(messages).values({
      id,
      conversationId,
      sequence: index + 1,
      clientId: id,
      senderUserId: getUserId(sender),
      senderCompanyId: getCompanyId(sender[0]),
      recipientUserId: recipient && getUserId(recipient),
      text,
      sentAt,
      ...(meeting && getMeetingColumns(context, meeting)),
    });

    const notification = { subjectId: id, ...getActorColumns(sender), createdAt: sentAt };
    if (recipient) {
      await seedNotifications(context, [recipient], { ...notification, type: 'message_addressed' });
    } else if (meeting) {
      const receivingSlug = sender[0] === 'nordwell' ? thread.partner : 'nordwell';
      const receivers = personKeys.filter(([slug]) => slug === receivingSlug);
      await seedNotifications(context, receivers, { ...notification, type: 'meeting_proposed' });
    }
  }
}

async function seedThread(context: SeedContext, thread: DemoThread): Promise<void> {
  const [ownId, partnerId] = [getCompanyId('nordwell'), getCompanyId(thread.partner)];
  const conversationId = getConversationId(ownId, partnerId);
  const [firstMessage] = thread.messages;
  const lastSequence = thread.messages.length;

  await context.database.insert(conversations).values({
    id: conversationId,
    companyAId: ownId < partnerId ? ownId : partnerId,
    companyBId: ownId < partnerId ? partnerId : ownId,
    starterCompanyId: getCompanyId(firstMessage.sender[0]),
    wasUnlinkedAtStart: false,
    lastSequence,
    lastMessageAt: getTimeHoursAgo(
      context,
      Math.min(...thread.messages.map(({ ageHours }) => ageHours)),
    ),
    createdAt: getTimeHoursAgo(context, firstMessage.ageHours),
  });
  await seedMessages(context, conversationId, thread);
  await context.database.insert(conversationReads).values(
    personKeys
      .filter(([slug]) => slug === 'nordwell' || slug === thread.partner)
      .map((person) => ({
        userId: getUserId(person),
        conversationId,
        lastReadSequence: lastSequence - (person[0] === 'nordwell' ? thread.unreadCount : 0),
      })),
  );
}

export async function seedConversations(context: SeedContext): Promise<void> {
  for (const thread of demoThreads) await seedThread(context, thread);
}
