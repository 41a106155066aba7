import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { companies } from '../db/tables/companies.ts';
import { ApiError, createNotFoundError } from '../lib/errors.ts';
import type { Context } from './context.ts';

/** A literal id, a column or a placeholder. */
type IdExpression = string | SQLWrapper;

/**
 * True unless either company blocks the other. Pass the caller's company first: the subquery then
 * runs once per statement.
 */
export function isCompanyUnblocked(
  ownCompanyId: IdExpression,
  otherCompanyId: IdExpression,
): SQL<boolean> {
  return sql`${otherCompanyId} NOT IN (
    SELECT blocked_company_id FROM company_blocks WHERE company_blocks.company_id = ${ownCompanyId}
    UNION ALL
    SELECT company_blocks.company_id FROM company_blocks WHERE blocked_company_id = ${ownCompanyId}
  )`;
}

/** True for the `companies` rows that `ownCompanyId` can find and contact: active and unblocked. */
export function isCompanyReachable(ownCompanyId: IdExpression): SQL<boolean> {
  return sql`(${companies.status} = 'active' AND ${isCompanyUnblocked(ownCompanyId, companies.id)})`;
}

/** Reads the short index of suspended companies once per statement, instead of a row per id. */
export function isCompanyUnsuspended(companyId: SQLWrapper): SQL<boolean> {
  return sql`${companyId} NOT IN (SELECT id FROM companies WHERE status = 'suspended')`;
}

/** True unless `userId` blocks `otherUserId`. A NULL `otherUserId` (a deleted user) is unblocked. */
export function isUserUnblocked(userId: IdExpression, otherUserId: IdExpression): SQL<boolean> {
  return sql`NOT EXISTS (
    SELECT FROM user_blocks WHERE user_blocks.user_id = ${userId} AND blocked_user_id = ${otherUserId}
  )`;
}

export function createCompanyUnavailableError(companyId: string): ApiError {
  return new ApiError(
    409,
    'company_unavailable',
    `company ${companyId} is archived, suspended or blocked`,
  );
}

/** Returns the value of `isCompanyReachable` for `companyId`. Throws a 404 for a missing company. */
export async function checkCompanyReachable(
  context: Context,
  ownCompanyId: string,
  companyId: string,
): Promise<boolean> {
  const [company] = await context.database
    .select({ isReachable: isCompanyReachable(ownCompanyId) })
    .from(companies)
    .where(eq(companies.id, companyId));
  if (!company) throw createNotFoundError('company', companyId);
  return company.isReachable;
}

/** Throws a 404 for a missing company, and a 409 for one that is archived, suspended or blocked. */
export async function assertCompanyReachable(
  context: Context,
  ownCompanyId: string,
  companyId: string,
): Promise<void> {
  const isReachable = await checkCompanyReachable(context, ownCompanyId, companyId);
  if (!isReachable) throw createCompanyUnavailableError(companyId);
}
