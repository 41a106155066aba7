import { and, eq, sql } from 'drizzle-orm';
import { introductions } from '../db/tables/links.ts';
import { emitCompanyChange } from './changeEvents.ts';
import type { Context } from './context.ts';

/**
 * Cancels the pending introductions in which all of `companyIds` take part. Call it for a company
 * that is archived, and for a pair that links, unlinks or blocks: the introduction is then needless,
 * or its introducer no longer links both sides.
 */
export async function cancelObsoleteIntroductions(
  context: Context,
  companyIds: string[],
): Promise<void> {
  const { requesterCompanyId, introducerCompanyId, targetCompanyId } = introductions;
  const participantIds = sql`(${requesterCompanyId}, ${introducerCompanyId}, ${targetCompanyId})`;
  const cancelledRows = await context.database
    .update(introductions)
    .set({ status: 'cancelled', decidedAt: context.clock.now() })
    .where(
      and(
        eq(introductions.status, 'pending'),
        ...companyIds.map((companyId) => sql`${companyId} IN ${participantIds}`),
      ),
    )
    .returning({ requesterCompanyId, introducerCompanyId });
  if (cancelledRows.length === 0) return;

  const affectedCompanyIds = cancelledRows.flatMap((row) => [
    row.requesterCompanyId,
    row.introducerCompanyId,
  ]);
  await emitCompanyChange(context, affectedCompanyIds, ['introductions']);
}
