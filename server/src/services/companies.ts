import { and, eq } from 'drizzle-orm';
import { isAfterCursor } from '../db/cursors.ts';
import { companies } from '../db/tables/companies.ts';
import { ApiError, createNotFoundError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import { normalizeText } from '../lib/text.ts';
import type {
  Company,
  CreateCompanyRequest,
  SameNameQuery,
  UpdateCompanyRequest,
} from '../schemas/companies.ts';
import type { Member, SignedInUser } from './access.ts';
import { emitCompanyChange, emitUserChange } from './changeEvents.ts';
import { lockCompanies } from './companyLocks.ts';
import { replaceCompanyTags } from './companyTags.ts';
import { runInTransaction, type Context } from './context.ts';
import { assertImageUsable } from './images.ts';
import { findCurrentMembership, insertMembership } from './membershipRules.ts';
import { companyColumns } from './summaries.ts';
import { refreshVerifiedDomain } from './verifiedDomains.ts';

/** Loads a company of any status, with no access check. Throws a 404 for a missing one. */
export async function getCompany(context: Context, companyId: string): Promise<Company> {
  const [company] = await context.database
    .select(companyColumns)
    .from(companies)
    .where(eq(companies.id, companyId));
  if (!company) throw createNotFoundError('company', companyId);
  return company;
}

function getNormalizedColumns({ name, city }: Pick<Company, 'name' | 'city'>): {
  normalizedName: string;
  normalizedCity: string;
} {
  return { normalizedName: normalizeText(name), normalizedCity: normalizeText(city) };
}

/** Answers a repeated creation request with the company that the first one created. */
async function getRepeatedCompany(
  context: Context,
  caller: SignedInUser,
  companyId: string | undefined,
): Promise<Company> {
  const membership = await findCurrentMembership(context, caller.userId);
  if (membership?.status !== 'active' || membership.companyId !== companyId) {
    throw new ApiError(409, 'id_taken', `id ${companyId} belongs to another company`);
  }
  return getCompany(context, companyId);
}

export async function createCompany(
  context: Context,
  caller: SignedInUser,
  request: CreateCompanyRequest,
): Promise<Company> {
  if (request.logoImageId) {
    await assertImageUsable(context, caller, request.logoImageId, 'logoImageId');
  }

  return runInTransaction(context, async (context) => {
    const [company] = await context.database
      .insert(companies)
      .values({ ...request, ...getNormalizedColumns(request), createdAt: context.clock.now() })
      .onConflictDoNothing({ target: companies.id })
      .returning();
    if (!company) return getRepeatedCompany(context, caller, request.id);

    await insertMembership(context, {
      userId: caller.userId,
      companyId: company.id,
      role: 'admin',
      status: 'active',
    });
    await replaceCompanyTags(context.database, company);
    await refreshVerifiedDomain(context, company.id);
    emitUserChange(context, [caller.userId], ['account']);
    return getCompany(context, company.id);
  });
}

export async function updateCompany(
  context: Context,
  caller: Member,
  companyId: string,
  request: UpdateCompanyRequest,
): Promise<Company> {
  if (companyId !== caller.companyId) throw createNotFoundError('company', companyId);
  if (request.logoImageId) {
    await assertImageUsable(context, caller, request.logoImageId, 'logoImageId');
  }

  return runInTransaction(context, async (context) => {
    await lockCompanies(context, [companyId]);
    const company = { ...(await getCompany(context, companyId)), ...request };
    await context.database
      .update(companies)
      .set({ ...request, ...getNormalizedColumns(company) })
      .where(eq(companies.id, companyId));
    await replaceCompanyTags(context.database, company);
    await emitCompanyChange(context, [companyId], ['account', 'companies']);
    return getCompany(context, companyId);
  });
}

/** Lists the active companies of a country whose name equals `name` in normalized form. */
export async function listSameNameCompanies(
  context: Context,
  { name, country, limit, cursor }: SameNameQuery,
): Promise<Page<Company>> {
  const rows = await context.database
    .select(companyColumns)
    .from(companies)
    .where(
      and(
        eq(companies.normalizedName, normalizeText(name)),
        eq(companies.country, country),
        eq(companies.status, 'active'),
        isAfterCursor([companies.createdAt, companies.id], cursor),
      ),
    )
    .orderBy(companies.createdAt, companies.id)
    .limit(limit + 1);
  return createPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
