import { getOnlyRow } from '../../src/db/client.ts';
import { links } from '../../src/db/tables/links.ts';
import { createCompany, type TestCompany } from './companies.ts';
import type { FactoryContext } from './context.ts';

/** Creates a link that is, by default, accepted. */
export async function createLink(
  context: FactoryContext,
  requesterCompanyId: string,
  targetCompanyId: string,
  values: Partial<typeof links.$inferInsert> = {},
): Promise<{ id: string }> {
  const now = context.clock.now();
  const decidedAt = values.status === 'pending' ? null : now;
  return getOnlyRow(
    await context.database
      .insert(links)
      .values({
        requesterCompanyId,
        targetCompanyId,
        status: 'accepted',
        createdAt: now,
        decidedAt,
        ...values,
      })
      .returning({ id: links.id }),
  );
}

/** Creates a requester and a target that are both linked with an introducer. */
export async function createIntroductionParties(
  context: FactoryContext,
): Promise<Record<'requester' | 'introducer' | 'target', TestCompany>> {
  const requester = await createCompany(context);
  const introducer = await createCompany(context);
  const target = await createCompany(context);
  await createLink(context, requester.id, introducer.id);
  await createLink(context, introducer.id, target.id);
  return { requester, introducer, target };
}
