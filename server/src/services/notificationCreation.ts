import { and, inArray, ne } from 'drizzle-orm';
import { users } from '../db/tables/accounts.ts';
import { notifications, type NotificationType } from '../db/tables/notifications.ts';
import { listActiveUserIds } from './activeMembers.ts';
import { enqueueUnreadCheck, notificationPushJobType } from './alertQueue.ts';
import { emitUserChange } from './changeEvents.ts';
import type { Context } from './context.ts';
import { enqueueJob } from './jobQueue.ts';
import { NOTIFICATION_DEFINITIONS } from './notificationTypes.ts';
import { isCompanyUnblocked, isUserUnblocked } from './reachability.ts';

interface NotificationRequest {
  type: NotificationType;
  subjectId: string;
  /** The company on whose behalf the recipients are notified. */
  companyId: string;
  recipients: 'admins' | 'members' | { userIds: string[] };
  /** Who caused the event. Neither that user nor anyone who blocks them is notified. */
  actor: { userId: string | null; companyId: string | null } | null;
}

async function resolveRecipients(
  context: Context,
  { recipients, companyId, actor }: NotificationRequest,
): Promise<string[]> {
  const userIds =
    typeof recipients === 'object'
      ? recipients.userIds
      : await listActiveUserIds(
          context,
          [companyId],
          recipients === 'admins' ? 'admin' : undefined,
        );
  if (!actor) return userIds;

  const rows = await context.database
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        inArray(users.id, userIds),
        actor.userId
          ? and(ne(users.id, actor.userId), isUserUnblocked(users.id, actor.userId))
          : undefined,
        actor.companyId ? isCompanyUnblocked(companyId, actor.companyId) : undefined,
      ),
    );
  return rows.map(({ id }) => id);
}

/** Call it inside the transaction that causes the notification. It also enqueues push and email. */
export async function createNotifications(
  context: Context,
  request: NotificationRequest,
): Promise<void> {
  const { type, subjectId, companyId, actor } = request;
  const userIds = await resolveRecipients(context, request);
  if (userIds.length === 0) return;

  const values = {
    type,
    subjectId,
    companyId,
    actorUserId: actor?.userId,
    actorCompanyId: actor?.companyId,
    createdAt: context.clock.now(),
  };
  const rows = await context.database
    .insert(notifications)
    .values(userIds.map((userId) => ({ ...values, userId })))
    .returning({ id: notifications.id });
  emitUserChange(context, userIds, ['notifications']);

  if (context.pushSender) {
    await enqueueJob(context, notificationPushJobType, {
      notificationIds: rows.map(({ id }) => id),
    });
  }
  if (NOTIFICATION_DEFINITIONS[type].isEmailed) await enqueueUnreadCheck(context, companyId);
}
