import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { createCompany, createLink } from '../../dev/factories.ts';
import { conversationReads, conversations, messages } from '../../src/db/tables/messages.ts';
import { companyBlocks, userBlocks } from '../../src/db/tables/safety.ts';
import { getConversationId } from '../../src/lib/conversationId.ts';
import { enqueueMessageAlerts } from '../../src/services/messageAlerts.ts';
import { createNotifications } from '../../src/services/notificationCreation.ts';

/** Returns the token in the first link of `email`. */
export function getEmailToken(email) {
  return email.text.match(/token=([\w-]+)/)[1];
}

/** Creates Nordwell Pumps, whose admin has a verified address, and Halden Valves. */
export async function createCompanyPair(context) {
  return {
    recipient: await createCompany(
      context,
      { name: 'Nordwell Pumps' },
      { emailVerifiedAt: new Date() },
    ),
    sender: await createCompany(context, { name: 'Halden Valves' }, { displayName: 'Ben Okafor' }),
  };
}

/** Stores a message from the member `sender` and enqueues its alerts. */
export async function deliverMessage(context, sender, recipientCompanyId, values = {}) {
  const now = context.clock.now();
  const conversationId = getConversationId(sender.companyId, recipientCompanyId);
  const [companyAId, companyBId] = conversationId.split('_');
  const [{ lastSequence }] = await context.database
    .insert(conversations)
    .values({
      id: conversationId,
      companyAId,
      companyBId,
      starterCompanyId: sender.companyId,
      wasUnlinkedAtStart: true,
      lastSequence: 1,
      lastMessageAt: now,
      createdAt: now,
    })
    .onConflictDoUpdate({
      target: conversations.id,
      set: { lastSequence: sql`${conversations.lastSequence} + 1`, lastMessageAt: now },
    })
    .returning();
  const [message] = await context.database
    .insert(messages)
    .values({
      conversationId,
      sequence: lastSequence,
      clientId: randomUUID(),
      senderUserId: sender.userId,
      senderCompanyId: sender.companyId,
      text: 'Are you at the fair?',
      sentAt: now,
      ...values,
    })
    .returning();
  await enqueueMessageAlerts(context, { ...message, recipientCompanyId });
  return message;
}

/** Creates a pending link request from `sender` and notifies the admins of `recipient`. */
export async function notifyLinkRequest(context, { sender, recipient }, values = {}) {
  const link = await createLink(context, sender.id, recipient.id, { status: 'pending', ...values });
  await createNotifications(context, {
    type: 'link_requested',
    subjectId: link.id,
    companyId: recipient.id,
    recipients: 'admins',
    actor: sender.admin,
  });
  return link;
}

/** Stores a message from the admin of `sender` and notifies the admins of `recipient` with `type`. */
export async function notifyMessage(context, { sender, recipient }, type, values) {
  const message = await deliverMessage(context, sender.admin, recipient.id, values);
  await createNotifications(context, {
    type,
    subjectId: message.id,
    companyId: recipient.id,
    recipients: 'admins',
    actor: sender.admin,
  });
  return message;
}

export function notifyMeetingProposal(context, pair) {
  return notifyMessage(context, pair, 'meeting_proposed', {
    meetingAt: context.clock.now(),
    meetingPlace: 'Hall 3, stand B12',
    meetingTimeZone: 'Europe/Berlin',
    meetingStatus: 'proposed',
  });
}

export function markMessageRead(context, { userId }, { conversationId, sequence }) {
  return context.database
    .insert(conversationReads)
    .values({ userId, conversationId, lastReadSequence: sequence });
}

/** Each kind of block between a company pair, for `test.each`. */
export const BLOCK_CASES = [
  [
    'the recipient company blocks the sender',
    (context, { sender, recipient }) => blockCompany(context, recipient, sender),
  ],
  [
    'the sender company blocks the recipient',
    (context, { sender, recipient }) => blockCompany(context, sender, recipient),
  ],
  [
    'the recipient blocks the person',
    (context, { sender, recipient }) =>
      context.database
        .insert(userBlocks)
        .values({
          userId: recipient.admin.userId,
          blockedUserId: sender.admin.userId,
          createdAt: new Date(),
        }),
  ],
];

function blockCompany(context, company, blockedCompany) {
  return context.database
    .insert(companyBlocks)
    .values({ companyId: company.id, blockedCompanyId: blockedCompany.id, createdAt: new Date() });
}
