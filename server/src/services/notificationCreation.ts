import { notifications, type notificationType } from '../db/tables/notifications.ts';
import { emitUserChange, listActiveUserIds } from './changeEvents.ts';
import type { Context } from './context.ts';

interface NotificationRequest {
  type: (typeof notificationType.enumValues)[number];
  subjectId: string;
  /** The company on whose behalf the recipients are notified. */
  companyId: string;
  recipients: 'admins' | 'members' | { userIds: string[] };
  /** Who caused the event. That user is never notified. */
  actor: { userId: string; companyId: string | null } | null;
}

async function resolveRecipients(
  context: Context,
  { recipients, companyId }: NotificationRequest,
): Promise<string[]> {
  if (typeof recipients === 'object') return recipients.userIds;
  return listActiveUserIds(context, [companyId], recipients === 'admins' ? 'admin' : undefined);
}

/** Call it inside the transaction that causes the notification. */
export async function createNotifications(
  context: Context,
  request: NotificationRequest,
): Promise<void> {
  const { type, subjectId, companyId, actor } = request;
  const userIds = (await resolveRecipients(context, request)).filter(
    (userId) => userId !== actor?.userId,
  );
  if (userIds.length === 0) return;

  const values = {
    type,
    subjectId,
    companyId,
    actorUserId: actor?.userId,
    actorCompanyId: actor?.companyId,
    createdAt: context.clock.now(),
  };
  await context.database
    .insert(notifications)
    .values(userIds.map((userId) => ({ ...values, userId })));
  emitUserChange(context, userIds, ['notifications']);
}
