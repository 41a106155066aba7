import { eq } from 'drizzle-orm';
import { sessions, users } from '../db/tables/accounts.ts';
import type { DeleteAccountRequest } from '../schemas/accounts.ts';
import type { SignedInUser } from './access.ts';
import { runInTransaction, type Context } from './context.ts';
import { releaseMembershipForDeletion } from './membershipEnd.ts';
import { assertPasswordCorrect } from './passwords.ts';
import { revokeSessions } from './sessions.ts';

/** The foreign keys to `users` decide the rest: personal rows cascade, company rows lose their author. */
export async function deleteAccount(
  context: Context,
  { userId }: SignedInUser,
  request: DeleteAccountRequest,
): Promise<void> {
  await assertPasswordCorrect(context, userId, request.password);
  await runInTransaction(context, async (context) => {
    await releaseMembershipForDeletion(context, userId, request.successorMembershipId);
    await revokeSessions(context, eq(sessions.userId, userId));
    await context.database.delete(users).where(eq(users.id, userId));
  });
}
