import {
  createCompany,
  createCompanyBlock,
  createLink,
  createMessage,
  createUserBlock,
} from '../../dev/factories.ts';
import { enqueueMessageAlerts } from '../../src/services/messageAlerts.ts';
import { createNotifications } from '../../src/services/notificationCreation.ts';

/** Creates Nordwell Pumps, whose admin has a verified address, and Halden Valves. */
export async function createSenderAndRecipient(context) {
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
export async function createMessageWithAlerts(context, sender, recipientCompanyId, values = {}) {
  const message = await createMessage(context, sender, recipientCompanyId, values);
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
  const message = await createMessageWithAlerts(context, sender.admin, recipient.id, values);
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

/** Each kind of block between a company pair, for `test.each`. */
export const BLOCK_CASES = [
  [
    'the recipient company blocks the sender',
    (context, { sender, recipient }) => createCompanyBlock(context, recipient.id, sender.id),
  ],
  [
    'the sender company blocks the recipient',
    (context, { sender, recipient }) => createCompanyBlock(context, sender.id, recipient.id),
  ],
  [
    'the recipient blocks the person',
    (context, { sender, recipient }) =>
      createUserBlock(context, recipient.admin.userId, sender.admin.userId),
  ],
];

export async function listNotificationTypes(pool, user) {
  const { rows } = await pool.query('SELECT type FROM notifications WHERE user_id = $1', [
    user.userId,
  ]);
  return rows.map(({ type }) => type);
}

/** Returns the notification helpers for a server from `startTestServer`. */
export function createNotificationHelpers({ context, createClient, listItems }) {
  return {
    listNotifications: (user) => listItems(user, '/notifications'),

    countUnread: async (user) =>
      (await createClient(user).get('/notifications/unread-count')).body.unreadCount,

    async createLinkRequestNotification() {
      const pair = await createSenderAndRecipient(context);
      await notifyLinkRequest(context, pair, { note: 'We met in Hall 3.' });
      return { pair, admin: pair.recipient.admin };
    },
  };
}
