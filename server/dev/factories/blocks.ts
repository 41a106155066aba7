import { companyBlocks, userBlocks } from '../../src/db/tables/safety.ts';
import type { FactoryContext } from './context.ts';

export async function createCompanyBlock(
  context: FactoryContext,
  companyId: string,
  blockedCompanyId: string,
): Promise<void> {
  await context.database
    .insert(companyBlocks)
    .values({ companyId, blockedCompanyId, createdAt: context.clock.now() });
}

export async function createUserBlock(
  context: FactoryContext,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await context.database
    .insert(userBlocks)
    .values({ userId, blockedUserId, createdAt: context.clock.now() });
}
