import {
  messagePushJobType,
  notificationPushJobType,
  unreadCheckJobType,
} from '../services/alertQueue.ts';
import { purgeOldNotifications } from '../services/notifications.ts';
import { pushMessage, pushNotifications } from '../services/push.ts';
import {
  enqueueUnreadEmails,
  sendUnreadEmail,
  unreadEmailJobType,
} from '../services/unreadEmail.ts';
import { defineJob, type Job } from './defineJob.ts';

export const notificationJobs: Job[] = [
  defineJob(notificationPushJobType, (context, { notificationIds }) =>
    pushNotifications(context, notificationIds),
  ),
  defineJob(messagePushJobType, (context, { messageId, companyId }) =>
    pushMessage(context, messageId, companyId),
  ),
  defineJob(unreadCheckJobType, (context, { companyId }) =>
    enqueueUnreadEmails(context, companyId),
  ),
  defineJob(unreadEmailJobType, (context, { userId }) => sendUnreadEmail(context, userId)),
  { name: 'purge_notifications', schedule: '30 3 * * *', run: purgeOldNotifications },
];
