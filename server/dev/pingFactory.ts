import { presencePings } from '../src/db/tables/presence.ts';
import { snapToGrid, type Position } from '../src/lib/geography.ts';
import { addMilliseconds, MINUTE_MS } from '../src/lib/time.ts';
import type { Context } from '../src/services/context.ts';
import type { TestMember } from './factories.ts';

export async function createPing(
  context: Pick<Context, 'database' | 'clock'>,
  { userId, companyId }: TestMember,
  position: Position,
  ageMinutes = 1,
): Promise<void> {
  const updatedAt = addMilliseconds(context.clock.now(), -ageMinutes * MINUTE_MS);
  await context.database
    .insert(presencePings)
    .values({ userId, companyId, ...snapToGrid(position), updatedAt });
}
