import { and, eq, sql } from 'drizzle-orm';
import { introductions } from '../db/tables/links.ts';
import { emitCompanyChange } from './changeEvents.ts';
import type { Context } from './context.ts';

/**
 * Cancels the pending introductions in which both companies take part. Call it when they link,
 * unlink or block: the introduction is then needless, or its introducer no longer links both sides.
 */
export async function cancelObsoleteIntroductions(
  context: Context,
  companyId: string,
  otherCompanyId: string,
): Promise<void> {
  const { requesterCompanyId, introducerCompanyId, targetCompanyId } = introductions;
  const participantIds = sql`(${requesterCompanyId}, ${introducerCompanyId}, ${targetCompanyId})`;
  const cancelledRows = await context.database
    .update(introductions)
    .set({ status: 'cancelled', decidedAt: context.clock.now() })
    .where(
      and(
        eq(introductions.status, 'pending'),
        sql`${companyId} IN ${participantIds} AND ${otherCompanyId} IN ${participantIds}`,
      ),
    )
    .returning({ requesterCompanyId, introducerCompanyId });
  if (cancelledRows.length === 0) return;

  const companyIds = cancelledRows.flatMap((row) => Object.values(row));
  await emitCompanyChange(context, companyIds, ['introductions']);
}
