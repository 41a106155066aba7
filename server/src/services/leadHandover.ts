import { and, eq } from 'drizzle-orm';
import { leads } from '../db/tables/leads.ts';
import { emitCompanyChange } from './changeEvents.ts';
import type { Context } from './context.ts';
import { createNotifications } from './notificationCreation.ts';

/**
 * Clears the owner of a departing member's leads and notifies the admins, if there were any leads.
 * Call it inside the transaction that ends the membership, with the company locked.
 */
export async function unassignLeads(
  context: Context,
  { id, userId, companyId }: { id: string; userId: string; companyId: string },
): Promise<void> {
  const unassignedLeads = await context.database
    .update(leads)
    .set({ ownerUserId: null })
    .where(and(eq(leads.ownerCompanyId, companyId), eq(leads.ownerUserId, userId)))
    .returning({ id: leads.id });
  if (unassignedLeads.length === 0) return;

  await createNotifications(context, {
    type: 'leads_unassigned',
    subjectId: id,
    companyId,
    recipients: 'admins',
    actor: { userId, companyId },
  });
  await emitCompanyChange(context, [companyId], ['leads']);
}
