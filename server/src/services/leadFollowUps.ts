import { and, isNotNull, isNull, sql } from 'drizzle-orm';
import { leads } from '../db/tables/leads.ts';
import { runInTransaction, type Context } from './context.ts';
import { createNotifications } from './notificationCreation.ts';

/** A follow-up is due at 09:00 on its date, in the time zone of the user who set it. */
const followUpDueAt = sql`(
  ${leads.followUpOn} + time '09:00' - make_interval(mins => ${leads.followUpUtcOffsetMinutes})
) AT TIME ZONE 'UTC'`;

/** Notifies the owner of each due lead once, or the admins if the lead has no owner. */
export function notifyDueFollowUps(context: Context): Promise<void> {
  return runInTransaction(context, async (context) => {
    const now = context.clock.now();
    const dueLeads = await context.database
      .update(leads)
      .set({ followUpNotifiedAt: now })
      .where(
        and(
          isNotNull(leads.followUpOn),
          isNull(leads.followUpNotifiedAt),
          sql`${followUpDueAt} <= ${now}`,
        ),
      )
      .returning();

    for (const { id, ownerCompanyId, ownerUserId } of dueLeads) {
      await createNotifications(context, {
        type: 'lead_follow_up_due',
        subjectId: id,
        companyId: ownerCompanyId,
        recipients: ownerUserId ? { userIds: [ownerUserId] } : 'admins',
        actor: null,
      });
    }
  });
}
