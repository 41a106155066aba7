import { and, desc, eq } from 'drizzle-orm';
import { isBeforeCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { userBlocks } from '../db/tables/safety.ts';
import { ApiError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { PageQuery, TimeCursor } from '../schemas/pagination.ts';
import type { UserBlock } from '../schemas/safety.ts';
import type { SignedInUser } from './access.ts';
import { getUser } from './accounts.ts';
import { emitUserChange } from './changeEvents.ts';
import type { Context } from './context.ts';
import { userSummaryColumns } from './summaries.ts';

export async function blockUser(
  context: Context,
  caller: SignedInUser,
  blockedUserId: string,
): Promise<void> {
  if (blockedUserId === caller.userId) {
    throw new ApiError(409, 'own_account', 'userId must not be the id of the caller');
  }
  const blockedUser = await getUser(context, blockedUserId);
  await context.database
    .insert(userBlocks)
    .values({
      userId: caller.userId,
      blockedUserId: blockedUser.id,
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing();
  emitUserChange(context, [caller.userId], ['blocks']);
}

export async function unblockUser(
  context: Context,
  caller: SignedInUser,
  blockedUserId: string,
): Promise<void> {
  await context.database
    .delete(userBlocks)
    .where(and(eq(userBlocks.userId, caller.userId), eq(userBlocks.blockedUserId, blockedUserId)));
  emitUserChange(context, [caller.userId], ['blocks']);
}

export async function listUserBlocks(
  context: Context,
  caller: SignedInUser,
  { cursor, limit }: PageQuery<TimeCursor>,
): Promise<Page<UserBlock>> {
  const { createdAt } = userBlocks;
  const rows = await context.database
    .select({ user: userSummaryColumns, createdAt })
    .from(userBlocks)
    .innerJoin(users, eq(users.id, userBlocks.blockedUserId))
    .where(and(eq(userBlocks.userId, caller.userId), isBeforeCursor([createdAt, users.id], cursor)))
    .orderBy(desc(createdAt), desc(users.id))
    .limit(limit + 1);
  return createPage(rows, limit, (block) => [block.createdAt, block.user.id]);
}
