import { presencePings } from '../../src/db/tables/presence.ts';
import { snapToGrid, type Position } from '../../src/lib/geography.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/lib/time.ts';
import type { TestMember } from './companies.ts';
import type { FactoryContext } from './context.ts';

export async function createPing(
  context: FactoryContext,
  { userId, companyId }: TestMember,
  position: Position,
  ageMinutes = 1,
): Promise<void> {
  const updatedAt = addMilliseconds(context.clock.now(), -ageMinutes * MINUTE_MS);
  await context.database
    .insert(presencePings)
    .values({ userId, companyId, ...snapToGrid(position), updatedAt });
}
