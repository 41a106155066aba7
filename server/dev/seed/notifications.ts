import { notifications } from '../../src/db/tables/notifications.ts';
import type { PersonKey } from './content/companies.ts';
import { getCompanyId, getTimeDaysAgo, getUserId, type SeedContext } from './determinism.ts';

type NotificationValues = Omit<typeof notifications.$inferInsert, 'userId' | 'companyId'>;

export function getActorColumns(actor: PersonKey): { actorCompanyId: string; actorUserId: string } {
  return { actorCompanyId: getCompanyId(actor[0]), actorUserId: getUserId(actor) };
}

/** Notifies each of `recipients`. A notification that is older than one day is read. */
export async function seedNotifications(
  context: SeedContext,
  recipients: PersonKey[],
  values: NotificationValues,
): Promise<void> {
  const readAt = values.createdAt < getTimeDaysAgo(context, 1) ? values.createdAt : null;
  await context.database.insert(notifications).values(
    recipients.map((person) => ({
      ...values,
      userId: getUserId(person),
      companyId: getCompanyId(person[0]),
      readAt,
    })),
  );
}
