import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { memberships } from '../db/tables/memberships.ts';
import { createNotFoundError } from '../lib/errors.ts';
import type { Account, UpdateProfileRequest, User } from '../schemas/accounts.ts';
import type { SignedInUser } from './access.ts';
import { emitCompanyChange, emitUserChange } from './changeEvents.ts';
import type { Context } from './context.ts';
import { companySummaryColumns, userSummaryColumns } from './summaries.ts';

export const userColumns = {
  ...userSummaryColumns,
  email: users.email,
  isEmailVerified: sql<boolean>`${users.emailVerifiedAt} IS NOT NULL`,
  createdAt: users.createdAt,
};

export async function getUser(context: Context, userId: string): Promise<User> {
  const [user] = await context.database.select(userColumns).from(users).where(eq(users.id, userId));
  if (!user) throw createNotFoundError('user', userId);
  return user;
}

/** Returns the user, whose address then cannot change until the transaction ends. */
export async function lockUser(context: Context, userId: string): Promise<User | undefined> {
  const [user] = await context.database
    .select(userColumns)
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return user;
}

export async function getUserIdByEmail(context: Context, email: string): Promise<string> {
  const [user] = await context.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  if (!user) throw createNotFoundError('user', email);
  return user.id;
}

export async function getAccount(context: Context, userId: string): Promise<Account> {
  const user = await getUser(context, userId);
  const [latestMembership = null] = await context.database
    .select({ ...getTableColumns(memberships), company: companySummaryColumns })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(eq(memberships.userId, userId))
    .orderBy(sql`${memberships.status} = 'removed'`, desc(memberships.createdAt))
    .limit(1);

  return latestMembership?.status === 'removed'
    ? { user, membership: null, endedMembership: latestMembership }
    : { user, membership: latestMembership, endedMembership: null };
}

export async function updateProfile(
  context: Context,
  { userId, companyId }: SignedInUser,
  request: UpdateProfileRequest,
): Promise<Account> {
  await context.database
    .update(users)
    .set({
      displayName: request.displayName ?? users.displayName,
      title: request.title ?? users.title,
    })
    .where(eq(users.id, userId));
  emitUserChange(context, [userId], ['account']);
  if (companyId) await emitCompanyChange(context, [companyId], ['companies', 'memberships']);
  return getAccount(context, userId);
}
